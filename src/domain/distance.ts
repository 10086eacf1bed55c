import { Big } from "big.js";

import { QUANTITY_FRACTION_DIGITS } from "./limits";
import { divideDecimals, type DecimalString } from "../lib/decimal";

export const DISTANCE_UNITS = ["mi", "km"] as const;

export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

export type Mileage = {
  distanceUnit: DistanceUnit;
  /** Minor units per distanceUnit. */
  mileageRate: DecimalString;
};

const KILOMETERS_PER_UNIT: Record<DistanceUnit, DecimalString> = { mi: "1.609344", km: "1" };

/** Returns distance in targetUnit, rounded half up to the precision of a quantity. */
export function convertDistance(
  distance: DecimalString,
  sourceUnit: DistanceUnit,
  targetUnit: DistanceUnit,
): DecimalString {
  const kilometers = Big(distance).times(KILOMETERS_PER_UNIT[sourceUnit]);
  return divideDecimals(kilometers, KILOMETERS_PER_UNIT[targetUnit], QUANTITY_FRACTION_DIGITS);
}

/** Returns mileageRate per targetUnit. A rate per unit converts inversely to a distance. */
export function convertMileageRate(
  mileageRate: DecimalString,
  sourceUnit: DistanceUnit,
  targetUnit: DistanceUnit,
): DecimalString {
  return convertDistance(mileageRate, targetUnit, sourceUnit);
}
