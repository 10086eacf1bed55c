import { useTranslation } from "react-i18next";

import { SegmentedPicker } from "../SegmentedPicker";

export type PaymentMethodPickerProps = {
  isCash: boolean;
  onChange: (changes: { isCash: boolean }) => void;
};

export function PaymentMethodPicker({ isCash, onChange }: PaymentMethodPickerProps) {
  const { t } = useTranslation();
  return (
    <SegmentedPicker
      label={t("payment.method")}
      options={[
        { value: false, label: t("payment.card") },
        { value: true, label: t("payment.cash") },
      ]}
      value={isCash}
      onChange={(value) => onChange({ isCash: value })}
    />
  );
}
