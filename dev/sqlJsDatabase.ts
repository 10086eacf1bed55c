import type { Database as SqlJsConnection } from "sql.js";

import type { Database, SqlValue } from "@/db/database";

/** Adapts a sql.js connection to the expo-sqlite methods that the app calls. */
export function adaptSqlJs(connection: SqlJsConnection): Database {
  function getAllSync<Row>(source: string, params: SqlValue[]): Row[] {
    const statement = connection.prepare(source, params);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    execSync: (source) => void connection.exec(source),
    runSync: (source, params) => connection.run(source, params),
    getAllSync,
    getFirstSync: <Row>(source: string, params: SqlValue[]) =>
      getAllSync<Row>(source, params)[0] ?? null,
    prepareSync(source) {
      const statement = connection.prepare(source);
      return {
        executeSync: (params) => statement.run(params),
        finalizeSync: () => void statement.free(),
      };
    },
    // As in expo-sqlite, BEGIN and COMMIT go through this.execSync, so a wrapper observes them.
    withTransactionSync(task) {
      try {
        this.execSync("BEGIN");
        task();
        this.execSync("COMMIT");
      } catch (error) {
        connection.exec("ROLLBACK");
        throw error;
      }
    },
  };
}
