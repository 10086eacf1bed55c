import { useTranslation } from "react-i18next";

import { SelectField } from "@/components/fields/SelectField";
import { ChoiceSheet } from "@/components/sheet/ChoiceSheet";
import { useFormatters } from "@/context/FormatContext";
import { useToastActions } from "@/context/ToastContext";
import { changeCurrency } from "@/domain/forms/businessFormChanges";
import { useHasJobs } from "@/hooks/queries";
import { useConfirm } from "@/hooks/useConfirm";
import { useSheetState } from "@/hooks/useSheetState";
import { CURRENCY_NAMES } from "@/i18n/currencyNames";
import { CURRENCIES, type Currency } from "@/lib/currencies";

import type { BusinessFormController } from "./useBusinessForm";

export function CurrencyField({ form }: { form: BusinessFormController }) {
  const { t, i18n } = useTranslation();
  const { fieldFormat } = useFormatters();
  const { showToast } = useToastActions();
  const confirmAction = useConfirm();
  const hasJobs = useHasJobs();
  const sheet = useSheetState();
  const currentCode = form.values.currency;

  /** Stored amounts are minor units, so other digits would change the value of every saved job. */
  async function confirmCurrencyChange({ code, digits }: Currency): Promise<boolean> {
    if (digits !== fieldFormat.currencyDigits) {
      showToast({ message: t("currency.refused", { code, currentCode }), kind: "error" });
      return false;
    }
    return confirmAction({
      title: t("currency.confirmTitle", { code }),
      message: t("currency.confirmMessage", { code, currentCode }),
      confirmLabel: t("currency.confirm"),
    });
  }

  async function selectCurrency(currency: Currency): Promise<void> {
    if (currency.code === currentCode) return;
    if (hasJobs && !(await confirmCurrencyChange(currency))) return;
    form.changeValues(changeCurrency(form.values, currency.code, fieldFormat));
  }

  const choices = CURRENCIES.map((currency) => ({
    id: currency.code,
    label: currency.code,
    detail: CURRENCY_NAMES[currency.code]?.[i18n.language],
    isSelected: currency.code === currentCode,
    onSelect: () => selectCurrency(currency),
  })).sort((left, right) => Number(right.isSelected) - Number(left.isSelected));

  return (
    <>
      <SelectField label={t("currency.title")} value={currentCode} onPress={sheet.openSheet} />
      <ChoiceSheet
        title={t("currency.title")}
        searchLabel={t("currency.search")}
        choices={choices}
        state={sheet}
      />
    </>
  );
}
