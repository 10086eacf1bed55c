import type { Job } from "@/domain/job";
import { getActualInputs, getPlanInputs, summarizeLabor } from "@/domain/jobFigures";
import { joinJobRecords, type JobLaborRecord, type JobRecord } from "@/domain/jobRecords";
import { compareWithPlan, isBelowPlan } from "@/domain/variance";
import { createSearchKey } from "@/lib/textKeys";

import { upsertRows, type Database, type SqlValue } from "./database";

const JOB_COLUMNS = [
  "id",
  "clientId",
  "date",
  "notes",
  "privateNotes",
  "status",
  "quotedPrice",
  "planSupplies",
  "planDistance",
  "planDriveHours",
  "planOverhead",
  "planOther",
  "feePercent",
  "fixedFee",
  "targetMarginPercent",
  "mileageRate",
  "distanceUnit",
  "actualSupplies",
  "actualDistance",
  "actualDriveHours",
  "actualOther",
  "amountReceived",
  "actualFee",
  "tipAmount",
  "sourceJobId",
  "createdAt",
  "updatedAt",
  "loggedAt",
] as const;

const DERIVED_COLUMNS = [
  "searchNotes",
  "paidHours",
  "workerCount",
  "actualProfit",
  "isBelowPlan",
] as const;

const LABOR_COLUMNS = [
  "id",
  "jobId",
  "workerId",
  "rateSnapshot",
  "planHours",
  "actualHours",
] as const;

export const NEWEST_FIRST = "ORDER BY jobs.date DESC, jobs.createdAt DESC, jobs.id DESC";

/** Returns the values that lists filter and sum on, so that no formula is repeated in SQL. */
function deriveColumns(job: Job) {
  const isLogged = job.status === "logged";
  const comparison = isLogged ? compareWithPlan(job) : null;
  return {
    // A search key holds no line break, so no match spans both notes.
    searchNotes: `${createSearchKey(job.notes)}\n${createSearchKey(job.privateNotes)}`,
    ...summarizeLabor(isLogged ? getActualInputs(job) : getPlanInputs(job)),
    actualProfit: comparison && comparison.actual.profit,
    isBelowPlan: comparison !== null && isBelowPlan(comparison),
  };
}

/** Every insert or update of a job goes through here. Must run inside a transaction. */
export function writeJobs(database: Database, jobs: Job[]): void {
  upsertRows(
    database,
    "jobs",
    [...JOB_COLUMNS, ...DERIVED_COLUMNS],
    jobs.map((job) => ({ ...job, ...deriveColumns(job) })),
  );
  database.runSync("DELETE FROM jobLabor WHERE jobId IN (SELECT value FROM json_each(?))", [
    JSON.stringify(jobs.map(({ id }) => id)),
  ]);
  upsertRows(
    database,
    "jobLabor",
    LABOR_COLUMNS,
    jobs.flatMap((job) => job.laborLines.map((line) => ({ ...line, jobId: job.id }))),
  );
}

/** Returns the rows of the jobs that clauses selects. clauses is the SQL after "FROM jobs". */
export function selectJobRecords(
  database: Database,
  clauses: string,
  params: SqlValue[],
): { jobs: JobRecord[]; jobLabor: JobLaborRecord[] } {
  return {
    jobs: database.getAllSync<JobRecord>(
      `SELECT ${JOB_COLUMNS.join()} FROM jobs ${clauses}`,
      params,
    ),
    jobLabor: database.getAllSync<JobLaborRecord>(
      `SELECT ${LABOR_COLUMNS.join()} FROM jobLabor
       WHERE jobId IN (SELECT id FROM jobs ${clauses}) ORDER BY jobId, rowid`,
      params,
    ),
  };
}

export function selectJobs(database: Database, clauses: string, params: SqlValue[]): Job[] {
  const { jobs, jobLabor } = selectJobRecords(database, clauses, params);
  return joinJobRecords(jobs, jobLabor);
}
