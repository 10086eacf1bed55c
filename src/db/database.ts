export type SqlValue = string | number | null;

/** The synchronous subset of expo-sqlite's SQLiteDatabase that the app calls. */
export type Database = {
  execSync(source: string): void;
  runSync(source: string, params: SqlValue[]): unknown;
  getAllSync<Row>(source: string, params: SqlValue[]): Row[];
  getFirstSync<Row>(source: string, params: SqlValue[]): Row | null;
  prepareSync(source: string): { executeSync(params: SqlValue[]): unknown; finalizeSync(): void };
  withTransactionSync(task: () => void): void;
};

/** A record as SQLite returns it, with 0 or 1 for each boolean. */
export type StoredRow<Fields> = {
  [Key in keyof Fields]: Fields[Key] extends boolean ? number : Fields[Key];
};

/** Runs task in a transaction and returns its result. Transactions do not nest. */
export function runTransaction<Value>(database: Database, task: () => Value): Value {
  let result!: Value;
  database.withTransactionSync(() => {
    result = task();
    if (result instanceof Promise) {
      throw new TypeError("task must be synchronous: withTransactionSync commits without awaiting");
    }
  });
  return result;
}

/** Inserts or updates rows by their id column, through one prepared statement. */
export function upsertRows<Column extends string>(
  database: Database,
  table: string,
  columns: readonly Column[],
  rows: Record<NoInfer<Column>, SqlValue | boolean>[],
): void {
  const assignments = columns
    .filter((column) => column !== "id")
    .map((column) => `${column} = excluded.${column}`);
  const statement = database.prepareSync(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => "?").join()})
     ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
  );
  try {
    for (const row of rows) {
      statement.executeSync(columns.map((column) => convertToSqlValue(column, row[column])));
    }
  } finally {
    statement.finalizeSync();
  }
}

function convertToSqlValue(column: string, value: SqlValue | boolean): SqlValue {
  if (typeof value === "boolean") return Number(value);
  // SQLite would store NaN as NULL.
  if (typeof value === "number" && !Number.isSafeInteger(value)) {
    throw new RangeError(`${column} must be a safe integer, received ${value}`);
  }
  return value;
}

/** Returns the number of rows that the SELECT statement in source yields. */
export function countRows(database: Database, source: string, params: SqlValue[] = []): number {
  const row = database.getFirstSync<{ rowCount: number }>(
    `SELECT count(*) AS rowCount FROM (${source})`,
    params,
  );
  return row?.rowCount ?? 0;
}
