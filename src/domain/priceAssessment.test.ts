import { buildLaborLine, buildQuote, CREW_MEMBER, OWNER } from "@tests/support/builders";

import { assessPrice, calculatePlannedEarnings } from "./priceAssessment";

it.each([
  [11886, "belowBreakEven"],
  [11887, "belowTarget"],
  [14974, "belowTarget"],
  [14975, "atTarget"],
])("rates a price of %d as %s", (quotedPrice, expected) => {
  expect(assessPrice(buildQuote({ quotedPrice })).level).toBe(expected);
});

it("counts drive time in the owner's paid hours", () => {
  expect(calculatePlannedEarnings(buildQuote({ planDriveHours: "1" }), OWNER.id)).toEqual({
    total: 11996,
    perHour: 2999,
  });
});

it("has no hourly figure when the owner is not on the job", () => {
  const quote = buildQuote({ laborLines: [buildLaborLine(CREW_MEMBER, "3")] });

  expect(calculatePlannedEarnings(quote, OWNER.id)).toEqual({ total: 6596, perHour: null });
});
