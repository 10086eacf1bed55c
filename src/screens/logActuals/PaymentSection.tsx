import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import { MoneyField } from "@/components/fields/MoneyField";
import { PaymentMethodPicker } from "@/components/jobForm/PaymentMethodPicker";
import { Section } from "@/components/Section";
import { useFormatters } from "@/context/FormatContext";
import { findOverpayment } from "@/domain/forms/actualsForm";

import type { ActualsSectionProps } from "./sectionProps";
import { usePlanCaption } from "./usePlanCaption";

export function PaymentSection({ form, evaluation, job }: ActualsSectionProps) {
  const { t } = useTranslation();
  const { formatMoney, fieldFormat } = useFormatters();
  const getPlanCaption = usePlanCaption(evaluation.comparison);
  const overpayment = findOverpayment(evaluation, job.quotedPrice, fieldFormat);

  return (
    <Section title={t("payment.title")}>
      <Card>
        <PaymentMethodPicker isCash={form.values.isCash} onChange={form.changeValues} />
        <Columns minColumnWidth={130}>
          <MoneyField
            {...form.bindField("amountReceived")}
            label={t("field.amountReceived")}
            caption={getPlanCaption("revenue")}
          />
          <MoneyField
            {...form.bindInput("paymentFee")}
            label={t("field.paymentFee")}
            value={evaluation.feeText}
            onChangeText={(paymentFee) => form.changeValues({ paymentFee, isCash: false })}
            caption={getPlanCaption("fee")}
          />
        </Columns>
        {overpayment && (
          <Button
            label={t("payment.moveToTip", { amount: formatMoney(overpayment.amount) })}
            icon="gift"
            variant="tinted"
            size="small"
            onPress={() => form.changeValues(overpayment.changes)}
          />
        )}
        <MoneyField
          {...form.bindField("tip")}
          label={t("field.tip")}
          caption={{ text: t("payment.tipHelp") }}
        />
      </Card>
    </Section>
  );
}
