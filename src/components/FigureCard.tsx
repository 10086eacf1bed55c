import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/constants/theme";
import { useFormatters } from "@/context/FormatContext";
import type { MinorUnits } from "@/domain/money";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { FittedAmount } from "./FittedAmount";
import { WrapRow } from "./WrapRow";

type FigureCardProps = { label: string; amount: MinorUnits | null; accessory?: ReactNode };

/** One statistic, sized for half of a row. */
export function FigureCard({ label, amount, accessory }: FigureCardProps) {
  const { formatMoney } = useFormatters();
  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <WrapRow layout="start">
        <FittedAmount
          variant="figure"
          color={amount !== null && amount < 0 ? "danger" : "text"}
          isHalfWidth
        >
          {amount === null ? "–" : formatMoney(amount)}
        </FittedAmount>
        {accessory}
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
