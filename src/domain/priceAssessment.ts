import type { JobPlan } from "./job";
import { calculatePlanFigures, calculateWorkerPay, getPlanInputs } from "./jobFigures";
import { calculateAmountPerHour, calculateMarginPercent, type MinorUnits } from "./money";
import { calculateBreakEvenPrice, calculateTargetPrice, type ProfitBreakdown } from "./pricing";
import type { DecimalString } from "../lib/decimal";

export type PriceLevel = "belowBreakEven" | "belowTarget" | "atTarget";

export type PriceAssessment = {
  figures: ProfitBreakdown;
  breakEvenPrice: MinorUnits;
  targetPrice: MinorUnits;
  marginPercent: DecimalString | null;
  level: PriceLevel;
};

/** Compares the quotedPrice of plan with the prices that its costs require. */
export function assessPrice(plan: JobPlan): PriceAssessment {
  const figures = calculatePlanFigures(plan);
  const breakEvenPrice = calculateBreakEvenPrice(figures.totalCost, plan);
  const targetPrice = calculateTargetPrice(figures.totalCost, plan, plan.targetMarginPercent);
  return {
    figures,
    breakEvenPrice,
    targetPrice,
    marginPercent: calculateMarginPercent(figures.profit, figures.revenue),
    level: getPriceLevel(plan.quotedPrice, breakEvenPrice, targetPrice),
  };
}

function getPriceLevel(
  price: MinorUnits,
  breakEvenPrice: MinorUnits,
  targetPrice: MinorUnits,
): PriceLevel {
  if (price < breakEvenPrice) return "belowBreakEven";
  return price < targetPrice ? "belowTarget" : "atTarget";
}

/** Returns the owner's planned pay plus profit, in total and per paid hour of the owner. */
export function calculatePlannedEarnings(
  plan: JobPlan,
  ownerId: string,
): { total: MinorUnits; perHour: MinorUnits | null } {
  const { pay, paidHours } = calculateWorkerPay(getPlanInputs(plan), ownerId);
  const total = pay + calculatePlanFigures(plan).profit;
  return { total, perHour: calculateAmountPerHour(total, paidHours) };
}
