import {
  divideDecimals,
  divideRoundingHalfUp,
  isPositive,
  shiftDecimalPoint,
  type DecimalString,
} from "../lib/decimal";

/** An integer amount of money in the currency's smallest unit, such as cents. */
export type MinorUnits = number;

export function sumAmounts(amounts: MinorUnits[]): MinorUnits {
  return amounts.reduce((total, amount) => total + amount, 0);
}

/** Returns the mean, rounded half away from zero. amounts must not be empty. */
export function calculateMean(amounts: MinorUnits[]): MinorUnits {
  return divideRoundingHalfUp(sumAmounts(amounts), amounts.length);
}

/** Returns the middle value in sorted order, or the middle two of an even count. */
export function getMiddleValues(values: number[]): number[] {
  const sortedValues = [...values].sort((left, right) => left - right);
  return sortedValues.slice(Math.floor((values.length - 1) / 2), Math.floor(values.length / 2) + 1);
}

/** Returns the median, rounded half away from zero. amounts must not be empty. */
export function calculateMedian(amounts: MinorUnits[]): MinorUnits {
  return calculateMean(getMiddleValues(amounts));
}

/** Returns amount / hours, rounded half away from zero, or null when hours is 0. */
export function calculateAmountPerHour(
  amount: MinorUnits,
  hours: DecimalString,
): MinorUnits | null {
  return isPositive(hours) ? divideRoundingHalfUp(amount, hours) : null;
}

/** Returns profit as a percentage of revenue with one decimal, or null when revenue is 0. */
export function calculateMarginPercent(
  profit: MinorUnits,
  revenue: MinorUnits,
): DecimalString | null {
  return revenue === 0 ? null : divideDecimals(shiftDecimalPoint(profit, 2), revenue, 1);
}
