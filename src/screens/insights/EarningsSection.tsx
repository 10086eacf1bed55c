import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { FittedAmount } from "@/components/FittedAmount";
import { Section } from "@/components/Section";
import { WrapRow } from "@/components/WrapRow";
import { useFormatters } from "@/context/FormatContext";
import type { OwnerEarnings } from "@/domain/insights";

export function EarningsSection({ earnings }: { earnings: OwnerEarnings }) {
  const { t } = useTranslation();
  const { formatMoney, formatUnsignedMoney } = useFormatters();
  const { total, perHour, pay, profit, tips } = earnings;
  return (
    <Section title={t("insights.earned")}>
      <Card accessible style={styles.card}>
        <WrapRow>
          <FittedAmount variant="figure" color={total < 0 ? "danger" : "text"}>
            {formatMoney(total)}
          </FittedAmount>
          <AppText variant="small" weight="semibold" color={profit < 0 ? "danger" : "success"}>
            {perHour === null ? "–" : t("common.perHour", { amount: formatMoney(perHour) })}
          </AppText>
        </WrapRow>
        <AppText variant="caption" color="textSecondary">
          {t(profit < 0 ? "insights.earnedWithLoss" : "insights.earnedWithProfit", {
            pay: formatMoney(pay),
            profit: formatUnsignedMoney(profit),
            tips: formatMoney(tips),
          })}
        </AppText>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
});
