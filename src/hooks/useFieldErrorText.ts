import { useTranslation } from "react-i18next";

import { useFormatters } from "@/context/FormatContext";
import type { FieldError } from "@/domain/limits";

import { useAnnouncement } from "./useAnnouncement";

/** Returns the message for error, and announces it with the label of its field. */
export function useFieldErrorText(label: string, error: FieldError | undefined): string | null {
  const { t } = useTranslation();
  const { formatDecimal, fieldFormat } = useFormatters();

  function translateError(fieldError: FieldError): string {
    switch (fieldError.code) {
      case "tooManyDecimals":
        return t("fieldError.tooManyDecimals", { count: fieldError.maxFractionDigits });
      case "tooLarge":
        return t("fieldError.tooLarge", { max: formatDecimal(fieldError.max) });
      case "tooLong":
        return t("fieldError.tooLong", { max: fieldError.maxLength });
      default:
        return t(`fieldError.${fieldError.code}`, {
          decimalSeparator: fieldFormat.decimalSeparator,
        });
    }
  }

  const errorText = error ? translateError(error) : null;
  useAnnouncement(errorText && `${label}: ${errorText}`);
  return errorText;
}
