import { useTranslation } from "react-i18next";

import { PRICE_LEVEL_TONES } from "@/constants/profitTones";
import type { Tone } from "@/constants/theme";
import { useFormatters } from "@/context/FormatContext";
import type { MinorUnits } from "@/domain/money";
import { roundUpPrice } from "@/domain/pricing";
import { useFieldErrorText } from "@/hooks/useFieldErrorText";
import { useJobFieldLabels } from "@/hooks/useJobFieldLabels";
import { useLayout } from "@/hooks/useLayout";
import { useProfitText } from "@/hooks/useProfitText";

import type { EditorSectionProps } from "./editorProps";

type PriceStatus = {
  tone: Tone;
  message: string;
  /** A price that one tap puts into the price field. */
  shortcut?: { label: string; price: MinorUnits };
};

/** Returns what stops the quote from being saved or, if nothing does, what its price earns. */
export function usePriceStatus({ form, evaluation }: EditorSectionProps): PriceStatus {
  const { t } = useTranslation();
  const { formatMargin, formatPrice, fieldFormat } = useFormatters();
  const { getFieldLabel } = useJobFieldLabels();
  const { describeProfit } = useProfitText();
  const { hasTallViewport } = useLayout();
  const { quote, assessment, planError } = evaluation;
  const isPriceMissing = evaluation.errors.price?.code === "required";
  const priceErrorText = useFieldErrorText(
    t("field.price"),
    isPriceMissing ? undefined : form.errors.price,
  );

  if (priceErrorText) return { tone: "danger", message: priceErrorText };
  if (form.invalidField) {
    const field = getFieldLabel(form.invalidField, quote.distanceUnit);
    return { tone: "danger", message: t("common.checkField", { field }) };
  }
  if (planError && planError !== "noHours") {
    return { tone: "danger", message: t(`planError.${planError}`) };
  }
  if (!assessment) return { tone: "neutral", message: t("planError.noHours") };

  if (isPriceMissing) {
    const tone = form.errors.price ? "danger" : "neutral";
    if (hasTallViewport) return { tone, message: t("editor.choosePrice") };
    // The price panel can be scrolled out of view, so the footer repeats the target.
    return {
      tone,
      message: t("editor.targetIs", { price: formatPrice(assessment.targetPrice) }),
      shortcut: { label: t("editor.useIt"), price: assessment.targetPrice },
    };
  }

  const roundPrice = roundUpPrice(quote.quotedPrice, fieldFormat.currencyDigits);
  const roundUpLabel = t("editor.roundUp", { price: formatPrice(roundPrice) });
  return {
    tone: PRICE_LEVEL_TONES[assessment.level],
    message: t(`editor.priceLevel.${assessment.level}`, {
      profit: describeProfit(assessment.figures.profit),
      margin: formatMargin(assessment.marginPercent),
    }),
    shortcut:
      roundPrice > quote.quotedPrice ? { label: roundUpLabel, price: roundPrice } : undefined,
  };
}
