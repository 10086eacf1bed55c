import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { LegendLabel } from "@/components/chart/LegendLabel";
import { ProfitChart } from "@/components/chart/ProfitChart";
import { Columns } from "@/components/Columns";
import { FigureCard } from "@/components/FigureCard";
import { Notice } from "@/components/Notice";
import { WrapRow } from "@/components/WrapRow";
import { brandColors, spacing } from "@/constants/theme";
import { useFormatters } from "@/context/FormatContext";
import type { ClientDetail } from "@/db/clientQueries";
import { compareWithPlan, isBelowPlan } from "@/domain/variance";

export function ClientStatistics({ detail: { summary, history } }: { detail: ClientDetail }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (history.jobs.length === 0) {
    return (
      <Notice
        tone="accent"
        icon="info"
        title={t("client.noneLoggedTitle")}
        message={t("client.noneLoggedMessage")}
      />
    );
  }

  const bars = history.jobs.toReversed().map((job) => {
    const comparison = compareWithPlan(job);
    return {
      id: job.id,
      label: formatDate(job.date, "shortDay"),
      profit: comparison.actual.profit,
      isBelowPlan: isBelowPlan(comparison),
    };
  });

  return (
    <>
      <Columns>
        <FigureCard label={t("insights.averageProfit")} amount={summary.averageProfit} />
        <FigureCard
          label={t("client.latestProfitPerHour")}
          amount={summary.latestProfitPerHour}
          trend={summary.trend}
        />
      </Columns>
      <Card style={styles.chartCard}>
        <WrapRow>
          <AppText accessibilityRole="header" weight="semibold">
            {t("client.profitPerJob")}
          </AppText>
          {bars.some((bar) => bar.isBelowPlan && bar.profit > 0) && (
            <LegendLabel color={brandColors.chartWarning} label={t("jobs.belowPlan")} />
          )}
        </WrapRow>
        <ProfitChart title={t("client.profitPerJob")} bars={bars} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  chartCard: { gap: spacing.sm, paddingBottom: spacing.md },
});
