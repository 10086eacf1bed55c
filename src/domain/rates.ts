import { Big } from "big.js";

import { getWorker, type Business, type Settings } from "./business";
import type { Mileage } from "./distance";
import type { WorkerRate } from "./job";
import type { MinorUnits } from "./money";
import { compareDecimals, divideRoundingHalfUp } from "../lib/decimal";

export type RateSnapshots = Mileage & { laborLines: WorkerRate[] };

/** Returns the hourly cost of workerId. Crew wages carry the payroll burden, rounded half up. */
export function getCurrentRate(business: Business, workerId: string): MinorUnits {
  const { isOwner, hourlyRate } = getWorker(business, workerId);
  if (isOwner) return hourlyRate;
  const costPercent = Big(100).plus(business.settings.payrollBurdenPercent);
  return divideRoundingHalfUp(costPercent.times(hourlyRate), 100);
}

/** Returns the mileage of settings, or that of snapshot when its distanceUnit differs. */
function getCurrentMileage(snapshot: Mileage, settings: Settings): Mileage {
  const { distanceUnit, mileageRate } =
    snapshot.distanceUnit === settings.distanceUnit ? settings : snapshot;
  return { distanceUnit, mileageRate };
}

/** Returns job with its pay and mileage snapshots replaced by the current rates of business. */
export function applyCurrentRates<Snapshots extends RateSnapshots>(
  job: Snapshots,
  business: Business,
): Snapshots {
  return {
    ...job,
    ...getCurrentMileage(job, business.settings),
    laborLines: job.laborLines.map((line) => ({
      ...line,
      rateSnapshot: getCurrentRate(business, line.workerId),
    })),
  };
}

export function hasOutdatedRates(job: RateSnapshots, business: Business): boolean {
  const { mileageRate } = getCurrentMileage(job, business.settings);
  return (
    compareDecimals(job.mileageRate, mileageRate) !== 0 ||
    job.laborLines.some((line) => line.rateSnapshot !== getCurrentRate(business, line.workerId))
  );
}
