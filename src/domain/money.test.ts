import {
  calculateAmountPerHour,
  calculateMarginPercent,
  calculateMean,
  calculateMedian,
} from "./money";

it.each([
  [[1, 2], 2],
  [[-1, -2], -2],
  [[-1, 0, 0], 0],
])("rounds the mean of %j half away from zero to %d", (amounts, expected) => {
  expect(calculateMean(amounts)).toBe(expected);
});

it.each([
  [[7], 7],
  [[100, 9, 20], 20],
  [[40, 10, 25, 20], 23],
])("gives %j a median of %d", (amounts, expected) => {
  expect(calculateMedian(amounts)).toBe(expected);
});

it("has no amount per hour for 0 hours", () => {
  expect(calculateAmountPerHour(500, "0")).toBeNull();
});

it.each([
  [346, 14975, "2.3"],
  [-860, 11000, "-7.8"],
  [-4, 14975, "0"],
  [-100, 0, null],
])("gives a profit of %d on %d a margin of %s", (profit, revenue, expected) => {
  expect(calculateMarginPercent(profit, revenue)).toBe(expected);
});
