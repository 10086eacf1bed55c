import { memo, useDeferredValue } from "react";
import { Trans, useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { LegendLabel } from "@/components/chart/LegendLabel";
import { Columns } from "@/components/Columns";
import { Notice } from "@/components/Notice";
import { Section } from "@/components/Section";
import { WrapRow } from "@/components/WrapRow";
import { PRICE_LEVEL_TONES } from "@/constants/profitTones";
import { brandColors, categoryColors, radii, spacing } from "@/constants/theme";
import { useFormatters } from "@/context/FormatContext";
import { getOwner } from "@/domain/business";
import type { QuoteEvaluation } from "@/domain/forms/quoteForm";
import { calculatePlannedEarnings } from "@/domain/priceAssessment";
import { useBusiness } from "@/hooks/queries";

const CATEGORIES = [
  "labor",
  "supplies",
  "travel",
  "overhead",
  "otherCosts",
  "fee",
  "profit",
] as const;

/** "Where your price goes". It appears once the quote has valid costs and a price. */
export function PriceBreakdown({ evaluation }: { evaluation: QuoteEvaluation }) {
  // The breakdown renders after the new price, so that it does not delay a keystroke.
  return <BreakdownSection evaluation={useDeferredValue(evaluation)} />;
}

const BreakdownSection = memo(function BreakdownSection({
  evaluation,
}: {
  evaluation: QuoteEvaluation;
}) {
  const { t } = useTranslation();
  const business = useBusiness();
  const { formatMoney } = useFormatters();
  const { assessment, quote, errors } = evaluation;
  if (!assessment || errors.price) return null;

  const { figures } = assessment;
  const categories = CATEGORIES.filter(
    (category) => category === "profit" || figures[category] > 0,
  );
  const tone = PRICE_LEVEL_TONES[assessment.level];
  const { total, perHour } = calculatePlannedEarnings(quote, getOwner(business).id);

  return (
    <Section title={t("editor.breakdown")}>
      <Card>
        {/* The legend states every value of the bar. */}
        <View aria-hidden style={styles.bar}>
          {categories
            .filter((category) => figures[category] > 0)
            .map((category) => (
              <View
                key={category}
                style={{ flexGrow: figures[category], backgroundColor: categoryColors[category] }}
              />
            ))}
        </View>
        <Columns minColumnWidth={140} gap={spacing.xl} rowGap={6}>
          {categories.map((category) => (
            <WrapRow key={category}>
              {figures[category] < 0 ? (
                <LegendLabel color={brandColors.chartLoss} label={t("category.loss")} />
              ) : (
                <LegendLabel color={categoryColors[category]} label={t(`category.${category}`)} />
              )}
              <AppText
                variant="small"
                weight="semibold"
                color={figures[category] < 0 ? "danger" : "text"}
                isTabular
              >
                {formatMoney(figures[category])}
              </AppText>
            </WrapRow>
          ))}
          {categories.length % 2 === 1 && <View />}
        </Columns>
        {total > 0 && (
          <Notice
            tone={tone}
            icon="user"
            message={
              <Trans
                i18nKey={perHour === null ? "editor.youKeepProfit" : "editor.youKeep"}
                values={{ total: formatMoney(total), perHour: formatMoney(perHour ?? 0) }}
                components={{ b: <AppText variant="small" weight="semibold" color={tone} /> }}
              />
            }
          />
        )}
      </Card>
    </Section>
  );
});

const styles = StyleSheet.create({
  bar: { height: 12, flexDirection: "row", gap: 2, borderRadius: radii.full, overflow: "hidden" },
});
