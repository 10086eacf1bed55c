import { useTranslation } from "react-i18next";

import { JobList } from "@/components/jobs/JobList";
import { NoMatchesView } from "@/components/NoMatchesView";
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
              client={client}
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
          <NoMatchesView
            title={t("jobs.noMatchesTitle")}
            message={t("jobs.noMatchesMessage")}
            clearLabel={t("jobs.clearFilters")}
            onClear={() => dispatch(clearFilters())}
          />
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
