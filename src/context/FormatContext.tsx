import { useMemo, type PropsWithChildren } from "react";

import type { FieldFormat } from "@/domain/forms/fieldText";
import { getCurrencyDigits } from "@/lib/currencies";
import { createDateFormatter, type DateFormatter } from "@/lib/dateFormatter";
import { createNumberFormatter, type NumberFormatter } from "@/lib/numberFormatter";

import { createRequiredContext } from "./createRequiredContext";
import { useDeviceLocale } from "./LocaleContext";

type Formatters = NumberFormatter & DateFormatter & { fieldFormat: FieldFormat };

const [FormatContext, useFormatters] = createRequiredContext<Formatters>("FormatContext");

export { useFormatters };

export function FormatProvider({ currency, children }: PropsWithChildren<{ currency: string }>) {
  const { numberLocale, dateLocale, decimalSeparator } = useDeviceLocale();
  const formatters = useMemo(
    () => ({
      ...createNumberFormatter(numberLocale, currency),
      ...createDateFormatter(dateLocale),
      fieldFormat: { decimalSeparator, currencyDigits: getCurrencyDigits(currency) },
    }),
    [numberLocale, dateLocale, decimalSeparator, currency],
  );
  return <FormatContext value={formatters}>{children}</FormatContext>;
}
