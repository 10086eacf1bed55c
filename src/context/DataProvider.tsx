import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type PropsWithChildren } from "react";
import { Provider as StoreProvider } from "react-redux";

import type { Database } from "@/db/database";
import { getQuoteDraft } from "@/db/draftRepository";
import { subscribeToForeground } from "@/hooks/appState";
import { refreshDatabaseQueries } from "@/hooks/useDatabaseQuery";
import { createAppStore } from "@/store/store";

import { DatabaseContext } from "./DatabaseContext";

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, staleTime: Infinity },
      mutations: { networkMode: "always" },
    },
  });
}

/** Provides database, the query cache over it, and the Redux store with the stored draft. */
export function DataProvider({ database, children }: PropsWithChildren<{ database: Database }>) {
  const [queryClient] = useState(createQueryClient);
  const [store] = useState(() => createAppStore(getQuoteDraft(database)));

  // The monthly count, Pro access and the backup reminder depend on the current time.
  useEffect(() => subscribeToForeground(() => refreshDatabaseQueries(queryClient)), [queryClient]);

  return (
    <DatabaseContext value={database}>
      <QueryClientProvider client={queryClient}>
        <StoreProvider store={store}>{children}</StoreProvider>
      </QueryClientProvider>
    </DatabaseContext>
  );
}
