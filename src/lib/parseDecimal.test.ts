import * as fc from "fast-check";

import cases from "@tests/fixtures/typed-numbers.json";

import { parseDecimal } from "./parseDecimal";

const US_OPTIONS = { decimalSeparator: ".", maxFractionDigits: 2 };

it.each(cases.filter(({ expected }) => expected !== null))(
  "reads $text as $expected with separator $decimalSeparator",
  ({ text, expected, ...options }) => {
    expect(parseDecimal(text, options)).toEqual({ ok: true, value: expected });
  },
);

it.each(cases.filter(({ expected }) => expected === null))(
  "rejects $text with at most $maxFractionDigits decimals",
  ({ text, ...options }) => {
    expect(parseDecimal(text, options).ok).toBe(false);
  },
);

it.each([
  ["1\u00a0200,50", "1200.5"],
  ["1\u202f200,50 €", "1200.5"],
  ["1’200.50", "1200.5"],
  ["1,234,567.89", "1234567.89"],
  ["1.234.567", "1234567"],
  ["1,23,456", "123456"],
  ["CA$45", "45"],
  ["R$ 45,50", "45.5"],
  ["١٢٫٥", "12.5"],
  ["１２．５", "12.5"],
  ["007", "7"],
])("reads %s as %s", (text, expected) => {
  expect(parseDecimal(text, US_OPTIONS)).toEqual({ ok: true, value: expected });
});

it.each([
  ["2 30", "malformedGrouping"],
  ["1..5", "malformedGrouping"],
  ["1,20.5", "malformedGrouping"],
  ["0,725", "tooManyDecimals"],
  ["−3", "negative"],
  ["-$3", "negative"],
  ["$-3", "negative"],
  ["50¢", "notANumber"],
  ["5K$", "notANumber"],
  ["12$50", "notANumber"],
  ["3²", "notANumber"],
  ["$", "notANumber"],
  [".", "notANumber"],
])("rejects %s as %s", (text, error) => {
  expect(parseDecimal(text, US_OPTIONS)).toEqual({ ok: false, error });
});

it("reports a thousand in a 3-decimal field as ambiguous", () => {
  expect(parseDecimal("1,234", { decimalSeparator: ".", maxFractionDigits: 3 })).toEqual({
    ok: false,
    error: "ambiguous",
  });
});

it.each([
  ["en-US", "."],
  ["de-DE", ","],
  ["fr-FR", ","],
  ["de-CH", "."],
  ["en-IN", "."],
])("reads any amount as %s formats it", (locale, decimalSeparator) => {
  const format = new Intl.NumberFormat(locale);
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 10 ** 11 }), (cents) => {
      const result = parseDecimal(format.format(cents / 100), {
        decimalSeparator,
        maxFractionDigits: 2,
      });
      expect(result.value).toBe(String(cents / 100));
    }),
    { seed: 1 },
  );
});
