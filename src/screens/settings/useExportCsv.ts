import { useTranslation } from "react-i18next";

import { useDatabase } from "@/context/DatabaseContext";
import { useFormatters } from "@/context/FormatContext";
import { useServices } from "@/context/ServicesContext";
import { listClients } from "@/db/clientRepository";
import { listAllJobs } from "@/db/jobRepository";
import { buildFileName } from "@/documents/fileName";
import { buildJobsCsv } from "@/documents/jobsCsv";
import { useBusiness } from "@/hooks/queries";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { getCalendarDate } from "@/lib/calendar";

export function useExportCsv() {
  const { t } = useTranslation();
  const database = useDatabase();
  const { sharing } = useServices();
  const { fieldFormat } = useFormatters();
  const { currency } = useBusiness().settings;

  return useAsyncAction(async () => {
    const source = { jobs: listAllJobs(database), clients: listClients(database), currency };
    await sharing.shareFile({
      name: buildFileName([t("csv.fileName"), getCalendarDate(new Date())], "csv"),
      mimeType: "text/csv",
      content: buildJobsCsv(source, fieldFormat, t),
      encoding: "utf8",
    });
  }, t("backup.exportFailed"));
}
