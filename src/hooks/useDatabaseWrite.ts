import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useDatabase } from "@/context/DatabaseContext";
import { useToastActions } from "@/context/ToastContext";
import type { Database } from "@/db/database";
import type { Result } from "@/lib/result";

import { refreshDatabaseQueries } from "./useDatabaseQuery";

/** Returns a function that runs a write and refreshes all queries, or shows "Could not save". */
export function useDatabaseWrite() {
  const { t } = useTranslation();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { showToast } = useToastActions();

  return function runWrite<Value>(
    writeData: (database: Database, now: Date) => Value,
  ): Result<Value, unknown> {
    try {
      const value = writeData(database, new Date());
      refreshDatabaseQueries(queryClient);
      return { ok: true, value };
    } catch (error) {
      showToast({ message: t("common.couldNotSave"), kind: "error" });
      return { ok: false, error };
    }
  };
}
