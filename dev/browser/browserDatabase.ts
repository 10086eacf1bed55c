import { Asset } from "expo-asset";
import { get, set } from "idb-keyval";
import initSqlJs from "sql.js/dist/sql-wasm-browser.js";
import wasmAsset from "sql.js/dist/sql-wasm-browser.wasm";

import type { Database } from "@/db/database";

import { isWriteStatement, observeStatements } from "../observeStatements";
import { adaptSqlJs } from "../sqlJsDatabase";

/** Opens an in-memory SQLite database that is copied to IndexedDB after each write. */
export async function openBrowserDatabase(storageKey: string): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(wasmAsset).uri });
  const connection = new sqlJs.Database(await get<Uint8Array>(storageKey));
  let isCopyScheduled = false;

  function copyToStorage(): void {
    isCopyScheduled = false;
    void set(storageKey, connection.export());
    // export reopens the connection, which resets its pragmas.
    connection.exec("PRAGMA foreign_keys = ON");
  }

  return observeStatements(adaptSqlJs(connection), (source) => {
    if (isCopyScheduled || !isWriteStatement(source)) return;
    isCopyScheduled = true;
    // Transactions are synchronous, so this one has ended when the microtask runs.
    queueMicrotask(copyToStorage);
  });
}
