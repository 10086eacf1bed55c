import { Big } from "big.js";

import type { Business } from "../business";
import { MAX_QUANTITY } from "../limits";
import { parseQuantityField } from "./fieldReader";
import { formatQuantityField, type FieldFormat } from "./fieldText";

const HOURS_STEP = "0.25";

export type LaborLineText = { workerId: string; hours: string };

/** The fields that the quote editor and Log actuals share. */
export type LaborFields = { laborLines: LaborLineText[]; driveHours: string };

export type LaborField = `hours.${string}` | "driveHours";

/** Returns text moved to the adjacent quarter hour, or text itself when it is not valid. */
export function stepHoursField(text: string, direction: 1 | -1, format: FieldFormat): string {
  const hours = parseQuantityField(text, "hours", format);
  if (!hours.ok) return text;

  const stepCount = Big(hours.value)
    .div(HOURS_STEP)
    .round(0, direction > 0 ? Big.roundDown : Big.roundUp);
  const nextHours = stepCount.plus(direction).times(HOURS_STEP);
  return nextHours.gt(MAX_QUANTITY.hours) ? text : formatQuantityField(nextHours.toFixed(), format);
}

/** Drops the lines of workers who were deleted from business while form was open. */
export function omitDeletedWorkers<Form extends LaborFields>(
  form: Form,
  { workers }: Business,
): Form {
  const laborLines = form.laborLines.filter((line) =>
    workers.some(({ id }) => id === line.workerId),
  );
  return { ...form, laborLines };
}
