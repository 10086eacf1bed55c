import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Chip } from "@/components/Chip";
import { Columns } from "@/components/Columns";
import { Divider } from "@/components/Divider";
import { FigureCard } from "@/components/FigureCard";
import { FittedAmount } from "@/components/FittedAmount";
import { GradientCard } from "@/components/GradientCard";
import { WrapRow } from "@/components/WrapRow";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/context/FormatContext";
import type { MonthTotals } from "@/domain/insights";

export function TotalsCards({ totals, scopeText }: { totals: MonthTotals; scopeText: string }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <>
      <GradientCard>
        <View accessible>
          <AppText
            variant="small"
            color="onPrimaryMuted"
          >{`${t("insights.profitEstimate")} · ${scopeText}`}</AppText>
          <WrapRow>
            <FittedAmount variant="display" color="onPrimary">
              {formatMoney(totals.profit)}
            </FittedAmount>
            {totals.profit < 0 && (
              <Chip label={t("category.loss")} tone="danger" icon="alert-triangle" />
            )}
          </WrapRow>
        </View>
        <Divider color="onPrimaryDivider" />
        <WrapRow layout="start" style={styles.subtotals}>
          <View accessible>
            <AppText variant="caption" color="onPrimaryMuted">
              {t("insights.received")}
            </AppText>
            <AppText weight="semibold" color="onPrimary">
              {formatMoney(totals.received)}
            </AppText>
          </View>
          <View accessible style={styles.costs}>
            <AppText variant="caption" color="onPrimaryMuted">
              {t("insights.costs")}
            </AppText>
            <WrapRow layout="baseline">
              <AppText weight="semibold" color="onPrimary">
                {formatMoney(totals.costs)}
              </AppText>
              <AppText variant="caption" color="onPrimaryMuted">
                {t("insights.includingPay")}
              </AppText>
            </WrapRow>
          </View>
        </WrapRow>
      </GradientCard>
      <Columns>
        <FigureCard label={t("insights.averageProfit")} amount={totals.averageProfit} />
        <FigureCard label={t("insights.medianProfit")} amount={totals.medianProfit} />
      </Columns>
    </>
  );
}

const styles = StyleSheet.create({
  subtotals: { columnGap: 40, rowGap: spacing.sm },
  costs: { flexShrink: 1 },
});
