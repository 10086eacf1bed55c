import * as fc from "fast-check";

import cases from "@tests/fixtures/pricing.json";

import {
  calculateBreakEvenPrice,
  calculateCosts,
  calculateFee,
  calculateTargetPrice,
  roundUpPrice,
} from "./pricing";

const CARD_FEE = { feePercent: "3", fixedFee: 30 };

it.each(cases)("prices the case: $name", ({ inputs, feeTerms, targetMarginPercent, expected }) => {
  const { totalCost } = calculateCosts(inputs);
  const targetPrice = calculateTargetPrice(totalCost, feeTerms, targetMarginPercent);

  expect({
    totalCost,
    breakEvenPrice: calculateBreakEvenPrice(totalCost, feeTerms),
    targetPrice,
    feeAtTarget: calculateFee(targetPrice, feeTerms),
  }).toEqual(expected);
});

it("charges no fee on an amount of 0", () => {
  expect(calculateFee(0, CARD_FEE)).toBe(0);
});

it("rounds half a cent of fee up", () => {
  expect(calculateFee(50, CARD_FEE)).toBe(32);
});

it("throws when the fee and the margin total 100%", () => {
  expect(() => calculateTargetPrice(100, { feePercent: "20", fixedFee: 0 }, "80")).toThrow(
    RangeError,
  );
});

it.each([
  [0, 2, 0],
  [1, 2, 100],
  [9901, 2, 10000],
  [10001, 2, 10500],
  [15000, 2, 15000],
  [100001, 2, 105000],
  [1000001, 2, 1050000],
  [11689, 0, 12000],
  [45250, 3, 46000],
])("rounds a price of %d with %d digits up to %d", (price, currencyDigits, expected) => {
  expect(roundUpPrice(price, currencyDigits)).toBe(expected);
});

describe("against BigInt arithmetic", () => {
  const OPTIONS = { seed: 1, numRuns: 1000 };
  const amount = fc.bigInt(0n, 10n ** 9n);
  const hourHundredths = fc.bigInt(0n, 2400n);

  const formatHundredths = (value) => `${value / 100n}.${String(value % 100n).padStart(2, "0")}`;
  const divideHalfUp = (dividend, divisor) => (2n * dividend + divisor) / (2n * divisor);

  it("rounds each labor line half up", () => {
    const property = fc.property(
      fc.array(fc.tuple(amount, hourHundredths)),
      hourHundredths,
      (lines, driveHours) => {
        const { labor } = calculateCosts({
          ...cases[0].inputs,
          laborLines: lines.map(([rate, hours]) => ({
            rateSnapshot: Number(rate),
            hours: formatHundredths(hours),
          })),
          driveHours: formatHundredths(driveHours),
        });

        const expected = lines
          .filter(([, hours]) => hours > 0n)
          .reduce(
            (total, [rate, hours]) => total + divideHalfUp(rate * (hours + driveHours), 100n),
            0n,
          );
        expect(labor).toBe(Number(expected));
      },
    );
    fc.assert(property, OPTIONS);
  });

  it("rounds travel half up", () => {
    const property = fc.property(fc.bigInt(0n, 999900n), amount, (distance, rate) => {
      const { travel } = calculateCosts({
        ...cases[0].inputs,
        distance: formatHundredths(distance),
        mileageRate: formatHundredths(rate),
      });

      expect(travel).toBe(Number(divideHalfUp(distance * rate, 10000n)));
    });
    fc.assert(property, OPTIONS);
  });

  it("rounds the fee half up", () => {
    const property = fc.property(fc.bigInt(1n, 10n ** 11n), fc.bigInt(0n, 3000n), (price, fee) => {
      expect(calculateFee(Number(price), { feePercent: formatHundredths(fee), fixedFee: 30 })).toBe(
        Number(divideHalfUp(price * fee, 10000n) + 30n),
      );
    });
    fc.assert(property, OPTIONS);
  });

  it("rounds the target price up", () => {
    const property = fc.property(
      amount,
      amount,
      fc.bigInt(0n, 3000n),
      fc.bigInt(0n, 8000n),
      (cost, fixedFee, fee, margin) => {
        const costShare = 10000n - fee - margin;
        fc.pre(costShare > 0n);

        const price = calculateTargetPrice(
          Number(cost),
          { feePercent: formatHundredths(fee), fixedFee: Number(fixedFee) },
          formatHundredths(margin),
        );

        expect(price).toBe(Number(((cost + fixedFee) * 10000n + costShare - 1n) / costShare));
      },
    );
    fc.assert(property, OPTIONS);
  });
});
