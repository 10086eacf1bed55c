import type { LoggedJob } from "./job";
import { calculateWorkerPay, getActualInputs } from "./jobFigures";
import {
  calculateAmountPerHour,
  calculateMean,
  calculateMedian,
  sumAmounts,
  type MinorUnits,
} from "./money";
import {
  compareWithPlan,
  isBelowPlan,
  listBelowPlanReasons,
  REASON_CATEGORIES,
  type BelowPlanReason,
} from "./variance";
import { sumDecimals } from "../lib/decimal";

const TOP_REASON_COUNT = 3;

export type MonthTotals = {
  received: MinorUnits;
  /** Actual costs plus payment fees. */
  costs: MinorUnits;
  profit: MinorUnits;
  averageProfit: MinorUnits;
  medianProfit: MinorUnits;
};

type ReasonTotal = BelowPlanReason & { jobCount: number };

export type OwnerEarnings = {
  pay: MinorUnits;
  profit: MinorUnits;
  tips: MinorUnits;
  total: MinorUnits;
  perHour: MinorUnits | null;
};

export type MonthSummary = MonthTotals & {
  loggedJobCount: number;
  belowPlanJobCount: number;
  topReasons: ReasonTotal[];
  earnings: OwnerEarnings;
};

/** Returns null when jobs is empty, because an empty month has no average or median. */
export function summarizeMonth(jobs: LoggedJob[], ownerId: string): MonthSummary | null {
  if (jobs.length === 0) return null;

  const comparisons = jobs.map(compareWithPlan);
  const profits = comparisons.map(({ actual }) => actual.profit);
  const profit = sumAmounts(profits);
  return {
    received: sumAmounts(comparisons.map(({ actual }) => actual.revenue)),
    costs: sumAmounts(comparisons.map(({ actual }) => actual.totalCost + actual.fee)),
    profit,
    averageProfit: calculateMean(profits),
    medianProfit: calculateMedian(profits),
    loggedJobCount: jobs.length,
    belowPlanJobCount: comparisons.filter(isBelowPlan).length,
    topReasons: rankReasons(comparisons.flatMap(listBelowPlanReasons)).slice(0, TOP_REASON_COUNT),
    earnings: calculateOwnerEarnings(jobs, ownerId, profit),
  };
}

/** Totals reasons by category, ordered by jobCount and then by lostProfit. */
function rankReasons(reasons: BelowPlanReason[]): ReasonTotal[] {
  return REASON_CATEGORIES.map((category) => {
    const losses = reasons
      .filter((reason) => reason.category === category)
      .map((reason) => reason.lostProfit);
    return { category, jobCount: losses.length, lostProfit: sumAmounts(losses) };
  })
    .filter(({ jobCount }) => jobCount > 0)
    .sort((left, right) => right.jobCount - left.jobCount || right.lostProfit - left.lostProfit);
}

function calculateOwnerEarnings(
  jobs: LoggedJob[],
  ownerId: string,
  profit: MinorUnits,
): OwnerEarnings {
  const payPerJob = jobs.map((job) => calculateWorkerPay(getActualInputs(job), ownerId));
  const pay = sumAmounts(payPerJob.map((jobPay) => jobPay.pay));
  const paidHours = sumDecimals(payPerJob.map((jobPay) => jobPay.paidHours));
  const tips = sumAmounts(jobs.map((job) => job.tipAmount));
  const total = pay + profit + tips;
  return { pay, profit, tips, total, perHour: calculateAmountPerHour(total, paidHours) };
}
