import type { CalendarDate } from "../../lib/calendar";
import { getOwner, type Business, type Settings } from "../business";
import type { Mileage } from "../distance";
import { findLaborLine, type Job, type Quote, type UnloggedStatus } from "../job";
import { getPlanInputs } from "../jobFigures";
import { findPlanError, type PlanError } from "../jobValidation";
import type { MinorUnits } from "../money";
import { assessPrice, type PriceAssessment } from "../priceAssessment";
import { calculateCosts, hasFee, NO_FEE } from "../pricing";
import { applyCurrentRates, getCurrentRate, type RateSnapshots } from "../rates";
import { createFieldReader, listErrorFields, type FieldErrors } from "./fieldReader";
import {
  formatAmountField,
  formatQuantityField,
  formatRequiredAmountField,
  type FieldFormat,
} from "./fieldText";
import type { LaborField, LaborFields } from "./laborFields";

type QuoteTextField =
  | "nickname"
  | "supplies"
  | "distance"
  | "overhead"
  | "otherCosts"
  | "feePercent"
  | "fixedFee"
  | "targetMarginPercent"
  | "notes"
  | "privateNotes"
  | "price";

export type QuoteField = QuoteTextField | LaborField;

export type QuoteForm = Record<QuoteTextField, string> &
  LaborFields & {
    date: CalendarDate;
    status: UnloggedStatus;
    /** Overrides feePercent and fixedFee with 0 and keeps their text for switching back. */
    isCash: boolean;
    /** The unit in which distance was typed, and the rate for that unit. */
    mileage: Mileage;
    sourceJobId: string | null;
  };

export type QuoteEvaluation = {
  /** Can be saved only when errors is empty and planError is null. */
  quote: Quote;
  nickname: string;
  errors: FieldErrors<QuoteField>;
  planError: PlanError | null;
  /** null while any field that determines the break-even and target prices has an error. */
  subtotals: { labor: MinorUnits; travel: MinorUnits; nonLabor: MinorUnits } | null;
  /** null while subtotals is null or there is a planError. */
  assessment: PriceAssessment | null;
};

const NON_COST_FIELDS: QuoteField[] = ["nickname", "notes", "privateNotes", "price"];

export function createBlankQuoteForm(
  business: Business,
  today: CalendarDate,
  format: FieldFormat,
): QuoteForm {
  const { settings } = business;
  return {
    nickname: "",
    date: today,
    status: "quote",
    laborLines: [{ workerId: getOwner(business).id, hours: "" }],
    driveHours: formatQuantityField(settings.driveHoursPerJob, format),
    supplies: formatAmountField(settings.suppliesPerJob, format),
    distance: "",
    mileage: { distanceUnit: settings.distanceUnit, mileageRate: settings.mileageRate },
    overhead: formatAmountField(settings.overheadPerJob, format),
    otherCosts: "",
    isCash: false,
    feePercent: formatQuantityField(settings.feePercent, format),
    fixedFee: formatAmountField(settings.fixedFee, format),
    targetMarginPercent: formatQuantityField(settings.targetMarginPercent, format),
    notes: "",
    privateNotes: "",
    price: "",
    sourceJobId: null,
  };
}

export function createQuoteForm(
  quote: Quote | Job,
  nickname: string,
  settings: Settings,
  format: FieldFormat,
): QuoteForm {
  const cardFeeTerms = hasFee(quote) ? quote : settings;
  return {
    nickname,
    date: quote.date,
    status: quote.status === "quote" ? "quote" : "planned",
    laborLines: quote.laborLines.map(({ workerId, planHours }) => ({
      workerId,
      hours: formatQuantityField(planHours, format),
    })),
    driveHours: formatQuantityField(quote.planDriveHours, format),
    supplies: formatAmountField(quote.planSupplies, format),
    distance: formatQuantityField(quote.planDistance, format),
    mileage: { distanceUnit: quote.distanceUnit, mileageRate: quote.mileageRate },
    overhead: formatAmountField(quote.planOverhead, format),
    otherCosts: formatAmountField(quote.planOther, format),
    isCash: !hasFee(quote),
    feePercent: formatQuantityField(cardFeeTerms.feePercent, format),
    fixedFee: formatAmountField(cardFeeTerms.fixedFee, format),
    targetMarginPercent: formatQuantityField(quote.targetMarginPercent, format),
    notes: quote.notes,
    privateNotes: quote.privateNotes,
    price: formatRequiredAmountField(quote.quotedPrice, format),
    sourceJobId: quote.sourceJobId,
  };
}

/**
 * Parses and prices form. snapshots holds the rates of the saved job that is being edited; null
 * selects the current rates of business.
 */
export function evaluateQuoteForm(
  form: QuoteForm,
  business: Business,
  snapshots: RateSnapshots | null,
  format: FieldFormat,
): QuoteEvaluation {
  const { errors, readAmount, readRequiredAmount, readQuantity, readText } =
    createFieldReader<QuoteField>(format);

  const nickname = readText("nickname", form.nickname, "nickname");
  const parsedQuote: Quote = {
    date: form.date,
    status: form.status,
    sourceJobId: form.sourceJobId,
    laborLines: form.laborLines.map(({ workerId, hours }) => ({
      workerId,
      rateSnapshot:
        findLaborLine(snapshots?.laborLines ?? [], workerId)?.rateSnapshot ??
        getCurrentRate(business, workerId),
      planHours: readQuantity(`hours.${workerId}`, hours, "hours"),
    })),
    planDriveHours: readQuantity("driveHours", form.driveHours, "hours"),
    planSupplies: readAmount("supplies", form.supplies),
    planDistance: readQuantity("distance", form.distance, "distance"),
    ...form.mileage,
    planOverhead: readAmount("overhead", form.overhead),
    planOther: readAmount("otherCosts", form.otherCosts),
    ...(form.isCash
      ? NO_FEE
      : {
          feePercent: readQuantity("feePercent", form.feePercent, "feePercent"),
          fixedFee: readAmount("fixedFee", form.fixedFee),
        }),
    targetMarginPercent: readQuantity(
      "targetMarginPercent",
      form.targetMarginPercent,
      "marginPercent",
    ),
    notes: readText("notes", form.notes, "notes"),
    privateNotes: readText("privateNotes", form.privateNotes, "notes"),
    quotedPrice: readRequiredAmount("price", form.price),
  };
  const quote = snapshots ? parsedQuote : applyCurrentRates(parsedQuote, business);

  const areCostsValid = listErrorFields(errors).every((field) => NON_COST_FIELDS.includes(field));
  if (!areCostsValid) {
    return { quote, nickname, errors, planError: null, subtotals: null, assessment: null };
  }

  const { labor, travel, totalCost } = calculateCosts(getPlanInputs(quote));
  const subtotals = { labor, travel, nonLabor: totalCost - labor };
  const planError = findPlanError(quote);
  const assessment = planError ? null : assessPrice(quote);
  return { quote, nickname, errors, planError, subtotals, assessment };
}
