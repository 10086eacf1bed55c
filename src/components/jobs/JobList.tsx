import type { ReactElement } from "react";

import { useFormatters } from "@/context/FormatContext";
import type { JobFilters } from "@/domain/job";
import { useJobPages } from "@/hooks/useJobPages";
import { getCalendarMonth } from "@/lib/calendar";
import { groupByKey } from "@/lib/collections";

import { GroupedList } from "../GroupedList";
import { JobRow, type JobRowTitle } from "./JobRow";

type JobListProps = {
  filters: JobFilters;
  titleKind: JobRowTitle;
  header: ReactElement;
  emptyView?: ReactElement;
};

/** The jobs that match filters, paged and grouped by month. */
export function JobList({ filters, titleKind, header, emptyView }: JobListProps) {
  const { formatMonth } = useFormatters();
  const { jobs, loadNextPage } = useJobPages(filters);
  const jobsByMonth = groupByKey(jobs, (job) => getCalendarMonth(job.date));
  return (
    <GroupedList
      groups={[...jobsByMonth].map(([month, data]) => ({
        key: month,
        title: formatMonth(month, "longMonthWithYear"),
        data,
      }))}
      renderRow={(job) => <JobRow job={job} titleKind={titleKind} />}
      header={header}
      emptyView={emptyView}
      onEndReached={loadNextPage}
    />
  );
}
