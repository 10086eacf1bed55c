import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import {
  FeeAndMarginFields,
  type FeeAndMarginBindings,
} from "@/components/fields/FeeAndMarginFields";
import {
  PaymentMethodPicker,
  type PaymentMethodPickerProps,
} from "@/components/jobForm/PaymentMethodPicker";
import { memoByValue } from "@/components/memoByValue";
import { Section } from "@/components/Section";

export const FeesSection = memoByValue(function FeesSection({
  isCash,
  onChange,
  ...bindings
}: PaymentMethodPickerProps & FeeAndMarginBindings) {
  const { t } = useTranslation();
  return (
    <Section title={t("editor.feesAndMargin")}>
      <Card>
        <PaymentMethodPicker isCash={isCash} onChange={onChange} />
        <FeeAndMarginFields {...bindings} hidesFees={isCash} />
      </Card>
    </Section>
  );
});
