import type { LoggedJob } from "./job";
import {
  calculateActualFigures,
  calculatePlanFigures,
  getActualInputs,
  getPlanInputs,
} from "./jobFigures";
import type { MinorUnits } from "./money";
import { calculatePaidHours, type ProfitBreakdown } from "./pricing";
import { subtractDecimals, type DecimalString } from "../lib/decimal";

/** The rows of the plan and actual table, in display order. */
export const FIGURE_CATEGORIES = [
  "revenue",
  "labor",
  "supplies",
  "travel",
  "otherCosts",
  "overhead",
  "fee",
  "profit",
] as const;

export type FigureCategory = (typeof FIGURE_CATEGORIES)[number];

/** The order breaks ties between reasons of equal size. */
export const REASON_CATEGORIES = [
  "labor",
  "supplies",
  "travel",
  "otherCosts",
  "fee",
  "revenue",
] as const;

export type ReasonCategory = (typeof REASON_CATEGORIES)[number];

export type BelowPlanReason = { category: ReasonCategory; lostProfit: MinorUnits };

export type PlanComparison = { plan: ProfitBreakdown; actual: ProfitBreakdown };

export function compareWithPlan(job: LoggedJob): PlanComparison {
  return { plan: calculatePlanFigures(job), actual: calculateActualFigures(job) };
}

/** Returns actual - plan. */
export function calculateVariance(
  { plan, actual }: PlanComparison,
  category: FigureCategory,
): MinorUnits {
  return actual[category] - plan[category];
}

/** Returns how much the variance of category lowers profit. A gain is negative. */
export function calculateLostProfit(
  { plan, actual }: PlanComparison,
  category: FigureCategory,
): MinorUnits {
  const isIncome = category === "revenue" || category === "profit";
  return isIncome ? plan[category] - actual[category] : actual[category] - plan[category];
}

export function isBelowPlan({ plan, actual }: PlanComparison): boolean {
  return actual.profit < plan.profit;
}

/** Returns the variances that each cost a below-plan job over 1% of its price, largest first. */
export function listBelowPlanReasons(comparison: PlanComparison): BelowPlanReason[] {
  if (!isBelowPlan(comparison)) return [];
  return REASON_CATEGORIES.map((category) => ({
    category,
    lostProfit: calculateLostProfit(comparison, category),
  }))
    .filter(({ lostProfit }) => lostProfit * 100 > comparison.plan.revenue)
    .sort((left, right) => right.lostProfit - left.lostProfit);
}

/** Returns actual minus planned paid hours, summed over all workers. */
export function calculateExtraPaidHours(job: LoggedJob): DecimalString {
  return subtractDecimals(
    calculatePaidHours(getActualInputs(job)),
    calculatePaidHours(getPlanInputs(job)),
  );
}
