import type { Database } from "@/db/database";

export function isWriteStatement(source: string): boolean {
  return /^\s*(INSERT|UPDATE|DELETE|CREATE)/.test(source);
}

/** Returns database with a call to onStatement before each statement. It can throw to fail one. */
export function observeStatements(
  database: Database,
  onStatement: (source: string) => void,
): Database {
  function reportStatement(source: string): string {
    onStatement(source);
    return source;
  }

  return {
    ...database,
    execSync: (source) => database.execSync(reportStatement(source)),
    runSync: (source, params) => database.runSync(reportStatement(source), params),
    getAllSync: (source, params) => database.getAllSync(reportStatement(source), params),
    getFirstSync: (source, params) => database.getFirstSync(reportStatement(source), params),
    prepareSync(source) {
      const statement = database.prepareSync(source);
      return {
        ...statement,
        executeSync(params) {
          onStatement(source);
          return statement.executeSync(params);
        },
      };
    },
  };
}
