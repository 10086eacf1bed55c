import { useTranslation } from "react-i18next";

import { spacing } from "@/constants/theme";
import type { FieldBinding } from "@/hooks/useFormController";

import { Columns } from "../Columns";
import { MoneyField } from "./MoneyField";
import { NumberField } from "./NumberField";

type FeeAndMarginFieldsProps = {
  bindField: (field: "feePercent" | "fixedFee" | "targetMarginPercent") => FieldBinding;
  hidesFees?: boolean;
};

export function FeeAndMarginFields({ bindField, hidesFees }: FeeAndMarginFieldsProps) {
  const { t } = useTranslation();
  return (
    <Columns minColumnWidth={96} gap={spacing.sm}>
      {!hidesFees && (
        <NumberField {...bindField("feePercent")} label={t("field.feePercent")} unit="%" />
      )}
      {!hidesFees && <MoneyField {...bindField("fixedFee")} label={t("field.fixedFee")} />}
      <NumberField
        {...bindField("targetMarginPercent")}
        label={t("field.targetMarginPercent")}
        unit="%"
      />
    </Columns>
  );
}
