import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { MenuRow } from "@/components/MenuRow";
import { RowCard } from "@/components/RowCard";
import { Section } from "@/components/Section";
import { useFormatters } from "@/context/FormatContext";
import { listUndoSnapshots } from "@/db/undoSnapshotRepository";
import { useBackupStatus } from "@/hooks/queries";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useExportBackup } from "@/hooks/useExportBackup";
import { usePickBackup } from "@/hooks/usePickBackup";
import { useToday } from "@/hooks/useToday";
import { getCalendarDate, type Timestamp } from "@/lib/calendar";

import { useExportCsv } from "./useExportCsv";

export function DataSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay, formatTime } = useFormatters();
  const today = useToday();
  const { lastExportAt } = useBackupStatus();
  const undoSnapshots = useDatabaseQuery(["undoSnapshots"], listUndoSnapshots);
  const exportBackup = useExportBackup();
  const exportCsv = useExportCsv();
  const pickBackup = usePickBackup();

  function formatTimestamp(timestamp: Timestamp): string {
    return formatDay(getCalendarDate(new Date(timestamp)), "longDay", today);
  }

  const exportCaption = lastExportAt
    ? t("backup.lastExport", { date: formatTimestamp(lastExportAt) })
    : t("backup.neverExported");

  return (
    <Section title={t("settings.data")}>
      <RowCard>
        <MenuRow
          icon="upload"
          tone="success"
          title={t("backup.export")}
          caption={exportBackup.isBusy ? t("backup.preparing") : exportCaption}
          isBusy={exportBackup.isBusy}
          onPress={exportBackup.runAction}
        />
        <MenuRow
          icon="download"
          tone="success"
          title={t("restore.file.title")}
          caption={t("restore.file.caption")}
          onPress={pickBackup.runAction}
        />
        {undoSnapshots.map(({ id, replacedAt, jobCount }) => (
          <MenuRow
            key={id}
            icon="rotate-ccw"
            tone="warning"
            title={t("restore.undo.title")}
            caption={t("restore.undo.caption", {
              date: formatTimestamp(replacedAt),
              time: formatTime(replacedAt),
              jobs: t("common.jobCount", { count: jobCount }),
            })}
            onPress={() => navigation.navigate("Restore", { source: "undo", snapshotId: id })}
          />
        ))}
        <MenuRow
          icon="grid"
          tone="success"
          title={t("csv.export")}
          caption={t(exportCsv.isBusy ? "backup.preparing" : "csv.exportCaption")}
          isBusy={exportCsv.isBusy}
          onPress={exportCsv.runAction}
        />
      </RowCard>
    </Section>
  );
}
