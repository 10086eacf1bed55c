import { useTranslation } from "react-i18next";

import type { FieldCaption } from "@/components/fields/FieldFrame";
import { useFormatters } from "@/context/FormatContext";
import { calculateLostProfit, type FigureCategory, type PlanComparison } from "@/domain/variance";

/** Returns a function that gives the planned value as a caption, where the actual one differs. */
export function usePlanCaption(comparison: PlanComparison) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  return function getPlanCaption(
    category: FigureCategory,
    planText = formatMoney(comparison.plan[category]),
  ): FieldCaption | undefined {
    const lostProfit = calculateLostProfit(comparison, category);
    if (lostProfit === 0) return undefined;
    return {
      text: t("actuals.plan", { plan: planText }),
      color: lostProfit > 0 ? "warning" : "success",
    };
  };
}
