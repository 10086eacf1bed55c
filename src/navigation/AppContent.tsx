import { useState } from "react";

import { DataProvider } from "@/context/DataProvider";
import { useServices } from "@/context/ServicesContext";
import { SubscriptionProvider } from "@/context/SubscriptionContext";
import { ToastProvider } from "@/context/ToastContext";
import type { Database } from "@/db/database";
import { migrateDatabase } from "@/db/migrations";
import type { Result } from "@/lib/result";
import { StartupErrorScreen, type StartupErrorCause } from "@/screens/startup/StartupErrorScreen";

import { RootNavigator } from "./RootNavigator";

function loadDatabase(openDatabase: () => Database): Result<Database, StartupErrorCause> {
  try {
    return migrateDatabase(openDatabase());
  } catch {
    return { ok: false, error: "cannotOpen" };
  }
}

/** Opens the database and shows the app. A database that fails is never deleted or recreated. */
export function AppContent() {
  const { openDatabase } = useServices();
  const [result, setResult] = useState(() => loadDatabase(openDatabase));

  if (!result.ok) {
    return (
      <StartupErrorScreen
        cause={result.error}
        onRetry={() => setResult(loadDatabase(openDatabase))}
      />
    );
  }
  return (
    <DataProvider database={result.value}>
      <ToastProvider>
        <SubscriptionProvider>
          <RootNavigator />
        </SubscriptionProvider>
      </ToastProvider>
    </DataProvider>
  );
}
