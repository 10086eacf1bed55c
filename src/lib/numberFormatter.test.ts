import { createNumberFormatter } from "./numberFormatter";

const dollars = createNumberFormatter("en-US", "USD");

it.each([
  ["USD", "$1,234.56"],
  ["JPY", "¥123,456"],
  ["KWD", "KWD\u00a0123.456"],
  ["HUF", "HUF\u00a01,234.56"],
])("uses the ISO 4217 digits of %s", (currency, expected) => {
  expect(createNumberFormatter("en-US", currency).formatMoney(123456)).toBe(expected);
});

it("shows no negative zero", () => {
  expect(dollars.formatMoney(-0)).toBe("$0.00");
});

it.each([
  [400, "+$4.00"],
  [-400, "−$4.00"],
])("signs a variance of %d", (amount, expected) => {
  expect(dollars.formatVariance(amount)).toBe(expected);
});

it.each([
  [15000, "$150"],
  [14950, "$149.50"],
])("formats a price of %d as %s", (amount, expected) => {
  expect(dollars.formatPrice(amount)).toBe(expected);
});

it.each([
  [-40, "$0"],
  [3150, "$32"],
  [123456, "$1.2k"],
  [-4560000, "−$46k"],
  [123456789, "$1.2M"],
])("formats a chart value of %d as %s", (amount, expected) => {
  expect(dollars.formatCompactMoney(amount)).toBe(expected);
});

it("puts the compact suffix before a trailing symbol", () => {
  expect(createNumberFormatter("de-DE", "EUR").formatCompactMoney(123456)).toBe("1,2k\u00a0€");
});

it("shows a margin with a zero divisor as a dash", () => {
  expect(dollars.formatMargin(null)).toBe("–");
});
