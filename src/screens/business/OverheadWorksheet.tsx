import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Columns } from "@/components/Columns";
import { Divider } from "@/components/Divider";
import { MoneyField } from "@/components/fields/MoneyField";
import { NumberField } from "@/components/fields/NumberField";
import { StatusLine } from "@/components/StatusLine";
import { useFormatters } from "@/context/FormatContext";
import { formatAmountField } from "@/domain/forms/fieldText";
import { evaluateOverheadWorksheet } from "@/domain/forms/overheadWorksheet";
import { useFormController } from "@/hooks/useFormController";
import { useFormValues } from "@/hooks/useFormValues";

/** Calls onResult as the user types, so that saving the form never drops a finished worksheet. */
export function OverheadWorksheet({ onResult }: { onResult: (overheadText: string) => void }) {
  const { t } = useTranslation();
  const { fieldFormat, formatMoney } = useFormatters();
  const { values, changeValues } = useFormValues(() => ({ monthlyBills: "", jobsPerMonth: "" }));
  const { overheadPerJob, errors } = evaluateOverheadWorksheet(values, fieldFormat);

  function applyChanges(changes: Partial<typeof values>): void {
    changeValues(changes);
    const newOverhead = evaluateOverheadWorksheet(
      { ...values, ...changes },
      fieldFormat,
    ).overheadPerJob;
    if (newOverhead !== null) onResult(formatAmountField(newOverhead, fieldFormat));
  }

  const form = useFormController({ values, changeValues: applyChanges }, errors);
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
      {overheadPerJob !== null && (
        <StatusLine
          tone="accent"
          message={t("overhead.result", { amount: formatMoney(overheadPerJob) })}
        />
      )}
    </>
  );
}
