import { createTestDatabase } from "@tests/support/testDatabase";

import { listClientSummaries } from "./clientQueries";
import { observeStatements } from "../../dev/observeStatements";

// The cost is 115.00 + actualOther, so 55.00 leaves a margin of exactly 15% on 200.00.
const FIVE_POINTS_SHORT = { amountReceived: 20000, actualFee: 0, actualOther: 5500 };

/** Returns the summary of a client whose logged jobs had actualsList, oldest first. */
async function summarizeVisits(...actualsList) {
  const jobs = actualsList.map((actuals, index) => ({ actuals, date: `2027-01-1${index}` }));
  return listClientSummaries(await createTestDatabase({ jobs }))[0];
}

describe("the underpriced flag", () => {
  it.each([
    ["is set at exactly 5 points under the target", [FIVE_POINTS_SHORT, FIVE_POINTS_SHORT], true],
    [
      "is not set just under 5 points",
      [FIVE_POINTS_SHORT, { ...FIVE_POINTS_SHORT, actualOther: 5499 }],
      false,
    ],
    ["needs two logged jobs", [FIVE_POINTS_SHORT], false],
    ["ignores a tip", [FIVE_POINTS_SHORT, { ...FIVE_POINTS_SHORT, tipAmount: 5000 }], true],
    ["counts a job with nothing received", [FIVE_POINTS_SHORT, { amountReceived: 0 }], true],
    ["reads only the latest two jobs", [FIVE_POINTS_SHORT, FIVE_POINTS_SHORT, {}], false],
  ])("%s", async (_name, actualsList, expected) => {
    expect((await summarizeVisits(...actualsList)).isUnderpriced).toBe(expected);
  });

  it.each([
    ["clears it when it is profitable", "6", false],
    ["keeps it when it also misses the target", "9", true],
  ])("after a one-off deep clean at another price %s", async (_name, hours, expected) => {
    const regularVisit = { actuals: FIVE_POINTS_SHORT };
    const deepClean = { date: "2027-01-25", quotedPrice: 30000, actuals: { hours: [hours] } };
    const database = await createTestDatabase({ jobs: [regularVisit, regularVisit, deepClean] });

    expect(listClientSummaries(database)[0].isUnderpriced).toBe(expected);
  });

  it("uses each job's own target margin", async () => {
    const database = await createTestDatabase({
      jobs: [
        { actuals: FIVE_POINTS_SHORT },
        { actuals: FIVE_POINTS_SHORT, targetMarginPercent: "15" },
      ],
    });

    expect(listClientSummaries(database)[0].isUnderpriced).toBe(false);
  });
});

it.each([
  ["2.5", "up"],
  ["3", "flat"],
  ["3.5", "down"],
])("gives a visit of %s hours after one of 3 the trend %s", async (hours, expected) => {
  expect((await summarizeVisits({}, { hours: [hours] })).trend).toBe(expected);
});

it.each([1, 40])("lists %d clients with two queries", async (clientCount) => {
  const jobs = Array.from({ length: clientCount }, (_, index) => ({
    nickname: `Client ${index}`,
    actuals: {},
  }));
  const onStatement = jest.fn();

  listClientSummaries(observeStatements(await createTestDatabase({ jobs }), onStatement));

  expect(onStatement).toHaveBeenCalledTimes(2);
});
