import type { Business } from "./business";
import { convertDistance } from "./distance";
import { findLaborLine, type LoggedJob, type Quote } from "./job";
import { calculateActualFigures, calculatePlanFigures } from "./jobFigures";
import { createRepeatQuote } from "./jobTransitions";
import { QUANTITY_FRACTION_DIGITS } from "./limits";
import { calculateMean, getMiddleValues, sumAmounts, type MinorUnits } from "./money";
import { calculateTargetPrice, roundUpPrice } from "./pricing";
import { applyCurrentRates, getCurrentRate, hasOutdatedRates } from "./rates";
import { countDaysBetween, type CalendarDate } from "../lib/calendar";
import { getCurrencyDigits } from "../lib/currencies";
import {
  divideDecimals,
  divideRoundingHalfUp,
  isPositive,
  sumDecimals,
  type DecimalString,
} from "../lib/decimal";

/** How many logged jobs, and how many distinct logged dates, a VisitHistory holds at most. */
export const VISIT_HISTORY_LENGTH = 6;

const MAX_SAMPLE_JOB_COUNT = 3;
const MIN_DATE_COUNT_FOR_YEARLY_GAIN = 3;
const MAX_INACTIVE_DAYS_FOR_YEARLY_GAIN = 90;

/** A client's latest logged jobs and latest distinct logged dates, both newest first. */
export type VisitHistory = { jobs: LoggedJob[]; dates: CalendarDate[] };

export type PriceSuggestion = {
  currentPrice: MinorUnits;
  suggestedPrice: MinorUnits;
  /** False when currentPrice meets the target, even if suggestedPrice is rounded up above it. */
  needsIncrease: boolean;
  /** Why currentPrice misses the target margin. */
  cause: "newRates" | "overruns" | "lowPrice";
  sampleJobCount: number;
  /** The mean actual cost of the sample jobs, at current rates. */
  meanActualCost: MinorUnits;
  meanPlanCost: MinorUnits;
  yearlyGain: MinorUnits | null;
  /** A quote at suggestedPrice, whose plan is the mean of the sample jobs' actuals. */
  quote: Quote;
};

/** Returns the price that meets the target at what recent visits cost, or null with no visits. */
export function suggestPrice(
  history: VisitHistory,
  business: Business,
  today: CalendarDate,
): PriceSuggestion | null {
  const regularJob = findLatestJobAtSharedPrice(history.jobs);
  const referenceJob = regularJob ?? history.jobs[0];
  if (!referenceJob) return null;

  const currentPrice = referenceJob.quotedPrice;
  const sampleJobs = history.jobs
    .filter((job) => job.quotedPrice === currentPrice)
    .slice(0, MAX_SAMPLE_JOB_COUNT);
  const meanActualCost = calculateMean(
    sampleJobs.map((job) => calculateActualFigures(applyCurrentRates(job, business)).totalCost),
  );
  const meanPlanCost = calculateMean(sampleJobs.map((job) => calculatePlanFigures(job).totalCost));
  const targetPrice = calculateTargetPrice(
    meanActualCost,
    referenceJob,
    referenceJob.targetMarginPercent,
  );
  const suggestedPrice = roundUpPrice(targetPrice, getCurrencyDigits(business.settings.currency));
  const visitsPerYear = regularJob ? estimateVisitsPerYear(history.dates, today) : null;

  return {
    currentPrice,
    suggestedPrice,
    needsIncrease: targetPrice > currentPrice,
    cause: meanActualCost > meanPlanCost ? getOverrunCause(sampleJobs, business) : "lowPrice",
    sampleJobCount: sampleJobs.length,
    meanActualCost,
    meanPlanCost,
    yearlyGain: visitsPerYear ? (suggestedPrice - currentPrice) * visitsPerYear : null,
    quote: {
      ...applyMeanActuals(createRepeatQuote(referenceJob, business, today), sampleJobs, business),
      quotedPrice: suggestedPrice,
    },
  };
}

function getOverrunCause(jobs: LoggedJob[], business: Business): PriceSuggestion["cause"] {
  return jobs.some((job) => hasOutdatedRates(job, business)) ? "newRates" : "overruns";
}

/** A price that two jobs share is the regular price; a one-off deep clean does not set it. */
function findLatestJobAtSharedPrice(jobs: LoggedJob[]): LoggedJob | undefined {
  return jobs.find((job) =>
    jobs.some((otherJob) => otherJob !== job && otherJob.quotedPrice === job.quotedPrice),
  );
}

/** Returns 365 / the median gap between dates, or null when dates are too few or too old. */
function estimateVisitsPerYear(dates: CalendarDate[], today: CalendarDate): number | null {
  const [latestDate] = dates;
  if (!latestDate || dates.length < MIN_DATE_COUNT_FOR_YEARLY_GAIN) return null;
  if (countDaysBetween(latestDate, today) > MAX_INACTIVE_DAYS_FOR_YEARLY_GAIN) return null;

  const gaps = dates.flatMap((date, index) => {
    const earlierDate = dates[index + 1];
    return earlierDate ? [countDaysBetween(earlierDate, date)] : [];
  });
  const middleGaps = getMiddleValues(gaps);
  return divideRoundingHalfUp(365 * middleGaps.length, sumAmounts(middleGaps));
}

function applyMeanActuals(quote: Quote, jobs: LoggedJob[], business: Business): Quote {
  const laborLines = business.workers.map(({ id }) => ({
    workerId: id,
    rateSnapshot: getCurrentRate(business, id),
    planHours: calculateMeanQuantity(
      jobs.map((job) => findLaborLine(job.laborLines, id)?.actualHours ?? "0"),
    ),
  }));
  return {
    ...quote,
    laborLines: laborLines.filter((line) => isPositive(line.planHours)),
    planDriveHours: calculateMeanQuantity(jobs.map((job) => job.actualDriveHours)),
    planDistance: calculateMeanQuantity(
      jobs.map((job) => convertDistance(job.actualDistance, job.distanceUnit, quote.distanceUnit)),
    ),
    planSupplies: calculateMean(jobs.map((job) => job.actualSupplies)),
    planOverhead: calculateMean(jobs.map((job) => job.planOverhead)),
    planOther: calculateMean(jobs.map((job) => job.actualOther)),
  };
}

function calculateMeanQuantity(values: DecimalString[]): DecimalString {
  return divideDecimals(sumDecimals(values), values.length, QUANTITY_FRACTION_DIGITS);
}
