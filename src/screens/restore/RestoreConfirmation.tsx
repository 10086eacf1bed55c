import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { DataTable, type TableCell } from "@/components/DataTable";
import { InfoRow } from "@/components/InfoRow";
import { Notice } from "@/components/Notice";
import { RowCard } from "@/components/RowCard";
import { Screen } from "@/components/Screen";
import { useDatabase } from "@/context/DatabaseContext";
import { useFormatters } from "@/context/FormatContext";
import { findRestoreImpact, restoreBackup, type RecordCounts } from "@/db/backupRepository";
import type { RestoreRequest } from "@/domain/backup";
import { countActiveCrew } from "@/domain/business";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useDatabaseWrite } from "@/hooks/useDatabaseWrite";
import { useLayout } from "@/hooks/useLayout";
import { useSuccessFeedback } from "@/hooks/useSuccessFeedback";
import { getCalendarDate } from "@/lib/calendar";
import { setClientSearch } from "@/store/clientSearchSlice";
import { clearFilters } from "@/store/jobFiltersSlice";
import { clearDraft } from "@/store/quoteDraftSlice";
import { useAppDispatch } from "@/store/store";

const RECORD_KINDS = ["jobs", "clients", "crew"] as const;

export function RestoreConfirmation(request: RestoreRequest) {
  const { backup, undoSnapshotId } = request;
  const source = undoSnapshotId ? "undo" : "file";
  const { t } = useTranslation();
  const navigation = useNavigation();
  const database = useDatabase();
  const { hasTallViewport } = useLayout();
  const dispatch = useAppDispatch();
  const runWrite = useDatabaseWrite();
  const reportSuccess = useSuccessFeedback();
  const { formatDate, formatTime, formatDecimal } = useFormatters();
  // Read once: the screen keeps describing the replaced data while it closes.
  const [impact] = useState(() => findRestoreImpact(database, backup));
  const backupCounts: RecordCounts = {
    jobs: backup.jobs.length,
    clients: backup.clients.length,
    crew: countActiveCrew(backup.workers),
  };

  const restore = useAsyncAction(() => {
    if (!runWrite((_database, now) => restoreBackup(database, request, now)).ok) return;
    dispatch(clearDraft());
    dispatch(clearFilters());
    dispatch(setClientSearch(""));
    // At first run the navigator replaces its screens by itself.
    if (impact) navigation.navigate("Tabs", { screen: "Jobs" }, { pop: true });
    reportSuccess(t(`restore.${source}.done`));
  }, t("common.couldNotSave"));

  function buildCells(kind: keyof RecordCounts): TableCell[] {
    const backupCell = { text: formatDecimal(backupCounts[kind]), isBold: true };
    if (!impact) return [backupCell];
    return [{ text: formatDecimal(impact.storedCounts[kind]), color: "textSecondary" }, backupCell];
  }

  const backupColumnTitle = t(`restore.${source}.column`);
  const confirmLabel = t(impact ? `restore.${source}.confirm` : "restore.firstRunConfirm");

  return (
    <Screen
      footer={
        <>
          <Button
            label={restore.isBusy ? t("restore.restoring") : confirmLabel}
            variant={impact ? "danger" : "primary"}
            isBusy={restore.isBusy}
            onPress={restore.runAction}
          />
          {/* On a short screen the warning needs the room, and the header's Back cancels. */}
          {hasTallViewport && (
            <Button
              label={t("common.cancel")}
              variant="tinted"
              isDisabled={restore.isBusy}
              onPress={() => navigation.goBack()}
            />
          )}
        </>
      }
    >
      <RowCard>
        <InfoRow
          icon="file"
          tone="accent"
          title={backup.settings.businessName || t("backup.fileName")}
          caption={t(`restore.${source}.madeAt`, {
            date: formatDate(getCalendarDate(new Date(backup.exportedAt)), "longDayWithYear"),
            time: formatTime(backup.exportedAt),
          })}
        />
      </RowCard>
      <DataTable
        columnTitles={impact ? [t("restore.onThisPhone"), backupColumnTitle] : [backupColumnTitle]}
        rows={RECORD_KINDS.map((kind) => ({
          label: t(`restore.records.${kind}`),
          cells: buildCells(kind),
        }))}
      />
      {impact && (
        <Notice
          tone="warning"
          icon="alert-triangle"
          title={
            impact.lostJobCount > 0
              ? t(`restore.${source}.lostJobs`, { count: impact.lostJobCount })
              : undefined
          }
          message={t("restore.warning")}
        />
      )}
    </Screen>
  );
}
