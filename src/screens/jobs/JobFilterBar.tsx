import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SearchField } from "@/components/fields/SearchField";
import { PillButton } from "@/components/PillButton";
import { SegmentedPicker } from "@/components/SegmentedPicker";
import { WrapRow } from "@/components/WrapRow";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/context/FormatContext";
import type { Client } from "@/domain/clients";
import { JOB_STATUSES, type JobFilters } from "@/domain/job";

type JobFilterBarProps = {
  filters: JobFilters;
  /** The client that filters.clientId selects. */
  client: Client | null;
  onChange: (changes: Partial<JobFilters>) => void;
  onPickClient: () => void;
  onPickMonth: () => void;
};

export function JobFilterBar({
  filters,
  client,
  onChange,
  onPickClient,
  onPickMonth,
}: JobFilterBarProps) {
  const { t } = useTranslation();
  const { formatDate, formatMonth } = useFormatters();
  const { month, isBelowPlanOnly } = filters;

  return (
    <>
      <SearchField
        label={t("jobs.search")}
        value={filters.searchText}
        onChangeText={(searchText) => onChange({ searchText })}
      />
      <SegmentedPicker
        label={t("jobs.statusFilter")}
        options={[
          { value: null, label: t("jobs.allStatuses") },
          ...JOB_STATUSES.map((status) => ({ value: status, label: t(`status.${status}`) })),
        ]}
        value={filters.status}
        onChange={(status) => onChange({ status })}
      />
      <WrapRow layout="start" style={styles.pills}>
        <PillButton
          label={client?.nickname ?? t("jobs.client")}
          trailingIcon="chevron-down"
          isActive={client !== null}
          onPress={onPickClient}
        />
        <PillButton
          label={month ? formatMonth(month, "shortMonthWithYear") : t("jobs.month")}
          trailingIcon="chevron-down"
          isActive={month !== null}
          onPress={onPickMonth}
        />
        <PillButton
          label={t("jobs.belowPlan")}
          leadingIcon="trending-down"
          isToggle
          isActive={isBelowPlanOnly}
          onPress={() => onChange({ isBelowPlanOnly: !isBelowPlanOnly })}
        />
        {filters.maxDate !== null && (
          <PillButton
            label={t("jobs.upToDate", { date: formatDate(filters.maxDate, "shortDay") })}
            trailingIcon="x"
            isToggle
            isActive
            onPress={() => onChange({ maxDate: null })}
          />
        )}
      </WrapRow>
    </>
  );
}

const styles = StyleSheet.create({
  pills: { columnGap: spacing.sm, rowGap: 0, marginVertical: -spacing.xs },
});
