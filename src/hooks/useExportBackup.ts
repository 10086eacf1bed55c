import { useTranslation } from "react-i18next";

import { useDatabase } from "@/context/DatabaseContext";
import { useServices } from "@/context/ServicesContext";
import { createBackup } from "@/db/backupRepository";
import { recordLastExport } from "@/db/backupStatusRepository";
import { buildFileName } from "@/documents/fileName";
import { getCalendarDate } from "@/lib/calendar";

import { useAsyncAction } from "./useAsyncAction";
import { useDatabaseWrite } from "./useDatabaseWrite";

export function useExportBackup() {
  const { t } = useTranslation();
  const database = useDatabase();
  const { sharing } = useServices();
  const runWrite = useDatabaseWrite();

  return useAsyncAction(async () => {
    const now = new Date();
    await sharing.shareFile({
      name: buildFileName([t("backup.fileName"), getCalendarDate(now)], "json"),
      mimeType: "application/json",
      content: JSON.stringify(createBackup(database, now)),
      encoding: "utf8",
    });
    runWrite(() => recordLastExport(database, now.toISOString(), now));
  }, t("backup.exportFailed"));
}
