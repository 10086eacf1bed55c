import type { ActualLabor, JobPlan } from "./job";
import { getPlanInputs } from "./jobFigures";
import { MAX_AMOUNT, MAX_WORKERS_PER_JOB } from "./limits";
import { calculateCosts, calculateTargetPrice, canCoverCosts } from "./pricing";
import { isPositive } from "../lib/decimal";

export type PlanError = "feesAndMarginTooHigh" | "noHours" | "tooManyWorkers" | "priceTooLarge";

/** Checks the rules that span several fields of plan, each of which must be valid by itself. */
export function findPlanError(plan: JobPlan): PlanError | null {
  if (!canCoverCosts(plan.feePercent, plan.targetMarginPercent)) return "feesAndMarginTooHigh";
  if (plan.laborLines.length > MAX_WORKERS_PER_JOB) return "tooManyWorkers";
  if (!plan.laborLines.some((line) => isPositive(line.planHours))) return "noHours";

  const { totalCost } = calculateCosts(getPlanInputs(plan));
  const targetPrice = calculateTargetPrice(totalCost, plan, plan.targetMarginPercent);
  return targetPrice > MAX_AMOUNT ? "priceTooLarge" : null;
}

export function hasActualHours(laborLines: ActualLabor[]): boolean {
  return laborLines.some((line) => isPositive(line.actualHours));
}
