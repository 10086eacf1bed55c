import { getCurrencyDigits } from "../../lib/currencies";
import { shiftDecimalPoint } from "../../lib/decimal";
import { createId } from "../../lib/id";
import { convertMileageRate, type DistanceUnit } from "../distance";
import type { BusinessForm } from "./businessForm";
import { parseAmountField, parseMileageRateField } from "./fieldReader";
import { formatMileageRateField, type FieldFormat } from "./fieldText";

export function addCrewMember(form: BusinessForm): BusinessForm {
  const newMember = { id: createId(), name: "", hourlyRate: "", archived: false, isUnsaved: true };
  return { ...form, crew: [...form.crew, newMember] };
}

/** Returns the text of the form's mileageRate per distanceUnit. Invalid text is left as typed. */
export function convertMileageRateField(
  form: BusinessForm,
  distanceUnit: DistanceUnit,
  format: FieldFormat,
): string {
  const rate = parseMileageRateField(form.mileageRate, format);
  if (!rate.ok) return form.mileageRate;
  const convertedRate = convertMileageRate(rate.value, form.distanceUnit, distanceUnit);
  return formatMileageRateField(convertedRate, format);
}

/** Keeps every amount's value. Trailing zeros go, because "30.00" is not valid in JPY. */
export function changeCurrency(
  form: BusinessForm,
  currency: string,
  format: FieldFormat,
): BusinessForm {
  if (getCurrencyDigits(currency) === format.currencyDigits) return { ...form, currency };

  function removeTrailingZeros(text: string): string {
    const amount = parseAmountField(text, format);
    if (!amount.ok || text.trim() === "") return text;
    return shiftDecimalPoint(amount.value, -format.currencyDigits).replace(
      ".",
      format.decimalSeparator,
    );
  }

  return {
    ...form,
    currency,
    ownerRate: removeTrailingZeros(form.ownerRate),
    supplies: removeTrailingZeros(form.supplies),
    overhead: removeTrailingZeros(form.overhead),
    fixedFee: removeTrailingZeros(form.fixedFee),
    crew: form.crew.map((member) => ({
      ...member,
      hourlyRate: removeTrailingZeros(member.hourlyRate),
    })),
  };
}
