import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { ProfitChart } from "@/components/chart/ProfitChart";
import { MessageView } from "@/components/MessageView";
import { NoticeLink } from "@/components/NoticeLink";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { TabTitle } from "@/components/TabTitle";
import { useFormatters } from "@/context/FormatContext";
import { getMonthInsights } from "@/db/insightQueries";
import { NO_JOB_FILTERS } from "@/domain/job";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useToday } from "@/hooks/useToday";
import { getCalendarMonth, type CalendarMonth } from "@/lib/calendar";
import { changeFilters } from "@/store/jobFiltersSlice";
import { useAppDispatch } from "@/store/store";

import { EarningsSection } from "./EarningsSection";
import { MonthPicker } from "./MonthPicker";
import { TopReasonsSection } from "./TopReasonsSection";
import { TotalsCards } from "./TotalsCards";

export function MonthlyInsights() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { formatMonth } = useFormatters();
  const today = useToday();
  const [selectedMonth, setSelectedMonth] = useState<CalendarMonth | null>(null);
  const month = selectedMonth ?? getCalendarMonth(today);
  const { summary, unloggedJobCount, profitByMonth } = useDatabaseQuery(
    ["insights", month, today],
    (database) => getMonthInsights(database, month, today),
  );

  function openUnloggedJobs(): void {
    dispatch(changeFilters({ ...NO_JOB_FILTERS, status: "planned", month, maxDate: today }));
    navigation.navigate("Tabs", { screen: "Jobs" });
  }

  return (
    <Screen
      navigationBar="tabBar"
      pinnedContent={
        <TabTitle title={t("tabs.Insights")}>
          <MonthPicker month={month} onChange={setSelectedMonth} />
        </TabTitle>
      }
    >
      {summary && (
        <TotalsCards
          totals={summary}
          scopeText={t("insights.loggedJobCount", { count: summary.loggedJobCount })}
        />
      )}
      {unloggedJobCount > 0 && (
        <NoticeLink
          icon="clock"
          title={t("insights.unlogged", { count: unloggedJobCount })}
          onPress={openUnloggedJobs}
        />
      )}
      {summary ? (
        <>
          <TopReasonsSection summary={summary} />
          <EarningsSection earnings={summary.earnings} />
        </>
      ) : (
        <MessageView
          subject="bar-chart-2"
          title={t("insights.emptyTitle", { month: formatMonth(month, "longMonth") })}
          message={t("insights.emptyMessage")}
        />
      )}
      {(summary !== null || profitByMonth.some(({ profit }) => profit !== 0)) && (
        <Section title={t("insights.sixMonths")}>
          <Card>
            <ProfitChart
              title={t("insights.sixMonths")}
              bars={profitByMonth.map((entry) => ({
                id: entry.month,
                label: formatMonth(entry.month, "shortMonth"),
                profit: entry.profit,
              }))}
            />
          </Card>
        </Section>
      )}
    </Screen>
  );
}
