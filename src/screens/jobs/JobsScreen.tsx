import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { JobList } from "@/components/jobs/JobList";
import { MessageView } from "@/components/MessageView";
import { Screen } from "@/components/Screen";
import { TabTitle } from "@/components/TabTitle";
import { shadows } from "@/constants/theme";
import { useHasJobs } from "@/hooks/queries";
import { useFreeUsage } from "@/hooks/useFreeUsage";
import { clearFilters } from "@/store/jobFiltersSlice";
import { useAppDispatch, useAppSelector } from "@/store/store";

import { BackupReminder } from "./BackupReminder";
import { DraftNotice } from "./DraftNotice";
import { FreeUsageMeter } from "./FreeUsageMeter";
import { JobFilterBar } from "./JobFilterBar";

export function JobsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const filters = useAppSelector((state) => state.jobFilters);
  const hasJobs = useHasJobs();
  const freeUsage = useFreeUsage();

  const title = (
    <TabTitle title={t("tabs.Jobs")}>
      <Button
        label={t("editor.calculator")}
        icon="percent"
        variant="tinted"
        size="small"
        onPress={() => navigation.navigate("NewQuote", { isCalculator: true })}
      />
    </TabTitle>
  );
  const newQuoteButton = (
    <Button
      label={t("editor.newQuote")}
      icon="plus"
      onPress={() => navigation.navigate("NewQuote", { isCalculator: false })}
      style={hasJobs && styles.floatingButton}
    />
  );

  if (!hasJobs) {
    return (
      <Screen navigationBar="tabBar" pinnedContent={title}>
        <DraftNotice />
        <MessageView subject="quote" title={t("jobs.emptyTitle")} message={t("jobs.emptyMessage")}>
          {newQuoteButton}
          {freeUsage && (
            <AppText variant="caption" color="textSecondary">
              {freeUsage.text}
            </AppText>
          )}
        </MessageView>
      </Screen>
    );
  }

  return (
    <Screen
      navigationBar="tabBar"
      pinnedContent={title}
      floatingAction={newQuoteButton}
      isScrollable={false}
    >
      <JobList
        filters={filters}
        titleKind="nickname"
        header={
          <>
            <JobFilterBar />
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  floatingButton: { boxShadow: shadows.primary },
});
