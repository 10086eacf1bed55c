import type { MinorUnits } from "./money";
import { compareDecimals, type DecimalString } from "../lib/decimal";
import type { ParseDecimalError } from "../lib/parseDecimal";

// Forms and backup files are validated against the same limits, so that saved data always restores.

export const MAX_AMOUNT: MinorUnits = 10 ** 11 - 1;

/** The highest wage plus the highest payroll burden. */
export const MAX_RATE_SNAPSHOT: MinorUnits = 2 * MAX_AMOUNT;

export const MAX_WORKERS_PER_JOB = 30;

/** The precision of hours, distances, percentages and the mileage rate in minor units. */
export const QUANTITY_FRACTION_DIGITS = 2;

export const MAX_QUANTITY = {
  hours: "24",
  distance: "9999",
  feePercent: "30",
  marginPercent: "80",
  burdenPercent: "100",
  jobsPerMonth: "9999",
  mileageRate: String(MAX_AMOUNT),
} satisfies Record<string, DecimalString>;

export type QuantityKind = keyof typeof MAX_QUANTITY;

const TEXT_LIMITS = {
  businessName: { isRequired: false, maxLength: 80 },
  workerName: { isRequired: true, maxLength: 40 },
  nickname: { isRequired: true, maxLength: 40 },
  notes: { isRequired: false, maxLength: 500 },
};

export type TextKind = keyof typeof TEXT_LIMITS;

export type FieldError =
  | { code: Exclude<ParseDecimalError, "tooManyDecimals"> }
  | { code: "required" | "zero" | "clockTime" | "invalidCharacter" | "duplicateNickname" }
  | { code: "tooManyDecimals"; maxFractionDigits: number }
  | { code: "tooLarge"; max: DecimalString }
  | { code: "tooLong"; maxLength: number };

export function isQuantityWithinLimit(value: DecimalString, kind: QuantityKind): boolean {
  return compareDecimals(value, MAX_QUANTITY[kind]) <= 0;
}

export function findTextError(text: string, kind: TextKind): FieldError | null {
  const { isRequired, maxLength } = TEXT_LIMITS[kind];
  if (isRequired && text.trim() === "") return { code: "required" };
  if (exceedsCodePointCount(text, maxLength)) return { code: "tooLong", maxLength };
  // expo-sqlite on iOS truncates text at U+0000.
  if (text.includes("\0")) return { code: "invalidCharacter" };
  return null;
}

function exceedsCodePointCount(text: string, maxCount: number): boolean {
  // A code point is at most two UTF-16 units, so oversized text is rejected without iterating it.
  return text.length > 2 * maxCount || [...text].length > maxCount;
}
