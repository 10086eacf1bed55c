import { useQuery, type QueryClient, type QueryKey } from "@tanstack/react-query";

import { useDatabase } from "@/context/DatabaseContext";
import type { Database } from "@/db/database";

export const DATABASE_QUERY_SCOPE = "database";

/**
 * Returns the cached result of readData. The first read runs during render, so a screen has no
 * loading state. A failed read goes to the error boundary.
 */
export function useDatabaseQuery<Data>(
  key: QueryKey,
  readData: (database: Database, now: Date) => Data,
): Data {
  const database = useDatabase();
  const runQuery = () => readData(database, new Date());
  const { data } = useQuery({
    queryKey: [DATABASE_QUERY_SCOPE, ...key],
    queryFn: runQuery,
    initialData: runQuery,
    throwOnError: true,
  });
  return data as Data;
}

export function refreshDatabaseQueries(queryClient: QueryClient): void {
  const queryKey = [DATABASE_QUERY_SCOPE];
  // Unused results are removed, so that no screen opens with a stale first frame.
  queryClient.removeQueries({ queryKey, type: "inactive" });
  void queryClient.invalidateQueries({ queryKey });
}
