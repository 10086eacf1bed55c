import { data as isoCurrencies } from "currency-codes";

export type Currency = { code: string; digits: number };

export const DEFAULT_CURRENCY = "USD";

// ISO 4217 also lists funds, metals and test codes, in which no job is paid.
const NON_TENDER_CODE = /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

export const CURRENCIES: Currency[] = isoCurrencies.filter(
  ({ code }) => !NON_TENDER_CODE.test(code),
);

const DIGITS_BY_CODE = new Map(CURRENCIES.map(({ code, digits }) => [code, digits]));

export function isCurrencyCode(code: string): boolean {
  return DIGITS_BY_CODE.has(code);
}

/** Returns the minor-unit digits from ISO 4217. Those of Intl differ between iOS and Android. */
export function getCurrencyDigits(code: string): number {
  const digits = DIGITS_BY_CODE.get(code);
  if (digits === undefined) {
    throw new RangeError(`code must be an ISO 4217 currency, received ${code}`);
  }
  return digits;
}
