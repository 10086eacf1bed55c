import { buildBusiness, buildLoggedJob, OWNER } from "@tests/support/builders";

import { suggestPrice } from "./priceSuggestion";

function buildVisit(date, hours, overrides = {}) {
  return buildLoggedJob({ hours: [hours] }, { date, ...overrides });
}

function suggestForJobs(jobs, { business = buildBusiness(), today = "2027-01-26" } = {}) {
  return suggestPrice({ jobs, dates: jobs.map(({ date }) => date) }, business, today);
}

const BIWEEKLY_VISITS = [
  buildVisit("2027-01-21", "4"),
  buildVisit("2027-01-07", "3.75"),
  buildVisit("2026-12-24", "3.25"),
  buildVisit("2026-12-10", "1"),
];

it("rounds up the target price for the mean cost of the latest three visits", () => {
  expect(suggestForJobs(BIWEEKLY_VISITS)).toMatchObject({
    sampleJobCount: 3,
    meanActualCost: 13500,
    meanPlanCost: 11500,
    suggestedPrice: 18000,
  });
});

it("plans the suggested quote at the mean actual hours", () => {
  expect(suggestForJobs(BIWEEKLY_VISITS).quote).toMatchObject({
    quotedPrice: 18000,
    date: "2027-01-26",
    laborLines: [{ planHours: "3.67" }],
  });
});

it("ignores a one-off deep clean at another price", () => {
  const deepClean = buildVisit("2027-01-25", "9", { quotedPrice: 30000 });

  expect(suggestForJobs([deepClean, ...BIWEEKLY_VISITS])).toMatchObject({
    currentPrice: 14975,
    suggestedPrice: 18000,
  });
});

it("recosts the visits at today's rates", () => {
  const business = buildBusiness({ workers: [{ ...OWNER, hourlyRate: 3600 }], mileageRate: "70" });

  expect(suggestForJobs(BIWEEKLY_VISITS, { business }).meanActualCost).toBe(16100);
});

it.each([
  ["overruns", "4", 3000],
  ["newRates", "3", 3600],
  ["lowPrice", "3", 3000],
])("gives the cause %s to %s hours at a rate of %d", (expected, hours, hourlyRate) => {
  const jobs = [buildVisit("2027-01-21", hours, { quotedPrice: 12000 })];
  const business = buildBusiness({ workers: [{ ...OWNER, hourlyRate }] });

  expect(suggestForJobs(jobs, { business }).cause).toBe(expected);
});

it("converts a visit in kilometers before it averages distances", () => {
  const jobs = [
    buildVisit("2027-01-21", "4"),
    buildVisit("2027-01-07", "4", { distanceUnit: "km", planDistance: "32.19" }),
  ];

  expect(suggestForJobs(jobs).quote.planDistance).toBe("20");
});

describe("the yearly gain", () => {
  it("is the increase times 26 for a biweekly client", () => {
    expect(suggestForJobs(BIWEEKLY_VISITS).yearlyGain).toBe(78650);
  });

  it("needs three dates", () => {
    expect(suggestForJobs(BIWEEKLY_VISITS.slice(0, 2)).yearlyGain).toBeNull();
  });

  it("needs a price that two jobs share", () => {
    const jobs = BIWEEKLY_VISITS.map((job, index) => ({ ...job, quotedPrice: 14000 + index }));

    expect(suggestForJobs(jobs)).toMatchObject({ currentPrice: 14000, yearlyGain: null });
  });

  it.each([
    ["is shown 90 days", "2027-04-21", 78650],
    ["is not shown 91 days", "2027-04-22", null],
  ])("%s after the latest visit", (_name, today, expected) => {
    expect(suggestForJobs(BIWEEKLY_VISITS, { today }).yearlyGain).toBe(expected);
  });
});
