import { buildBusiness, buildJob, buildLoggedJob, US_FORMAT } from "@tests/support/builders";

import { createActualsForm, evaluateActualsForm } from "./actualsForm";

const CASH_TERMS = { feePercent: "0", fixedFee: 0 };

function getFeeAfterChanges(job, changes) {
  const form = { ...createActualsForm(job, buildBusiness().settings, US_FORMAT), ...changes };
  return evaluateActualsForm(form, job, buildBusiness(), US_FORMAT).actuals.actualFee;
}

it("lets a saved fee that equals the computed one follow the amount", () => {
  expect(getFeeAfterChanges(buildLoggedJob(), { amountReceived: "200" })).toBe(630);
});

it("keeps a saved fee that differs from the computed one", () => {
  expect(getFeeAfterChanges(buildLoggedJob({ actualFee: 250 }), { amountReceived: "200" })).toBe(
    250,
  );
});

it("keeps a card job that was paid in cash free of fees", () => {
  expect(getFeeAfterChanges(buildLoggedJob({ actualFee: 0 }), { amountReceived: "200" })).toBe(0);
});

it("charges the fee when an unpaid card job is paid later", () => {
  expect(
    getFeeAfterChanges(buildLoggedJob({ amountReceived: 0, actualFee: 0 }), {
      amountReceived: "200",
    }),
  ).toBe(630);
});

it("lets the default fee of a cash job that was paid by card follow the amount", () => {
  const job = buildLoggedJob({ actualFee: 479 }, CASH_TERMS);

  expect(getFeeAfterChanges(job, { amountReceived: "200" })).toBe(630);
});

it("uses the default fee terms when a cash job is paid by card", () => {
  expect(getFeeAfterChanges(buildJob(CASH_TERMS), { isCash: false })).toBe(479);
});
