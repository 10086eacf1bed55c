import initSqlJs from "sql.js";

import type { Database } from "@/db/database";
import { migrateDatabase } from "@/db/migrations";

import { adaptSqlJs } from "./sqlJsDatabase";

/** Returns an empty in-memory SQLite database with the app's schema, for use in Node. */
export async function createMemoryDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs();
  const database = adaptSqlJs(new sqlJs.Database());
  migrateDatabase(database);
  return database;
}
