import { Big, type BigSource, type RoundingMode } from "big.js";

/** An exact decimal in plain notation with a point, such as "2.5". */
export type DecimalString = string;

// big.js takes the precision and rounding mode of a division from the constructor.
const IntegerBig = Big();
IntegerBig.DP = 0;

function divideToInteger(dividend: BigSource, divisor: BigSource, mode: RoundingMode): number {
  IntegerBig.RM = mode;
  const quotient = IntegerBig(dividend).div(divisor);
  return quotient.eq(0) ? 0 : quotient.toNumber();
}

/** Returns dividend / divisor, rounded half away from zero to an integer. Never returns -0. */
export function divideRoundingHalfUp(dividend: BigSource, divisor: BigSource): number {
  return divideToInteger(dividend, divisor, Big.roundHalfUp);
}

/** Returns dividend / divisor, rounded away from zero to an integer. */
export function divideRoundingUp(dividend: BigSource, divisor: BigSource): number {
  return divideToInteger(dividend, divisor, Big.roundUp);
}

/** Returns left * right, rounded half away from zero to an integer. */
export function multiplyRoundingHalfUp(left: BigSource, right: BigSource): number {
  return Big(left).times(right).round(0, Big.roundHalfUp).toNumber();
}

/** Returns dividend / divisor, rounded half away from zero to fractionDigits decimals. */
export function divideDecimals(
  dividend: BigSource,
  divisor: BigSource,
  fractionDigits: number,
): DecimalString {
  const scaledQuotient = divideRoundingHalfUp(Big(dividend).times(10 ** fractionDigits), divisor);
  return shiftDecimalPoint(scaledQuotient, -fractionDigits);
}

/** Returns value * 10^exponent. */
export function shiftDecimalPoint(value: DecimalString | number, exponent: number): DecimalString {
  return Big(`${value}e${exponent}`).toFixed();
}

/** Removes leading and trailing zeros. */
export function normalizeDecimal(value: string): DecimalString {
  return Big(value).toFixed();
}

export function sumDecimals(values: DecimalString[]): DecimalString {
  return values.reduce((total, value) => total.plus(value), Big(0)).toFixed();
}

export function subtractDecimals(left: DecimalString, right: DecimalString): DecimalString {
  return Big(left).minus(right).toFixed();
}

/** Returns the sign of left - right. */
export function compareDecimals(left: BigSource, right: BigSource): -1 | 0 | 1 {
  return Big(left).cmp(right);
}

export function isPositive(value: DecimalString): boolean {
  return Number(value) > 0;
}
