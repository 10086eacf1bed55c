import type { CalendarDate } from "../../lib/calendar";
import type { Business, Settings } from "../business";
import { findLaborLine, type Actuals, type Job, type WorkerRate } from "../job";
import { calculateActualFigures, calculatePlanFigures } from "../jobFigures";
import { getPlannedActuals } from "../jobTransitions";
import type { MinorUnits } from "../money";
import { calculateFee, hasFee, type FeeTerms } from "../pricing";
import { getCurrentRate } from "../rates";
import type { PlanComparison } from "../variance";
import { createFieldReader, type FieldErrors } from "./fieldReader";
import {
  formatAmountField,
  formatQuantityField,
  formatRequiredAmountField,
  type FieldFormat,
} from "./fieldText";
import type { LaborField, LaborFields } from "./laborFields";

type ActualsTextField = "supplies" | "distance" | "otherCosts" | "amountReceived" | "tip";

export type ActualsField = ActualsTextField | LaborField | "paymentFee";

export type ActualsForm = Record<ActualsTextField, string> &
  LaborFields & {
    date: CalendarDate;
    /** Overrides the fee with 0 and keeps paymentFee for switching back. */
    isCash: boolean;
    /** null while the fee follows amountReceived. */
    paymentFee: string | null;
  };

export type ActualsEvaluation = {
  /** Can be saved only when errors is empty and a worker has hours. */
  actuals: Actuals;
  comparison: PlanComparison;
  /** The text of the fee field: as typed, or computed from amountReceived. */
  feeText: string;
  errors: FieldErrors<ActualsField>;
};

/** A job that was planned as cash and then paid by card takes the default fee terms. */
function getCardFeeTerms(job: Job, settings: Settings): FeeTerms {
  return hasFee(job) ? job : settings;
}

/** Prefills the form from the actuals of a logged job, otherwise from its plan. */
export function createActualsForm(job: Job, settings: Settings, format: FieldFormat): ActualsForm {
  const actuals: Actuals = job.status === "logged" ? job : getPlannedActuals(job);
  const { actualFee, amountReceived } = actuals;
  const isComputedFee = actualFee === calculateFee(amountReceived, getCardFeeTerms(job, settings));
  const isCash = actualFee === 0 && (!hasFee(job) || !isComputedFee);
  return {
    date: actuals.date,
    laborLines: actuals.laborLines.map(({ workerId, actualHours }) => ({
      workerId,
      hours: formatQuantityField(actualHours, format),
    })),
    driveHours: formatQuantityField(actuals.actualDriveHours, format),
    supplies: formatAmountField(actuals.actualSupplies, format),
    distance: formatQuantityField(actuals.actualDistance, format),
    otherCosts: formatAmountField(actuals.actualOther, format),
    isCash,
    amountReceived: formatRequiredAmountField(amountReceived, format),
    paymentFee: isComputedFee || isCash ? null : formatAmountField(actualFee, format),
    tip: formatAmountField(actuals.tipAmount, format),
  };
}

export function evaluateActualsForm(
  form: ActualsForm,
  job: Job,
  business: Business,
  format: FieldFormat,
): ActualsEvaluation {
  const { errors, readAmount, readRequiredAmount, readQuantity } =
    createFieldReader<ActualsField>(format);

  function getFeeText(amountReceived: MinorUnits): string {
    if (form.isCash) return "";

    const cardFeeTerms = getCardFeeTerms(job, business.settings);
    return form.paymentFee ?? formatAmountField(calculateFee(amountReceived, cardFeeTerms), format);
  }

  const actualsWithoutFee = {
    date: form.date,
    laborLines: form.laborLines.map(({ workerId, hours }) => ({
      workerId,
      rateSnapshot:
        findLaborLine<WorkerRate>(job.laborLines, workerId)?.rateSnapshot ??
        getCurrentRate(business, workerId),
      actualHours: readQuantity(`hours.${workerId}`, hours, "hours"),
    })),
    actualDriveHours: readQuantity("driveHours", form.driveHours, "hours"),
    actualSupplies: readAmount("supplies", form.supplies),
    actualDistance: readQuantity("distance", form.distance, "distance"),
    actualOther: readAmount("otherCosts", form.otherCosts),
    amountReceived: readRequiredAmount("amountReceived", form.amountReceived),
    tipAmount: readAmount("tip", form.tip),
  };
  const feeText = getFeeText(actualsWithoutFee.amountReceived);
  const actualFee = readAmount("paymentFee", feeText);
  const actuals = { ...actualsWithoutFee, actualFee };
  const comparison = {
    plan: calculatePlanFigures(job),
    actual: calculateActualFigures({ ...job, ...actuals }),
  };
  return { actuals, comparison, feeText, errors };
}

/** Returns the amount received above quotedPrice, with the changes that move it to the tip. */
export function findOverpayment(
  { actuals, errors }: ActualsEvaluation,
  quotedPrice: MinorUnits,
  format: FieldFormat,
): { amount: MinorUnits; changes: Partial<ActualsForm> } | null {
  const amount = actuals.amountReceived - quotedPrice;
  if (amount <= 0 || errors.tip) return null;
  return {
    amount,
    changes: {
      amountReceived: formatRequiredAmountField(quotedPrice, format),
      tip: formatAmountField(actuals.tipAmount + amount, format),
    },
  };
}
