import { useTranslation } from "react-i18next";

import { PillButton } from "@/components/PillButton";
import { ChoiceSheet } from "@/components/sheet/ChoiceSheet";
import { useFormatters } from "@/context/FormatContext";
import { useMonthChoices } from "@/hooks/useMonthChoices";
import { useSheetState } from "@/hooks/useSheetState";
import type { CalendarMonth } from "@/lib/calendar";

type MonthFilterProps = {
  month: CalendarMonth | null;
  onChange: (month: CalendarMonth | null) => void;
};

export function MonthFilter({ month, onChange }: MonthFilterProps) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const sheet = useSheetState();
  const monthChoices = useMonthChoices(sheet, month, onChange);
  const allMonthsChoice = {
    id: "all",
    label: t("jobs.allMonths"),
    isSelected: month === null,
    onSelect: () => onChange(null),
  };

  return (
    <>
      <PillButton
        label={month ? formatMonth(month, "shortMonthWithYear") : t("jobs.month")}
        trailingIcon="chevron-down"
        isActive={month !== null}
        onPress={sheet.open}
      />
      <ChoiceSheet
        title={t("jobs.month")}
        choices={[allMonthsChoice, ...monthChoices]}
        state={sheet}
      />
    </>
  );
}
