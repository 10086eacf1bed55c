import { useFormatters } from "@/context/FormatContext";
import { listJobMonths } from "@/db/jobListQueries";
import { getCalendarMonth, type CalendarMonth } from "@/lib/calendar";

import { useDatabaseQuery } from "./useDatabaseQuery";
import type { SheetState } from "./useSheetState";
import { useToday } from "./useToday";

/** Returns sheet choices for the current month and each month that has a job, newest first. */
export function useMonthChoices(
  { wasOpened }: SheetState,
  selectedMonth: CalendarMonth | null,
  onSelect: (month: CalendarMonth) => void,
) {
  const { formatMonth } = useFormatters();
  const currentMonth = getCalendarMonth(useToday());
  const jobMonths = useDatabaseQuery(["jobMonths", wasOpened], (database) =>
    wasOpened ? listJobMonths(database) : [],
  );
  const months = [...new Set([currentMonth, ...jobMonths])].sort().reverse();
  return months.map((month) => ({
    id: month,
    label: formatMonth(month, "longMonthWithYear"),
    isSelected: month === selectedMonth,
    onSelect: () => onSelect(month),
  }));
}
