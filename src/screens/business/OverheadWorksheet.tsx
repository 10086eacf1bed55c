import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { Divider } from "@/components/Divider";
import { MoneyField } from "@/components/fields/MoneyField";
import { NumberField } from "@/components/fields/NumberField";
import { useFormatters } from "@/context/FormatContext";
import { formatAmountField } from "@/domain/forms/fieldText";
import { evaluateOverheadWorksheet } from "@/domain/forms/overheadWorksheet";
import { useFormController } from "@/hooks/useFormController";
import { useFormValues } from "@/hooks/useFormValues";

export function OverheadWorksheet({ onApply }: { onApply: (overheadText: string) => void }) {
  const { t } = useTranslation();
  const { fieldFormat, formatMoney } = useFormatters();
  const formValues = useFormValues(() => ({ monthlyBills: "", jobsPerMonth: "" }));
  const { overheadPerJob, errors } = evaluateOverheadWorksheet(formValues.values, fieldFormat);
  const form = useFormController(formValues, errors);

  return (
    <>
      <Divider />
      <AppText variant="caption" color="textSecondary">
        {t("overhead.help")}
      </AppText>
      <Columns>
        <MoneyField
          {...form.bindField("monthlyBills")}
          label={t("overhead.monthlyBills")}
          autoFocus
        />
        <NumberField {...form.bindField("jobsPerMonth")} label={t("overhead.jobsPerMonth")} />
      </Columns>
      <Button
        variant="tinted"
        size="small"
        label={
          overheadPerJob === null
            ? t("overhead.incomplete")
            : t("overhead.apply", { amount: formatMoney(overheadPerJob) })
        }
        isDisabled={overheadPerJob === null}
        onPress={() => onApply(formatAmountField(overheadPerJob ?? 0, fieldFormat))}
      />
    </>
  );
}
