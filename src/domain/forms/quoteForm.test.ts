import * as fc from "fast-check";

import { buildBusiness, buildQuote, US_FORMAT } from "@tests/support/builders";

import { createQuoteForm, evaluateQuoteForm } from "./quoteForm";

const business = buildBusiness();

function evaluateChanges(changes) {
  const form = {
    ...createQuoteForm(buildQuote(), "Maple St", business.settings, US_FORMAT),
    ...changes,
  };
  return evaluateQuoteForm(form, business, null, US_FORMAT);
}

it("parses a prefilled form back to the same quote, for any separator and currency", () => {
  const quantity = fc.nat(2400).map((hundredths) => String(hundredths / 100));
  const quotes = fc
    .record({
      quotedPrice: fc.nat(),
      planSupplies: fc.nat(999_999),
      planDistance: quantity,
      planDriveHours: quantity,
      feePercent: quantity,
      fixedFee: fc.nat(2000),
    })
    .map(buildQuote);
  const formats = fc.record({
    decimalSeparator: fc.constantFrom(".", ",", "٫"),
    currencyDigits: fc.constantFrom(0, 2, 3),
  });

  const property = fc.property(quotes, formats, (quote, format) => {
    const form = createQuoteForm(quote, "Maple St", business.settings, format);

    expect(evaluateQuoteForm(form, business, quote, format).quote).toEqual(quote);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

it.each([
  ["price", "1000000000", { code: "tooLarge", max: "999999999.99" }],
  ["distance", "9999.01", { code: "tooLarge", max: "9999" }],
  ["feePercent", "30.01", { code: "tooLarge", max: "30" }],
  ["targetMarginPercent", "80.01", { code: "tooLarge", max: "80" }],
  ["nickname", "x".repeat(41), { code: "tooLong", maxLength: 40 }],
  ["notes", "x".repeat(501), { code: "tooLong", maxLength: 500 }],
  ["privateNotes", "a\0b", { code: "invalidCharacter" }],
])("rejects a value outside the limits of %s", (field, text, expected) => {
  expect(evaluateChanges({ [field]: text }).errors).toEqual({ [field]: expected });
});

it("counts an emoji as one character", () => {
  expect(evaluateChanges({ nickname: "🏠".repeat(40) }).errors).toEqual({});
});

it("rejects costs whose target price exceeds the largest amount", () => {
  expect(evaluateChanges({ supplies: "999999999" }).planError).toBe("priceTooLarge");
});
