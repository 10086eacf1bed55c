import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { JobList } from "@/components/jobs/JobList";
import { MessageView } from "@/components/MessageView";
import { MonthSheet } from "@/components/sheet/MonthSheet";
import type { JobFilters } from "@/domain/job";
import { useClient } from "@/hooks/queries";
import { useSheetState } from "@/hooks/useSheetState";
import { changeFilters, clearFilters } from "@/store/jobFiltersSlice";
import { useAppDispatch, useAppSelector } from "@/store/store";

import { BackupReminder } from "./BackupReminder";
import { ClientFilterSheet } from "./ClientFilterSheet";
import { DraftNotice } from "./DraftNotice";
import { FreeUsageMeter } from "./FreeUsageMeter";
import { JobFilterBar } from "./JobFilterBar";

export function FilteredJobList() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const storedFilters = useAppSelector((state) => state.jobFilters);
  const client = useClient(storedFilters.clientId);
  // A filter on a client who has since been deleted no longer applies.
  const filters = { ...storedFilters, clientId: client?.id ?? null };
  const clientSheet = useSheetState();
  const monthSheet = useSheetState();
  const applyFilters = (changes: Partial<JobFilters>) => dispatch(changeFilters(changes));

  return (
    <>
      <JobList
        filters={filters}
        titleKind="nickname"
        header={
          <>
            <JobFilterBar
              filters={filters}
              onChange={applyFilters}
              onPickClient={clientSheet.openSheet}
              onPickMonth={monthSheet.openSheet}
            />
            <FreeUsageMeter />
            <DraftNotice />
            <BackupReminder />
          </>
        }
        emptyView={
          <MessageView
            subject="search"
            title={t("jobs.noMatchesTitle")}
            message={t("jobs.noMatchesMessage")}
          >
            <Button
              label={t("jobs.clearFilters")}
              variant="tinted"
              size="small"
              onPress={() => dispatch(clearFilters())}
            />
          </MessageView>
        }
      />
      {/* The sheets hold virtualized lists, so they stay outside the header of another. */}
      {clientSheet.wasOpened && (
        <ClientFilterSheet
          state={clientSheet}
          clientId={filters.clientId}
          onChange={(clientId) => applyFilters({ clientId })}
        />
      )}
      {monthSheet.wasOpened && (
        <MonthSheet
          state={monthSheet}
          selectedMonth={filters.month}
          onSelect={(month) => applyFilters({ month })}
          onClear={() => applyFilters({ month: null })}
        />
      )}
    </>
  );
}
