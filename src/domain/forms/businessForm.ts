import { DEFAULT_CURRENCY, isCurrencyCode } from "../../lib/currencies";
import { createId } from "../../lib/id";
import { getOwner, type Business } from "../business";
import type { DistanceUnit } from "../distance";
import { canCoverCosts } from "../pricing";
import { createFieldReader, type FieldErrors } from "./fieldReader";
import {
  formatAmountField,
  formatMileageRateField,
  formatQuantityField,
  formatRequiredAmountField,
  type FieldFormat,
} from "./fieldText";

const REGIONS_USING_MILES = ["US", "GB", "PR", "GU", "VI", "LR", "MM"];

type BusinessTextField =
  | "businessName"
  | "ownerRate"
  | "supplies"
  | "overhead"
  | "mileageRate"
  | "driveHours"
  | "payrollBurdenPercent"
  | "feePercent"
  | "fixedFee"
  | "targetMarginPercent";

type CrewField = `crewName.${string}` | `crewRate.${string}`;

export type BusinessField = BusinessTextField | CrewField;

export type CrewMemberText = {
  id: string;
  name: string;
  hourlyRate: string;
  archived: boolean;
  isUnsaved?: boolean;
};

export type BusinessForm = Record<BusinessTextField, string> & {
  ownerId: string;
  currency: string;
  distanceUnit: DistanceUnit;
  crew: CrewMemberText[];
};

type BusinessEvaluation = {
  /** Can be saved only when errors is empty and areFeesAndMarginTooHigh is false. */
  business: Business;
  errors: FieldErrors<BusinessField>;
  areFeesAndMarginTooHigh: boolean;
};

type Region = { regionCode: string | null; currencyCode: string | null };

export function isCrewField(field: BusinessField): field is CrewField {
  return field.startsWith("crew");
}

/** A row that was added and never filled in is left out of the saved crew. */
export function isBlankCrewMember({
  name,
  hourlyRate,
  isUnsaved = false,
}: CrewMemberText): boolean {
  return isUnsaved && name === "" && hourlyRate === "";
}

export function createFirstRunForm({ regionCode, currencyCode }: Region): BusinessForm {
  return {
    businessName: "",
    ownerId: createId(),
    ownerRate: "",
    currency: currencyCode && isCurrencyCode(currencyCode) ? currencyCode : DEFAULT_CURRENCY,
    crew: [],
    payrollBurdenPercent: "",
    supplies: "",
    overhead: "",
    distanceUnit: REGIONS_USING_MILES.includes(regionCode ?? "US") ? "mi" : "km",
    mileageRate: "",
    driveHours: "",
    feePercent: "",
    fixedFee: "",
    targetMarginPercent: "20",
  };
}

export function createBusinessForm(business: Business, format: FieldFormat): BusinessForm {
  const { settings, workers } = business;
  const owner = getOwner(business);
  return {
    businessName: settings.businessName,
    ownerId: owner.id,
    ownerRate: formatRequiredAmountField(owner.hourlyRate, format),
    currency: settings.currency,
    crew: workers
      .filter((worker) => !worker.isOwner)
      .map(({ id, name, hourlyRate, archived }) => ({
        id,
        name,
        hourlyRate: formatRequiredAmountField(hourlyRate, format),
        archived,
      })),
    payrollBurdenPercent: formatQuantityField(settings.payrollBurdenPercent, format),
    supplies: formatAmountField(settings.suppliesPerJob, format),
    overhead: formatAmountField(settings.overheadPerJob, format),
    distanceUnit: settings.distanceUnit,
    mileageRate: formatMileageRateField(settings.mileageRate, format),
    driveHours: formatQuantityField(settings.driveHoursPerJob, format),
    feePercent: formatQuantityField(settings.feePercent, format),
    fixedFee: formatAmountField(settings.fixedFee, format),
    targetMarginPercent: formatQuantityField(settings.targetMarginPercent, format),
  };
}

export function evaluateBusinessForm(form: BusinessForm, format: FieldFormat): BusinessEvaluation {
  const { errors, readAmount, readRequiredAmount, readMileageRate, readQuantity, readText } =
    createFieldReader<BusinessField>(format);

  const businessName = readText("businessName", form.businessName, "businessName");
  const owner = {
    id: form.ownerId,
    // Screens show the owner as "You" in the user's language, never by this name.
    name: "Owner",
    hourlyRate: readRequiredAmount("ownerRate", form.ownerRate),
    isOwner: true,
    archived: false,
  };
  const filledCrew = form.crew.filter((member) => !isBlankCrewMember(member));
  const crew = filledCrew.map(({ id, name, hourlyRate, archived }) => ({
    id,
    name: readText(`crewName.${id}`, name, "workerName"),
    hourlyRate: readRequiredAmount(`crewRate.${id}`, hourlyRate),
    isOwner: false,
    archived,
  }));
  const settings = {
    businessName,
    currency: form.currency,
    payrollBurdenPercent: readQuantity(
      "payrollBurdenPercent",
      form.payrollBurdenPercent,
      "burdenPercent",
    ),
    suppliesPerJob: readAmount("supplies", form.supplies),
    overheadPerJob: readAmount("overhead", form.overhead),
    distanceUnit: form.distanceUnit,
    mileageRate: readMileageRate("mileageRate", form.mileageRate),
    driveHoursPerJob: readQuantity("driveHours", form.driveHours, "hours"),
    feePercent: readQuantity("feePercent", form.feePercent, "feePercent"),
    fixedFee: readAmount("fixedFee", form.fixedFee),
    targetMarginPercent: readQuantity(
      "targetMarginPercent",
      form.targetMarginPercent,
      "marginPercent",
    ),
    // The first save is made from the first-run screen, whose footer shows the disclaimer.
    disclaimerSeen: true,
  };
  return {
    business: { settings, workers: [owner, ...crew] },
    errors,
    areFeesAndMarginTooHigh: !canCoverCosts(settings.feePercent, settings.targetMarginPercent),
  };
}
