import * as fc from "fast-check";

import { buildLoggedJob } from "@tests/support/builders";

import {
  calculateVariance,
  compareWithPlan,
  FIGURE_CATEGORIES,
  listBelowPlanReasons,
} from "./variance";

function listReasons(actualChanges) {
  return listBelowPlanReasons(
    compareWithPlan(buildLoggedJob(actualChanges, { quotedPrice: 15000 })),
  );
}

it("omits a variance of exactly 1% of the price", () => {
  expect(listReasons({ actualSupplies: 1150 })).toEqual([]);
});

it("lists a variance of just over 1% of the price", () => {
  expect(listReasons({ actualSupplies: 1151 })).toEqual([
    { category: "supplies", lostProfit: 151 },
  ]);
});

it("lists no reason when savings cover the overrun", () => {
  expect(listReasons({ actualSupplies: 2000, hours: ["2"] })).toEqual([]);
});

it("ranks reasons by size, and ties in category order", () => {
  const reasons = listReasons({ amountReceived: 14500, actualSupplies: 1500, actualOther: 900 });

  expect(reasons.map(({ category }) => category)).toEqual(["otherCosts", "supplies", "revenue"]);
});

it("gives plan, actual and variance columns that each add up", () => {
  const quantity = fc.integer({ min: 1, max: 2400 }).map((hundredths) => String(hundredths / 100));
  const actuals = fc.record({
    hours: fc.tuple(quantity),
    actualDistance: quantity,
    actualOther: fc.nat(),
    amountReceived: fc.nat(),
    actualFee: fc.nat(),
    tipAmount: fc.nat(),
  });
  const plan = fc.record({
    planDriveHours: quantity,
    planDistance: quantity,
    mileageRate: quantity,
    feePercent: quantity,
    quotedPrice: fc.nat(),
  });

  const property = fc.property(actuals, plan, (actualChanges, quoteOverrides) => {
    const comparison = compareWithPlan(buildLoggedJob(actualChanges, quoteOverrides));
    const columns = [
      FIGURE_CATEGORIES.map((category) => comparison.plan[category]),
      FIGURE_CATEGORIES.map((category) => comparison.actual[category]),
      FIGURE_CATEGORIES.map((category) => calculateVariance(comparison, category)),
    ];

    for (const [revenue, ...costsAndProfit] of columns) {
      expect(costsAndProfit.reduce((total, amount) => total + amount)).toBe(revenue);
    }
  });
  fc.assert(property, { seed: 1 });
});
