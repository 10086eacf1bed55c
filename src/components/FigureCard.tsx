import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "@/constants/theme";
import { useFormatters } from "@/context/FormatContext";
import type { Trend } from "@/domain/clients";
import type { MinorUnits } from "@/domain/money";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { FittedAmount } from "./FittedAmount";
import { TrendIcon } from "./TrendIcon";
import { WrapRow } from "./WrapRow";

type FigureCardProps = { label: string; amount: MinorUnits | null; trend?: Trend | null };

/** One statistic, sized for half of a row. */
export function FigureCard({ label, amount, trend }: FigureCardProps) {
  const { t } = useTranslation();
  const { formatOptionalMoney } = useFormatters();
  const amountText = formatOptionalMoney(amount);
  const trendText = trend ? `, ${t(`trend.${trend}`)}` : "";
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}, ${amountText}${trendText}`}
      style={styles.card}
    >
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <WrapRow layout="start">
        <FittedAmount
          variant="figure"
          color={amount !== null && amount < 0 ? "danger" : "text"}
          isHalfWidth
        >
          {amountText}
        </FittedAmount>
        {trend && <TrendIcon trend={trend} size={20} />}
      </WrapRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: "space-between",
    gap: 0,
    paddingVertical: spacing.md,
    paddingRight: spacing.sm,
  },
});
