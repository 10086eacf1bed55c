import {
  buildBusiness,
  buildLaborLine,
  buildQuote,
  CREW_MEMBER,
  OWNER,
} from "@tests/support/builders";
import { createTestDatabase, dumpTables, saveJob } from "@tests/support/testDatabase";

import { saveBusiness } from "./businessRepository";
import { listClients } from "./clientRepository";
import {
  countJobsCreatedInMonth,
  deleteJob,
  insertJob,
  listAllJobs,
  updateJobPlan,
} from "./jobRepository";

it("reuses the client whose nickname differs only in case and spacing", async () => {
  const database = await createTestDatabase({
    jobs: [{ nickname: "Müller Haus" }, { nickname: "MÜLLER  haus" }],
  });

  expect(listClients(database)).toMatchObject([{ nickname: "Müller Haus" }]);
});

it("stores SQL in a nickname as text", async () => {
  const database = await createTestDatabase({ jobs: [{ nickname: "'); DROP TABLE jobs; --" }] });

  expect(listClients(database)).toMatchObject([{ nickname: "'); DROP TABLE jobs; --" }]);
});

it("creates no client for a save that the limit refuses", async () => {
  const database = await createTestDatabase({ jobs: [{}] });

  const result = insertJob(database, { nickname: "Oak Ave", quote: buildQuote() }, new Date(), 1);

  expect(result).toEqual({ ok: false, error: "limitReached" });
  expect(listClients(database)).toHaveLength(1);
});

it("counts a month's jobs in the device's time zone", async () => {
  const database = await createTestDatabase({
    jobs: [
      { createdAt: "2026-12-31T23:59:00-06:00" },
      { createdAt: "2027-01-31T23:59:00-06:00" },
      { createdAt: "2027-01-31T22:00:00-06:00" },
    ],
  });

  expect(countJobsCreatedInMonth(database, new Date())).toBe(2);
});

it("leaves saved jobs unchanged when every default changes", async () => {
  const database = await createTestDatabase({ jobs: [{}, { actuals: { hours: ["4"] } }] });
  const { jobs, jobLabor } = dumpTables(database);

  const workers = [{ ...OWNER, hourlyRate: 9900 }];
  saveBusiness(
    database,
    buildBusiness({
      workers,
      distanceUnit: "km",
      mileageRate: "99",
      suppliesPerJob: 1,
      overheadPerJob: 2,
      driveHoursPerJob: "1",
      payrollBurdenPercent: "50",
      feePercent: "9",
      fixedFee: 3,
      targetMarginPercent: "60",
    }),
    new Date(),
  );

  expect(dumpTables(database)).toMatchObject({ jobs, jobLabor });
});

it("gives a worker who is added to a logged job's plan 0 actual hours", async () => {
  const database = await createTestDatabase();
  const job = saveJob(database, { actuals: { hours: ["4"] } });
  const quote = buildQuote({
    laborLines: [buildLaborLine(OWNER, "3"), buildLaborLine(CREW_MEMBER, "2")],
  });

  updateJobPlan(database, job.id, { nickname: "Maple St", quote }, new Date());

  expect(listAllJobs(database)).toMatchObject([
    { status: "logged", laborLines: [{ actualHours: "4" }, { actualHours: "0" }] },
  ]);
});

it("keeps a copy when its source job is deleted", async () => {
  const database = await createTestDatabase();
  const source = saveJob(database);
  const copy = saveJob(database, { sourceJobId: source.id });

  deleteJob(database, source.id);

  expect(listAllJobs(database)).toMatchObject([{ id: copy.id, sourceJobId: null }]);
});

it("saves a draft whose source job no longer exists", async () => {
  const database = await createTestDatabase();

  expect(saveJob(database, { sourceJobId: "deleted-job-id" }).sourceJobId).toBeNull();
});
