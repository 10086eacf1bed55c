import type { Mileage } from "./distance";
import type { MinorUnits } from "./money";
import type { FeeTerms } from "./pricing";
import type { DecimalString } from "../lib/decimal";

export type Settings = FeeTerms &
  Mileage & {
    businessName: string;
    /** ISO 4217 code. */
    currency: string;
    suppliesPerJob: MinorUnits;
    overheadPerJob: MinorUnits;
    driveHoursPerJob: DecimalString;
    payrollBurdenPercent: DecimalString;
    targetMarginPercent: DecimalString;
    disclaimerSeen: boolean;
  };

export type Worker = {
  id: string;
  name: string;
  /** The wage, before payroll burden. */
  hourlyRate: MinorUnits;
  isOwner: boolean;
  archived: boolean;
};

/** The defaults of a new quote. workers holds exactly one owner. */
export type Business = { settings: Settings; workers: Worker[] };

export function getOwner({ workers }: Business): Worker {
  const owner = workers.find((worker) => worker.isOwner);
  if (!owner) throw new Error(`workers must contain an owner, found none among ${workers.length}`);
  return owner;
}

export function getWorker({ workers }: Business, workerId: string): Worker {
  const worker = workers.find(({ id }) => id === workerId);
  if (!worker) throw new RangeError(`No worker has workerId ${workerId}`);
  return worker;
}

export function countActiveCrew(workers: Worker[]): number {
  return workers.filter((worker) => !worker.isOwner && !worker.archived).length;
}
