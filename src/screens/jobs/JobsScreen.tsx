import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { MessageView } from "@/components/MessageView";
import { Screen } from "@/components/Screen";
import { TabTitle } from "@/components/TabTitle";
import { shadows } from "@/constants/theme";
import { useHasJobs } from "@/hooks/queries";
import { useFreeUsage } from "@/hooks/useFreeUsage";

import { DraftNotice } from "./DraftNotice";
import { FilteredJobList } from "./FilteredJobList";

export function JobsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
      <FilteredJobList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  floatingButton: { boxShadow: shadows.primary },
});
