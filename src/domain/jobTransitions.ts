import type { Business } from "./business";
import {
  findLaborLine,
  type Actuals,
  type Job,
  type LoggedJob,
  type PlannedLabor,
  type Quote,
  type UnloggedJob,
  type UnloggedStatus,
} from "./job";
import { calculateFee } from "./pricing";
import { applyCurrentRates } from "./rates";
import type { CalendarDate } from "../lib/calendar";
import { isPositive } from "../lib/decimal";
import { createId } from "../lib/id";

const NO_ACTUALS = {
  actualSupplies: null,
  actualDistance: null,
  actualDriveHours: null,
  actualOther: null,
  amountReceived: null,
  actualFee: null,
  tipAmount: null,
  loggedAt: null,
};

export function createJob(quote: Quote, clientId: string, now: Date): UnloggedJob {
  return {
    ...quote,
    ...NO_ACTUALS,
    id: createId(),
    clientId,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    laborLines: quote.laborLines.map((line) => ({ ...line, id: createId(), actualHours: null })),
  };
}

function findSavedLine(job: Job, workerId: string) {
  return findLaborLine<PlannedLabor & { id: string }>(job.laborLines, workerId);
}

/** Replaces the plan of job. A logged job stays logged, and an added worker gets 0 actual hours. */
export function applyQuote(job: Job, quote: Quote): Job {
  const laborLines = quote.laborLines.map((line) => ({
    ...line,
    id: findSavedLine(job, line.workerId)?.id ?? createId(),
  }));
  if (job.status !== "logged") {
    return {
      ...job,
      ...quote,
      laborLines: laborLines.map((line) => ({ ...line, actualHours: null })),
    };
  }
  return {
    ...job,
    ...quote,
    status: "logged",
    laborLines: laborLines.map((line) => ({
      ...line,
      actualHours: findLaborLine(job.laborLines, line.workerId)?.actualHours ?? "0",
    })),
  };
}

/** Logs job. actuals must list every planned worker; any other worker gets 0 planned hours. */
export function applyActuals(job: Job, actuals: Actuals, now: Date): LoggedJob {
  return {
    ...job,
    ...actuals,
    status: "logged",
    loggedAt: job.loggedAt ?? now.toISOString(),
    laborLines: actuals.laborLines.map((line) => {
      const savedLine = findSavedLine(job, line.workerId);
      return { ...line, id: savedLine?.id ?? createId(), planHours: savedLine?.planHours ?? "0" };
    }),
  };
}

/** Sets status. A logged job loses its actuals and the workers who only had actual hours. */
export function applyUnloggedStatus(job: Job, status: UnloggedStatus): UnloggedJob {
  if (job.status !== "logged") return { ...job, status };
  return {
    ...job,
    ...NO_ACTUALS,
    status,
    laborLines: job.laborLines
      .filter((line) => isPositive(line.planHours) || !isPositive(line.actualHours))
      .map((line) => ({ ...line, actualHours: null })),
  };
}

/** Returns the actuals of a visit that went exactly as job planned it. */
export function getPlannedActuals(job: Job): Actuals {
  return {
    date: job.date,
    laborLines: job.laborLines.map(({ workerId, rateSnapshot, planHours }) => ({
      workerId,
      rateSnapshot,
      actualHours: planHours,
    })),
    actualSupplies: job.planSupplies,
    actualDistance: job.planDistance,
    actualDriveHours: job.planDriveHours,
    actualOther: job.planOther,
    amountReceived: job.quotedPrice,
    actualFee: calculateFee(job.quotedPrice, job),
    tipAmount: 0,
  };
}

/** Returns the plan and notes of job as a quote dated today, at the current rates of business. */
export function createRepeatQuote(job: Job, business: Business, today: CalendarDate): Quote {
  const quote: Quote = {
    status: "quote",
    date: today,
    notes: job.notes,
    privateNotes: job.privateNotes,
    sourceJobId: job.id,
    quotedPrice: job.quotedPrice,
    laborLines: job.laborLines
      .map(({ workerId, rateSnapshot, planHours }) => ({ workerId, rateSnapshot, planHours }))
      .filter((line) => isPositive(line.planHours)),
    planSupplies: job.planSupplies,
    planDistance: job.planDistance,
    planDriveHours: job.planDriveHours,
    planOverhead: job.planOverhead,
    planOther: job.planOther,
    feePercent: job.feePercent,
    fixedFee: job.fixedFee,
    targetMarginPercent: job.targetMarginPercent,
    distanceUnit: job.distanceUnit,
    mileageRate: job.mileageRate,
  };
  return applyCurrentRates(quote, business);
}
