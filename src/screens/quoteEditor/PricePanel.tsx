import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { Divider } from "@/components/Divider";
import { FittedAmount } from "@/components/FittedAmount";
import { GradientCard } from "@/components/GradientCard";
import { WrapRow } from "@/components/WrapRow";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/context/FormatContext";
import type { QuoteEvaluation } from "@/domain/forms/quoteForm";
import type { MinorUnits } from "@/domain/money";

type PricePanelProps = { evaluation: QuoteEvaluation; onSelectPrice: (price: MinorUnits) => void };

export function PricePanel({ evaluation, onSelectPrice }: PricePanelProps) {
  const { t } = useTranslation();
  const { formatOptionalMoney, formatDecimal } = useFormatters();
  const { assessment, subtotals, quote, errors } = evaluation;
  const targetPercent = errors.targetMarginPercent ? "–" : formatDecimal(quote.targetMarginPercent);

  return (
    <GradientCard style={styles.panel}>
      <View>
        <WrapRow>
          <AppText variant="small" color="onPrimaryMuted">
            {t("editor.totalCost")}
          </AppText>
          <AppText variant="small" weight="semibold" color="onPrimary">
            {formatOptionalMoney(assessment?.figures.totalCost)}
          </AppText>
        </WrapRow>
        {subtotals?.nonLabor === 0 && (
          <AppText variant="caption" color="onPrimaryMuted">
            {t("editor.laborOnly")}
          </AppText>
        )}
      </View>
      <Divider color="onPrimaryDivider" />
      <Columns>
        <PriceOption
          title={t("editor.breakEven")}
          price={assessment?.breakEvenPrice}
          buttonLabel={t("editor.useBreakEven")}
          onSelect={onSelectPrice}
        />
        <PriceOption
          title={t("editor.target", { percent: targetPercent })}
          price={assessment?.targetPrice}
          buttonLabel={t("editor.useTarget")}
          onSelect={onSelectPrice}
          isRecommended
        />
      </Columns>
    </GradientCard>
  );
}

type PriceOptionProps = {
  title: string;
  price: MinorUnits | undefined;
  buttonLabel: string;
  onSelect: (price: MinorUnits) => void;
  isRecommended?: boolean;
};

function PriceOption({ title, price, buttonLabel, onSelect, isRecommended }: PriceOptionProps) {
  const { formatOptionalMoney } = useFormatters();
  return (
    <View style={styles.option}>
      <AppText variant="caption" color="onPrimaryMuted" style={styles.title}>
        {title}
      </AppText>
      <FittedAmount variant="figure" color="onPrimary" isHalfWidth>
        {formatOptionalMoney(price)}
      </FittedAmount>
      <Button
        size="small"
        variant={isRecommended ? "primaryOnGradient" : "tintedOnGradient"}
        label={buttonLabel}
        isDisabled={price === undefined}
        onPress={() => price !== undefined && onSelect(price)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, paddingHorizontal: 14, paddingTop: 10, paddingBottom: spacing.md },
  option: { flexGrow: 1 },
  title: { flexGrow: 1 },
  button: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
});
