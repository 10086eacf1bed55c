import { useTranslation } from "react-i18next";

import { useFormatters } from "@/context/FormatContext";
import type { MinorUnits } from "@/domain/money";
import { calculateVariance, type PlanComparison } from "@/domain/variance";

export function useProfitText() {
  const { t } = useTranslation();
  const { formatUnsignedMoney } = useFormatters();

  return {
    /** "$3.46 profit" or "$8.35 loss" */
    describeProfit: (profit: MinorUnits): string =>
      t(profit < 0 ? "profit.lossAmount" : "profit.profitAmount", {
        amount: formatUnsignedMoney(profit),
      }),

    /** "$26.50 below plan", "$2.00 above plan" or "Right on plan" */
    describePlanVariance: (comparison: PlanComparison): string => {
      const variance = calculateVariance(comparison, "profit");
      if (variance === 0) return t("profit.onPlan");
      return t(variance < 0 ? "profit.belowPlan" : "profit.abovePlan", {
        amount: formatUnsignedMoney(variance),
      });
    },
  };
}
