import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { ProgressBar } from "@/components/ProgressBar";
import { Section } from "@/components/Section";
import { StatusLine } from "@/components/StatusLine";
import { WrapRow } from "@/components/WrapRow";
import { useFormatters } from "@/context/FormatContext";
import type { MonthSummary } from "@/domain/insights";

export function TopReasonsSection({ summary }: { summary: MonthSummary }) {
  const { t } = useTranslation();
  const { formatDeduction } = useFormatters();
  const { topReasons, belowPlanJobCount } = summary;
  const maxJobCount = Math.max(...topReasons.map(({ jobCount }) => jobCount));

  return (
    <Section title={t("insights.reasons")}>
      <Card>
        {topReasons.map(({ category, jobCount, lostProfit }) => (
          <View key={category} accessible style={styles.reason}>
            <WrapRow>
              <AppText variant="small" weight="semibold">
                {t(`reason.${category}`)}
              </AppText>
              <AppText
                variant="small"
                color="textSecondary"
              >{`${t("common.jobCount", { count: jobCount })} · ${formatDeduction(lostProfit)}`}</AppText>
            </WrapRow>
            <ProgressBar fraction={jobCount / maxJobCount} color="chartWarning" />
          </View>
        ))}
        {belowPlanJobCount === 0 && (
          <StatusLine tone="success" message={t("insights.nothingBelowPlan")} />
        )}
        {belowPlanJobCount > 0 && topReasons.length === 0 && (
          <StatusLine tone="neutral" message={t("insights.onlySmallDifferences")} />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  reason: { gap: 6 },
});
