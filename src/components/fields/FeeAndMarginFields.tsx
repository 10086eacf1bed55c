import { useTranslation } from "react-i18next";

import { spacing } from "@/constants/theme";
import type { FieldBinding } from "@/hooks/useFormController";

import { Columns } from "../Columns";
import { MoneyField } from "./MoneyField";
import { NumberField } from "./NumberField";

export type FeeAndMarginBindings = Record<"feePercent" | "fixedFee" | "targetMargin", FieldBinding>;

export function FeeAndMarginFields({
  feePercent,
  fixedFee,
  targetMargin,
  hidesFees,
}: FeeAndMarginBindings & { hidesFees?: boolean }) {
  const { t } = useTranslation();
  return (
    <Columns minColumnWidth={96} gap={spacing.sm}>
      {!hidesFees && <NumberField {...feePercent} label={t("field.feePercent")} unit="%" />}
      {!hidesFees && <MoneyField {...fixedFee} label={t("field.fixedFee")} />}
      <NumberField {...targetMargin} label={t("field.targetMarginPercent")} unit="%" />
    </Columns>
  );
}
