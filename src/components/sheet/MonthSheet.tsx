import { useTranslation } from "react-i18next";

import { useFormatters } from "@/context/FormatContext";
import { listJobMonths } from "@/db/jobListQueries";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import type { SheetState } from "@/hooks/useSheetState";
import { useToday } from "@/hooks/useToday";
import { getCalendarMonth, type CalendarMonth } from "@/lib/calendar";

import { ChoiceSheet } from "./ChoiceSheet";

type MonthSheetProps = {
  state: SheetState;
  selectedMonth: CalendarMonth | null;
  onSelect: (month: CalendarMonth) => void;
  /** Adds an "All months" choice. */
  onClear?: () => void;
};

/** Offers the current month and each month that has a job, newest first. */
export function MonthSheet({ state, selectedMonth, onSelect, onClear }: MonthSheetProps) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const currentMonth = getCalendarMonth(useToday());
  const jobMonths = useDatabaseQuery(["jobMonths"], listJobMonths);
  const months = [...new Set([currentMonth, ...jobMonths])].sort().reverse();
  const choices = months.map((month) => ({
    id: month,
    label: formatMonth(month, "longMonthWithYear"),
    isSelected: month === selectedMonth,
    onSelect: () => onSelect(month),
  }));
  if (onClear) {
    choices.unshift({
      id: "all",
      label: t("jobs.allMonths"),
      isSelected: selectedMonth === null,
      onSelect: onClear,
    });
  }
  return <ChoiceSheet title={t("jobs.month")} choices={choices} state={state} />;
}
