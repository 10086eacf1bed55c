// Metro does not tree-shake, and the version 4 entry points bundle messages in 60 languages.
import { z } from "zod/v3";

import { BACKUP_FORMAT_VERSION, type BackupFile } from "../domain/backup";
import { DISTANCE_UNITS } from "../domain/distance";
import { UNLOGGED_STATUSES } from "../domain/job";
import {
  findTextError,
  isQuantityWithinLimit,
  MAX_AMOUNT,
  MAX_RATE_SNAPSHOT,
  QUANTITY_FRACTION_DIGITS,
  type QuantityKind,
  type TextKind,
} from "../domain/limits";
import { isCurrencyCode } from "../lib/currencies";
import { normalizeDecimal } from "../lib/decimal";

const QUANTITY_PATTERN = new RegExp(`^\\d{1,11}(\\.\\d{1,${QUANTITY_FRACTION_DIGITS}})?$`);

function createQuantitySchema(kind: QuantityKind) {
  const isValid = (value: string) =>
    QUANTITY_PATTERN.test(value) && isQuantityWithinLimit(value, kind);
  return z.string().refine(isValid).transform(normalizeDecimal);
}

function createTextSchema(kind: TextKind) {
  return z.string().refine((text) => findTextError(text, kind) === null);
}

const id = z.string().uuid();
const amount = z.number().int().min(0).max(MAX_AMOUNT);
const hours = createQuantitySchema("hours");
const distance = createQuantitySchema("distance");

// Timestamps are compared as text, so every accepted spelling is rewritten to a single one.
const timestamp = z
  .string()
  .datetime({ offset: true })
  .refine((text) => !Number.isNaN(Date.parse(text)))
  .transform((text) => new Date(text).toISOString());

const pricingTerms = {
  feePercent: createQuantitySchema("feePercent"),
  fixedFee: amount,
  targetMarginPercent: createQuantitySchema("marginPercent"),
  mileageRate: createQuantitySchema("mileageRate"),
  distanceUnit: z.enum(DISTANCE_UNITS),
};

const settings = z.object({
  businessName: createTextSchema("businessName"),
  currency: z.string().refine(isCurrencyCode),
  suppliesPerJob: amount,
  overheadPerJob: amount,
  driveHoursPerJob: hours,
  payrollBurdenPercent: createQuantitySchema("burdenPercent"),
  disclaimerSeen: z.boolean(),
  ...pricingTerms,
});

const worker = z.object({
  id,
  name: createTextSchema("workerName"),
  hourlyRate: amount,
  isOwner: z.boolean(),
  archived: z.boolean(),
});

const client = z.object({ id, nickname: createTextSchema("nickname"), createdAt: timestamp });

const jobFields = {
  id,
  clientId: id,
  date: z.string().date(),
  notes: createTextSchema("notes"),
  privateNotes: createTextSchema("notes"),
  quotedPrice: amount,
  planSupplies: amount,
  planDistance: distance,
  planDriveHours: hours,
  planOverhead: amount,
  planOther: amount,
  sourceJobId: z.nullable(z.string()),
  createdAt: timestamp,
  updatedAt: timestamp,
  ...pricingTerms,
};

const unloggedJob = z.object({
  ...jobFields,
  status: z.enum(UNLOGGED_STATUSES),
  actualSupplies: z.null(),
  actualDistance: z.null(),
  actualDriveHours: z.null(),
  actualOther: z.null(),
  amountReceived: z.null(),
  actualFee: z.null(),
  tipAmount: z.null(),
  loggedAt: z.null(),
});

const loggedJob = z.object({
  ...jobFields,
  status: z.literal("logged"),
  actualSupplies: amount,
  actualDistance: distance,
  actualDriveHours: hours,
  actualOther: amount,
  amountReceived: amount,
  actualFee: amount,
  tipAmount: amount,
  loggedAt: timestamp,
});

const laborLine = z.object({
  id,
  jobId: id,
  workerId: id,
  rateSnapshot: z.number().int().min(0).max(MAX_RATE_SNAPSHOT),
  planHours: hours,
  actualHours: z.nullable(hours),
});

/** Checks each value by itself and strips unknown keys. */
export const backupSchema: z.ZodType<BackupFile> = z.object({
  formatVersion: z.literal(BACKUP_FORMAT_VERSION),
  exportedAt: timestamp,
  settings,
  workers: z.array(worker),
  clients: z.array(client),
  jobs: z.array(z.discriminatedUnion("status", [unloggedJob, loggedJob])),
  jobLabor: z.array(laborLine),
});
