import type { MinorUnits } from "@/domain/money";
import type { PriceLevel } from "@/domain/priceAssessment";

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
