import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { FittedAmount } from "@/components/FittedAmount";
import { StatusLine } from "@/components/StatusLine";
import { WrapRow } from "@/components/WrapRow";
import { getProfitTone } from "@/constants/profitTones";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/context/FormatContext";
import { hasActualHours } from "@/domain/jobValidation";
import { isBelowPlan, type PlanComparison } from "@/domain/variance";
import { useJobFieldLabels } from "@/hooks/useJobFieldLabels";
import { useProfitText } from "@/hooks/useProfitText";

import type { ActualsSectionProps } from "./sectionProps";

export function ActualsFooter({
  form,
  evaluation,
  job,
  onSave,
}: ActualsSectionProps & { onSave: () => void }) {
  const { t } = useTranslation();
  const { getFieldLabel } = useJobFieldLabels();

  function describeError(): string | null {
    if (form.invalidField) {
      return t("common.checkField", { field: getFieldLabel(form.invalidField, job.distanceUnit) });
    }
    return hasActualHours(evaluation.actuals.laborLines) ? null : t("actuals.noHours");
  }

  const errorText = describeError();

  function renderResult() {
    if (errorText !== null) {
      return (
        <StatusLine
          tone="danger"
          message={errorText}
          refersToField={form.invalidField !== undefined}
        />
      );
    }
    if (!form.isFieldValid("amountReceived")) {
      return <StatusLine tone="neutral" message={t("actuals.noAmount")} />;
    }
    return <LiveProfit comparison={evaluation.comparison} />;
  }

  return (
    <View style={styles.row}>
      <View style={styles.result}>{renderResult()}</View>
      <Button
        label={t("common.save")}
        isDisabled={errorText !== null}
        onPress={onSave}
        style={styles.saveButton}
      />
    </View>
  );
}

function LiveProfit({ comparison }: { comparison: PlanComparison }) {
  const { t } = useTranslation();
  const { formatUnsignedMoney } = useFormatters();
  const { describePlanVariance } = useProfitText();
  const { profit } = comparison.actual;
  return (
    <>
      <WrapRow layout="baseline">
        <FittedAmount variant="figure" color={profit < 0 ? "danger" : "text"} isHalfWidth>
          {formatUnsignedMoney(profit)}
        </FittedAmount>
        <AppText variant="small" color="textSecondary">
          {t(profit < 0 ? "profit.loss" : "profit.profit")}
        </AppText>
      </WrapRow>
      <AppText
        variant="small"
        weight="semibold"
        color={getProfitTone(profit, isBelowPlan(comparison))}
      >
        {describePlanVariance(comparison)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  result: { flex: 1 },
  saveButton: { minWidth: 108 },
});
