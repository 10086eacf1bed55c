import * as fc from "fast-check";

import { createBackup } from "@/db/backupRepository";
import { getBusiness, saveBusiness } from "@/db/businessRepository";
import { deleteClientWithJobs, getClient, renameClient } from "@/db/clientRepository";
import {
  deleteJob,
  insertJob,
  listAllJobs,
  logJob,
  setJobStatus,
  updateJobPlan,
} from "@/db/jobRepository";
import { createActualsForm, evaluateActualsForm } from "@/domain/forms/actualsForm";
import { createBusinessForm, evaluateBusinessForm } from "@/domain/forms/businessForm";
import { createBlankQuoteForm, createQuoteForm, evaluateQuoteForm } from "@/domain/forms/quoteForm";
import { createRepeatQuote } from "@/domain/jobTransitions";

import { CREW_MEMBER, OWNER, US_FORMAT } from "./support/builders";
import { createDatabaseFromBackup, createTestDatabase } from "./support/testDatabase";

const amount = fc.nat(1_000_000).map((cents) => String(cents / 100));
const quantity = fc.integer({ min: 1, max: 2400 }).map((hundredths) => String(hundredths / 100));
const note = fc.string({ unit: "grapheme" });

/** Text for the fields of every form. Each write reads the fields that its form has. */
const typedFields = fc.record({
  nickname: fc.constantFrom("Maple St", "MAPLE ST", "Müller", "Baker’s", "=1+1", '<b>&"', "🏠"),
  date: fc.constantFrom("2024-02-29", "2026-12-31", "2027-01-26"),
  distanceUnit: fc.constantFrom("mi", "km"),
  isCash: fc.boolean(),
  notes: note,
  privateNotes: note,
  ...Object.fromEntries(
    ["price", "supplies", "otherCosts", "amountReceived", "tip", "ownerRate", "fixedFee"].map(
      (field) => [field, amount],
    ),
  ),
  ...Object.fromEntries(
    ["hours", "driveHours", "distance", "feePercent", "mileageRate", "payrollBurdenPercent"].map(
      (field) => [field, quantity],
    ),
  ),
});

function buildLines(workers, hours) {
  return { laborLines: workers.map(({ id }) => ({ workerId: id, hours })) };
}

function saveBusinessChanges({ database, business, now }, changes) {
  const form = { ...createBusinessForm(business, US_FORMAT), ...changes };
  saveBusiness(database, evaluateBusinessForm(form, US_FORMAT).business, now);
}

const WRITES = {
  saveQuote({ database, business, fields, now }) {
    const form = {
      ...createBlankQuoteForm(business, fields.date, US_FORMAT),
      ...fields,
      ...buildLines([OWNER], fields.hours),
    };
    insertJob(database, evaluateQuoteForm(form, business, null, US_FORMAT), now, null);
  },
  editJob({ database, business, job, fields, now }) {
    const form = {
      ...createQuoteForm(job, "", business.settings, US_FORMAT),
      ...fields,
      ...buildLines([CREW_MEMBER, OWNER], fields.hours),
    };
    updateJobPlan(database, job.id, evaluateQuoteForm(form, business, job, US_FORMAT), now);
  },
  logActuals({ database, business, job, fields, now }) {
    const form = {
      ...createActualsForm(job, business.settings, US_FORMAT),
      ...fields,
      ...buildLines([OWNER, CREW_MEMBER], fields.hours),
    };
    logJob(database, job.id, evaluateActualsForm(form, job, business, US_FORMAT).actuals, now);
  },
  repeatJob({ database, business, job, fields, now }) {
    const { nickname } = getClient(database, job.clientId);
    insertJob(
      database,
      { nickname, quote: createRepeatQuote(job, business, fields.date) },
      now,
      null,
    );
  },
  clearActuals: ({ database, job, now }) => setJobStatus(database, job.id, "planned", now),
  deleteJob: ({ database, job }) => deleteJob(database, job.id),
  deleteClient: ({ database, job }) => deleteClientWithJobs(database, job.clientId),
  renameClient: ({ database, job, fields }) =>
    renameClient(database, job.clientId, fields.nickname),
  archiveWorker: (context) =>
    saveBusinessChanges(context, { crew: [{ ...CREW_MEMBER, hourlyRate: "18", archived: true }] }),
  changeSettings: (context) => saveBusinessChanges(context, context.fields),
};

const step = fc.record({
  writeName: fc.constantFrom("saveQuote", "saveQuote", ...Object.keys(WRITES)),
  jobIndex: fc.nat(),
  fields: typedFields,
});

it("exports the same file after any sequence of writes has been exported and restored", async () => {
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 10, maxLength: 40 }),
    async (steps) => {
      const database = await createTestDatabase();
      steps.forEach(({ writeName, jobIndex, fields }, stepIndex) => {
        const jobs = listAllJobs(database);
        const job = jobs[jobIndex % jobs.length];
        const now = new Date(Date.now() + stepIndex * 1000);
        WRITES[job ? writeName : "saveQuote"]({
          database,
          business: getBusiness(database),
          job,
          fields,
          now,
        });
      });
      const exportedText = JSON.stringify(createBackup(database, new Date()));

      const restoredDatabase = await createDatabaseFromBackup(exportedText);

      expect(JSON.stringify(createBackup(restoredDatabase, new Date()))).toBe(exportedText);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 60 });
});
