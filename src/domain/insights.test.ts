import { buildLaborLine, buildLoggedJob, CREW_MEMBER, OWNER } from "@tests/support/builders";

import { summarizeMonth } from "./insights";

it("has no summary for a month without logged jobs", () => {
  expect(summarizeMonth([], OWNER.id)).toBeNull();
});

it("ranks the top three reasons by job count, then by money lost", () => {
  const jobs = [
    { actualSupplies: 1200 },
    { actualSupplies: 1300 },
    { hours: ["3.25"] },
    { actualOther: 5000 },
    { actualDistance: "24" },
  ].map((changes) => buildLoggedJob(changes));

  expect(summarizeMonth(jobs, OWNER.id).topReasons).toEqual([
    { category: "supplies", jobCount: 2, lostProfit: 500 },
    { category: "otherCosts", jobCount: 1, lostProfit: 5000 },
    { category: "labor", jobCount: 1, lostProfit: 750 },
  ]);
});

it("counts the owner's pay, profit and tips as earnings, and not the crew's pay", () => {
  const laborLines = [buildLaborLine(OWNER, "2"), buildLaborLine(CREW_MEMBER, "2")];

  const { earnings } = summarizeMonth(
    [buildLoggedJob({ tipAmount: 1000 }, { laborLines })],
    OWNER.id,
  );

  expect(earnings).toEqual({ pay: 6000, profit: 2396, tips: 1000, total: 9396, perHour: 4698 });
});
