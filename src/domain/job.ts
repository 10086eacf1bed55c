import type { Mileage } from "./distance";
import type { MinorUnits } from "./money";
import type { FeeTerms } from "./pricing";
import type { CalendarDate, CalendarMonth, Timestamp } from "../lib/calendar";
import type { DecimalString } from "../lib/decimal";

export const UNLOGGED_STATUSES = ["quote", "planned"] as const;
export const JOB_STATUSES = [...UNLOGGED_STATUSES, "logged"] as const;

export const NOTE_FIELDS = ["notes", "privateNotes"] as const;

export type UnloggedStatus = (typeof UNLOGGED_STATUSES)[number];
export type JobStatus = (typeof JOB_STATUSES)[number];

export type WorkerRate = { workerId: string; rateSnapshot: MinorUnits };
export type PlannedLabor = WorkerRate & { planHours: DecimalString };
export type ActualLabor = WorkerRate & { actualHours: DecimalString };

type PlanFields = FeeTerms &
  Mileage & {
    quotedPrice: MinorUnits;
    planSupplies: MinorUnits;
    planDistance: DecimalString;
    planDriveHours: DecimalString;
    planOverhead: MinorUnits;
    planOther: MinorUnits;
    targetMarginPercent: DecimalString;
  };

type ActualFields = {
  actualSupplies: MinorUnits;
  actualDistance: DecimalString;
  actualDriveHours: DecimalString;
  actualOther: MinorUnits;
  amountReceived: MinorUnits;
  actualFee: MinorUnits;
  /** The owner's tip. It is never part of revenue or profit. */
  tipAmount: MinorUnits;
};

type DescriptionFields = {
  date: CalendarDate;
  /** Shown to the client. */
  notes: string;
  /** Never part of a quote PDF or a message. */
  privateNotes: string;
  sourceJobId: string | null;
};

type RecordFields = { id: string; clientId: string; createdAt: Timestamp; updatedAt: Timestamp };

export type JobPlan = PlanFields & { laborLines: PlannedLabor[] };

/** The output of the quote editor. */
export type Quote = JobPlan & DescriptionFields & { status: UnloggedStatus };

/** The output of the Log actuals form. */
export type Actuals = ActualFields & { date: CalendarDate; laborLines: ActualLabor[] };

type SavedFields = RecordFields & DescriptionFields & PlanFields;

export type UnloggedJob = SavedFields &
  Record<keyof ActualFields, null> & {
    status: UnloggedStatus;
    loggedAt: null;
    laborLines: (PlannedLabor & { id: string; actualHours: null })[];
  };

export type LoggedJob = SavedFields &
  ActualFields & {
    status: "logged";
    loggedAt: Timestamp;
    laborLines: (PlannedLabor & ActualLabor & { id: string })[];
  };

export type Job = UnloggedJob | LoggedJob;

/** The paid hours of all workers together, and how many workers have any. */
export type LaborSummary = { paidHours: DecimalString; workerCount: number };

/** One row of a job list. Its labor is the actual one for a logged job, otherwise the planned. */
export type JobSummary = Pick<Job, "id" | "date" | "createdAt" | "status" | "quotedPrice"> &
  LaborSummary & {
    nickname: string;
    actualProfit: MinorUnits | null;
    isBelowPlan: boolean;
  };

export type JobFilters = {
  searchText: string;
  status: JobStatus | null;
  clientId: string | null;
  month: CalendarMonth | null;
  /** Excludes jobs dated after this date. */
  maxDate: CalendarDate | null;
  isBelowPlanOnly: boolean;
};

export const NO_JOB_FILTERS: JobFilters = {
  searchText: "",
  status: null,
  clientId: null,
  month: null,
  maxDate: null,
  isBelowPlanOnly: false,
};

export function findLaborLine<Line extends { workerId: string }>(
  laborLines: Line[],
  workerId: string,
): Line | undefined {
  return laborLines.find((line) => line.workerId === workerId);
}

export function getLaborLine<Line extends { workerId: string }>(
  laborLines: Line[],
  workerId: string,
): Line {
  const line = findLaborLine(laborLines, workerId);
  if (!line) throw new RangeError(`laborLines has no line for workerId ${workerId}`);
  return line;
}
