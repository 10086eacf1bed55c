import { useFormatters } from "@/context/FormatContext";
import { formatRequiredAmountField } from "@/domain/forms/fieldText";

import { AppText } from "../AppText";
import { NumberField } from "./NumberField";
import type { TextFieldProps } from "./TextField";

export function MoneyField(props: TextFieldProps) {
  const { currencySymbol, fieldFormat } = useFormatters();
  return (
    <NumberField
      leading={
        <AppText
          aria-hidden
          variant={currencySymbol.length > 1 ? "caption" : "body"}
          weight="medium"
          color="textSecondary"
        >
          {currencySymbol}
        </AppText>
      }
      placeholder={formatRequiredAmountField(0, fieldFormat)}
      {...props}
    />
  );
}
