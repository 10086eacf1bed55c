import { NO_JOB_FILTERS } from "@/domain/job";
import { createTestDatabase } from "@tests/support/testDatabase";

import { getJobPage } from "./jobListQueries";

it("pages through jobs with equal dates without gaps or repeats", async () => {
  const database = await createTestDatabase({ jobs: Array(45).fill({}) });

  const firstPage = getJobPage(database, NO_JOB_FILTERS, null);
  const secondPage = getJobPage(database, NO_JOB_FILTERS, firstPage.nextCursor);

  expect(secondPage).toMatchObject({ jobs: { length: 15 }, nextCursor: null });
  expect(new Set([...firstPage.jobs, ...secondPage.jobs].map(({ id }) => id)).size).toBe(45);
});

it("orders by date, then by creation time", async () => {
  const database = await createTestDatabase({
    jobs: [
      { nickname: "Third", date: "2027-01-10", createdAt: "2027-01-02" },
      { nickname: "First", date: "2027-01-11", createdAt: "2027-01-01" },
      { nickname: "Second", date: "2027-01-10", createdAt: "2027-01-03" },
    ],
  });

  expect(getJobPage(database, NO_JOB_FILTERS, null).jobs.map(({ nickname }) => nickname)).toEqual([
    "First",
    "Second",
    "Third",
  ]);
});

it.each([
  ["an accented nickname", " PENON ", ["Peñón"]],
  ["a straight apostrophe", "baker's", ["Baker’s"]],
  ["the client's note", "oven", ["Peñón"]],
  ["the private note", "ladder", ["Baker’s"]],
  ["a percent sign literally", "%", ["Peñón"]],
  ["an underscore literally", "_", []],
])("searches %s", async (_name, searchText, expected) => {
  const database = await createTestDatabase({
    jobs: [
      { nickname: "Peñón", notes: "Oven 10% off" },
      { nickname: "Baker’s", privateNotes: "Tall ladder" },
    ],
  });

  const { jobs } = getJobPage(database, { ...NO_JOB_FILTERS, searchText }, null);

  expect(jobs.map(({ nickname }) => nickname)).toEqual(expected);
});
