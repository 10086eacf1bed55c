import { normalizeDecimal, type DecimalString } from "./decimal";
import type { Result } from "./result";

export type ParseDecimalError =
  "notANumber" | "negative" | "malformedGrouping" | "ambiguous" | "tooManyDecimals";

type ParseOptions = { decimalSeparator: string; maxFractionDigits: number };
type NumberParts = { integerPart: string; fractionPart: string };

// A percent sign, or a currency symbol with an optional country prefix such as CA$ or R$. The cent
// sign is excluded because it changes the value: "50¢" is not 50.
const UNIT_SYMBOL = /%|(?:[A-Z]{2}|[ACRS])?(?!¢)\p{Sc}/u;
// Arabic-Indic, Persian and full-width digits. Each range starts at a multiple of 16.
const NON_LATIN_DIGIT = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;
const THOUSANDS_GROUPING = /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*$/;
const INDIAN_GROUPING = /^[1-9]\d?(,\d{2})+,\d{3}$/;

/** Parses a typed non-negative number. Both "." and "," can be the decimal mark in any locale. */
export function parseDecimal(
  text: string,
  options: ParseOptions,
): Result<DecimalString, ParseDecimalError> {
  const numberText = normalizeCharacters(stripUnitSymbol(text));
  if (/^[-−–]/.test(numberText)) return { ok: false, error: "negative" };
  if (!/\d/.test(numberText) || /[^\d., ]/.test(numberText)) {
    return { ok: false, error: "notANumber" };
  }

  const parts = splitAtDecimalMark(numberText, options);
  if (!parts) return { ok: false, error: "ambiguous" };

  const { integerPart, fractionPart } = parts;
  if (!hasValidGrouping(integerPart) || /\D/.test(fractionPart)) {
    return { ok: false, error: "malformedGrouping" };
  }
  if (fractionPart.length > options.maxFractionDigits) {
    return { ok: false, error: "tooManyDecimals" };
  }
  const integerDigits = integerPart.replace(/\D/g, "");
  return { ok: true, value: normalizeDecimal(`${integerDigits}.${fractionPart}`) };
}

/** Removes unit symbols from both ends. Text with a symbol in the middle is returned unchanged. */
function stripUnitSymbol(text: string): string {
  const [segment = "", ...otherSegments] = text
    .split(UNIT_SYMBOL)
    .filter((part) => part.trim() !== "");
  return otherSegments.length === 0 ? segment.trim() : text;
}

/** Maps digits and marks to ASCII, and every grouping-only character to a space. */
function normalizeCharacters(text: string): string {
  return text
    .replace(NON_LATIN_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u066B\uFF0E]/g, ".")
    .replace(/\uFF0C/g, ",")
    .replace(/[\s'’\u066C]/g, " ");
}

/** Returns null when the only mark can be read both as grouping and as the decimal mark. */
function splitAtDecimalMark(numberText: string, options: ParseOptions): NumberParts | null {
  const wholeNumber = { integerPart: numberText, fractionPart: "" };
  const markIndex = Math.max(numberText.lastIndexOf("."), numberText.lastIndexOf(","));
  if (markIndex === -1) return wholeNumber;

  const mark = numberText.charAt(markIndex);
  const isRepeated = numberText.indexOf(mark) !== markIndex;
  if (isRepeated) return wholeNumber;

  const isLocaleDecimalMark = mark === normalizeCharacters(options.decimalSeparator);
  if (!isLocaleDecimalMark && THOUSANDS_GROUPING.test(numberText)) {
    return options.maxFractionDigits >= 3 ? null : wholeNumber;
  }
  return {
    integerPart: numberText.slice(0, markIndex),
    fractionPart: numberText.slice(markIndex + 1),
  };
}

function hasValidGrouping(integerPart: string): boolean {
  return [/^\d*$/, THOUSANDS_GROUPING, INDIAN_GROUPING].some((pattern) =>
    pattern.test(integerPart),
  );
}
