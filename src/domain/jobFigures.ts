import type { Actuals, JobPlan, LaborSummary, WorkerRate } from "./job";
import type { MinorUnits } from "./money";
import {
  calculateCosts,
  calculateFee,
  calculateLabor,
  calculatePaidHours,
  calculateProfit,
  type CostInputs,
  type ProfitBreakdown,
} from "./pricing";
import { isPositive, type DecimalString } from "../lib/decimal";

type JobCostInputs = Omit<CostInputs, "laborLines"> & {
  laborLines: (WorkerRate & { hours: DecimalString })[];
};

/** Actuals with the two values of the plan that their cost needs. A logged job is one. */
type CostedActuals = Actuals & Pick<JobPlan, "mileageRate" | "planOverhead">;

export function getPlanInputs(plan: JobPlan): JobCostInputs {
  return {
    laborLines: plan.laborLines.map(({ workerId, rateSnapshot, planHours }) => ({
      workerId,
      rateSnapshot,
      hours: planHours,
    })),
    driveHours: plan.planDriveHours,
    distance: plan.planDistance,
    mileageRate: plan.mileageRate,
    supplies: plan.planSupplies,
    overhead: plan.planOverhead,
    otherCosts: plan.planOther,
  };
}

export function getActualInputs(job: CostedActuals): JobCostInputs {
  return {
    laborLines: job.laborLines.map(({ workerId, rateSnapshot, actualHours }) => ({
      workerId,
      rateSnapshot,
      hours: actualHours,
    })),
    driveHours: job.actualDriveHours,
    distance: job.actualDistance,
    mileageRate: job.mileageRate,
    supplies: job.actualSupplies,
    // Overhead is an allocation of monthly bills, so it has no actual value of its own.
    overhead: job.planOverhead,
    otherCosts: job.actualOther,
  };
}

export function calculatePlanFigures(plan: JobPlan): ProfitBreakdown {
  const fee = calculateFee(plan.quotedPrice, plan);
  return calculateProfit(calculateCosts(getPlanInputs(plan)), plan.quotedPrice, fee);
}

export function calculateActualFigures(job: CostedActuals): ProfitBreakdown {
  return calculateProfit(calculateCosts(getActualInputs(job)), job.amountReceived, job.actualFee);
}

export function summarizeLabor(inputs: JobCostInputs): LaborSummary {
  return {
    paidHours: calculatePaidHours(inputs),
    workerCount: inputs.laborLines.filter(({ hours }) => isPositive(hours)).length,
  };
}

/** Returns the pay and the paid hours of workerId, both 0 when that worker is not in inputs. */
export function calculateWorkerPay(
  inputs: JobCostInputs,
  workerId: string,
): { pay: MinorUnits; paidHours: DecimalString } {
  const workerInputs = {
    laborLines: inputs.laborLines.filter((line) => line.workerId === workerId),
    driveHours: inputs.driveHours,
  };
  return { pay: calculateLabor(workerInputs), paidHours: calculatePaidHours(workerInputs) };
}
