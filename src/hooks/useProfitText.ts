import { useTranslation } from "react-i18next";

import { useFormatters } from "@/context/FormatContext";
import type { MinorUnits } from "@/domain/money";
import type { PriceLevel } from "@/domain/priceAssessment";
import { calculateVariance, type PlanComparison } from "@/domain/variance";

type ProfitTone = "success" | "warning" | "danger";

export const PRICE_LEVEL_TONES: Record<PriceLevel, ProfitTone> = {
  atTarget: "success",
  belowTarget: "warning",
  belowBreakEven: "danger",
};

export function getProfitTone(profit: MinorUnits, isBelowPlan: boolean): ProfitTone {
  if (profit < 0) return "danger";
  return isBelowPlan ? "warning" : "success";
}

export function useProfitText() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  return {
    /** "$3.46 profit" or "$8.35 loss" */
    describeProfit: (profit: MinorUnits): string =>
      t(profit < 0 ? "profit.lossAmount" : "profit.profitAmount", {
        amount: formatMoney(Math.abs(profit)),
      }),

    /** "$26.50 below plan", "$2.00 above plan" or "Right on plan" */
    describePlanVariance: (comparison: PlanComparison): string => {
      const variance = calculateVariance(comparison, "profit");
      if (variance === 0) return t("profit.onPlan");
      return t(variance < 0 ? "profit.belowPlan" : "profit.abovePlan", {
        amount: formatMoney(Math.abs(variance)),
      });
    },
  };
}
