import { Big } from "big.js";

import { isPositive, shiftDecimalPoint, type DecimalString } from "../../lib/decimal";
import type { MinorUnits } from "../money";

/** Determines how the numeric fields of a form are prefilled and parsed. */
export type FieldFormat = { decimalSeparator: string; currencyDigits: number };

// Prefilled text has no grouping, so it parses back to the same value in every locale. Zero is an
// empty field, which the user can type into without deleting first.

export function formatQuantityField(value: DecimalString, format: FieldFormat): string {
  return isPositive(value) ? value.replace(".", format.decimalSeparator) : "";
}

export function formatAmountField(amount: MinorUnits, format: FieldFormat): string {
  return amount === 0 ? "" : formatRequiredAmountField(amount, format);
}

/** Spells out 0, because an empty required field is a missing value. */
export function formatRequiredAmountField(amount: MinorUnits, format: FieldFormat): string {
  const majorUnits = Big(`${amount}e-${format.currencyDigits}`);
  return majorUnits.toFixed(format.currencyDigits).replace(".", format.decimalSeparator);
}

/** Formats mileageRate, which is in minor units, in major units. */
export function formatMileageRateField(mileageRate: DecimalString, format: FieldFormat): string {
  return mileageRate.includes(".")
    ? formatQuantityField(shiftDecimalPoint(mileageRate, -format.currencyDigits), format)
    : formatAmountField(Number(mileageRate), format);
}
