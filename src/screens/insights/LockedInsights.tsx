import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { IconTile } from "@/components/IconTile";
import { Screen } from "@/components/Screen";
import { TabTitle } from "@/components/TabTitle";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/context/FormatContext";
import { countLoggedJobs } from "@/db/insightQueries";
import type { MonthTotals } from "@/domain/insights";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useToday } from "@/hooks/useToday";
import { getCalendarMonth } from "@/lib/calendar";

import { TotalsCards } from "./TotalsCards";

const EXAMPLE_TOTALS: MonthTotals = {
  received: 428650,
  costs: 357118,
  profit: 71532,
  averageProfit: 2751,
  medianProfit: 2996,
};

export function LockedInsights() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMonth } = useFormatters();
  const month = getCalendarMonth(useToday());
  const loggedJobCount = useDatabaseQuery(["loggedJobCount", month], (database) =>
    countLoggedJobs(database, month),
  );

  return (
    <Screen
      navigationBar="tabBar"
      pinnedContent={
        <TabTitle title={t("tabs.Insights")}>
          <Chip label={t("insights.exampleFigures")} tone="neutral" />
        </TabTitle>
      }
    >
      <TotalsCards totals={EXAMPLE_TOTALS} scopeText={t("insights.exampleMonth")} />
      <Card style={styles.offer}>
        <IconTile icon="lock" tone="accent" />
        <AppText accessibilityRole="header" variant="figure" align="center" style={styles.title}>
          {t("insights.lockedTitle")}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t("insights.lockedMessage", {
            count: loggedJobCount,
            month: formatMonth(month, "longMonth"),
          })}
        </AppText>
        <Button
          label={t("insights.unlock")}
          onPress={() => navigation.navigate("Upgrade")}
          style={styles.button}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  offer: { alignItems: "center", marginTop: spacing.sm, paddingVertical: spacing.xl },
  title: { maxWidth: 280 },
  button: { alignSelf: "stretch" },
});
