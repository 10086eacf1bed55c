import { buildBusiness, buildQuote, CREW_MEMBER, OWNER } from "@tests/support/builders";

import { applyCurrentRates, getCurrentRate } from "./rates";

const business = buildBusiness({
  payrollBurdenPercent: "12.5",
  workers: [OWNER, { ...CREW_MEMBER, hourlyRate: 1700 }],
});

it("adds the payroll burden to a crew wage, rounded half up", () => {
  expect(getCurrentRate(business, CREW_MEMBER.id)).toBe(1913);
});

it("adds no payroll burden to the owner's pay", () => {
  expect(getCurrentRate(business, OWNER.id)).toBe(3000);
});

it("keeps the unit and mileage rate of a job in another distance unit", () => {
  const quote = buildQuote({ distanceUnit: "km", mileageRate: "31" });

  expect(applyCurrentRates(quote, business)).toMatchObject({
    distanceUnit: "km",
    mileageRate: "31",
  });
});
