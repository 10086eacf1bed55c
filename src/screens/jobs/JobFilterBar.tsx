import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SearchField } from "@/components/fields/SearchField";
import { PillButton } from "@/components/PillButton";
import { SegmentedPicker } from "@/components/SegmentedPicker";
import { WrapRow } from "@/components/WrapRow";
import { spacing } from "@/constants/theme";
import { JOB_STATUSES } from "@/domain/job";
import { changeFilters } from "@/store/jobFiltersSlice";
import { useAppDispatch, useAppSelector } from "@/store/store";

import { ClientFilter } from "./ClientFilter";
import { MonthFilter } from "./MonthFilter";

export function JobFilterBar() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const filters = useAppSelector((state) => state.jobFilters);

  return (
    <>
      <SearchField
        label={t("jobs.search")}
        value={filters.searchText}
        onChangeText={(searchText) => dispatch(changeFilters({ searchText }))}
      />
      <SegmentedPicker
        label={t("jobs.statusFilter")}
        options={[
          { value: null, label: t("jobs.allStatuses") },
          ...JOB_STATUSES.map((status) => ({ value: status, label: t(`status.${status}`) })),
        ]}
        value={filters.status}
        onChange={(status) => dispatch(changeFilters({ status }))}
      />
      <WrapRow layout="start" style={styles.pills}>
        <ClientFilter
          clientId={filters.clientId}
          onChange={(clientId) => dispatch(changeFilters({ clientId }))}
        />
        <MonthFilter
          month={filters.month}
          onChange={(month) => dispatch(changeFilters({ month }))}
        />
        <PillButton
          label={t("jobs.belowPlan")}
          leadingIcon="trending-down"
          isToggle
          isActive={filters.isBelowPlanOnly}
          onPress={() => dispatch(changeFilters({ isBelowPlanOnly: !filters.isBelowPlanOnly }))}
        />
        {filters.maxDate !== null && (
          <PillButton
            label={t("jobs.upToToday")}
            trailingIcon="x"
            isToggle
            isActive
            onPress={() => dispatch(changeFilters({ maxDate: null }))}
          />
        )}
      </WrapRow>
    </>
  );
}

const styles = StyleSheet.create({
  pills: { columnGap: spacing.sm, rowGap: 0, marginVertical: -spacing.xs },
});
