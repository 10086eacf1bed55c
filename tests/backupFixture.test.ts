import { getBusiness } from "@/db/businessRepository";
import { findClientDetail, listClientSummaries } from "@/db/clientQueries";
import { getMonthInsights } from "@/db/insightQueries";
import { findJobWithClient } from "@/db/jobRepository";
import { calculatePlanFigures } from "@/domain/jobFigures";
import { suggestPrice } from "@/domain/priceSuggestion";
import { compareWithPlan, listBelowPlanReasons } from "@/domain/variance";

import expectedFigures from "./fixtures/backup-format-1.expected.json";
import { createDatabaseFromBackup } from "./support/testDatabase";

const TODAY = "2027-01-09";

it.each(Object.entries(expectedFigures.jobs))(
  "gives job %s its figures and ranked reasons",
  async (jobId, expected) => {
    const { job } = findJobWithClient(await createDatabaseFromBackup(), jobId);

    const comparison = job.status === "logged" ? compareWithPlan(job) : null;
    const reasons = comparison ? listBelowPlanReasons(comparison) : [];

    expect(calculatePlanFigures(job)).toEqual(expected.plan);
    expect(comparison?.actual ?? null).toEqual(expected.actual);
    expect(reasons.map(({ category, lostProfit }) => [category, lostProfit])).toEqual(
      Object.entries(expected.reasons),
    );
  },
);

it.each(Object.entries(expectedFigures.clients))(
  "gives client %s its figures",
  async (nickname, expected) => {
    const database = await createDatabaseFromBackup();

    const summary = listClientSummaries(database).find((client) => client.nickname === nickname);
    const { suggestedPrice = null } = summary.isUnderpriced
      ? suggestPrice(findClientDetail(database, summary.id).history, getBusiness(database), TODAY)
      : {};

    expect({ ...summary, suggestedPrice }).toMatchObject(expected);
  },
);

it.each(Object.entries(expectedFigures.months))(
  "gives month %s its figures",
  async (month, expected) => {
    const { summary } = getMonthInsights(await createDatabaseFromBackup(), month, TODAY);

    expect(summary).toMatchObject(expected);
  },
);
