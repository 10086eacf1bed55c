import { openDatabaseSync } from "expo-sqlite";

import type { Database } from "@/db/database";

// On Android, garbage collection of any JavaScript wrapper closes the native connection, so one
// wrapper is created and held for the life of the process.
let database: Database | undefined;

export function openDatabase(): Database {
  // Without useNewConnection, a restarted JavaScript runtime on Android can get a closed handle.
  database ??= openDatabaseSync("cleanworth.db", { useNewConnection: true });
  return database;
}
