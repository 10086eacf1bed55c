import { useTranslation } from "react-i18next";

import type { FormValues } from "@/hooks/useFormValues";

import { SegmentedPicker } from "../SegmentedPicker";

export function PaymentMethodPicker({ form }: { form: FormValues<{ isCash: boolean }> }) {
  const { t } = useTranslation();
  return (
    <SegmentedPicker
      label={t("payment.method")}
      options={[
        { value: false, label: t("payment.card") },
        { value: true, label: t("payment.cash") },
      ]}
      value={form.values.isCash}
      onChange={(isCash) => form.changeValues({ isCash })}
    />
  );
}
