import type { Client } from "@/domain/clients";
import type { Actuals, Job, Quote, UnloggedStatus } from "@/domain/job";
import { applyActuals, applyQuote, applyUnloggedStatus, createJob } from "@/domain/jobTransitions";
import { findPlanError } from "@/domain/jobValidation";
import type { MinorUnits } from "@/domain/money";
import { getMonthTimestampRange } from "@/lib/calendar";
import type { Result } from "@/lib/result";

import {
  deleteClientIfUnused,
  findOrCreateClient,
  getClient,
  writeClients,
} from "./clientRepository";
import { countRows, runTransaction, type Database } from "./database";
import { NEWEST_FIRST, selectJobs, writeJobs } from "./jobRows";

export type ClientQuote = { nickname: string; quote: Quote };

export type JobWithClient = { job: Job; client: Client };

function findJob(database: Database, jobId: string): Job | undefined {
  return selectJobs(database, "WHERE id = ?", [jobId])[0];
}

export function findJobWithClient(database: Database, jobId: string): JobWithClient | null {
  const job = findJob(database, jobId);
  return job ? { job, client: getClient(database, job.clientId) } : null;
}

export function listAllJobs(database: Database): Job[] {
  return selectJobs(database, NEWEST_FIRST, []);
}

export function hasJobs(database: Database): boolean {
  return countRows(database, "SELECT 1 FROM jobs LIMIT 1") > 0;
}

export function countJobsCreatedInMonth(database: Database, now: Date): number {
  return countRows(
    database,
    "SELECT 1 FROM jobs WHERE createdAt >= ? AND createdAt < ?",
    getMonthTimestampRange(now),
  );
}

/** Returns the latest price that differs from that of job among the client's newer jobs. */
export function findNewerPrice(database: Database, job: Job): MinorUnits | null {
  const row = database.getFirstSync<Pick<Job, "quotedPrice">>(
    `SELECT quotedPrice FROM jobs
     WHERE clientId = ? AND (date, createdAt, id) > (?, ?, ?) AND quotedPrice <> ?
     ${NEWEST_FIRST} LIMIT 1`,
    [job.clientId, job.date, job.createdAt, job.id, job.quotedPrice],
  );
  return row && row.quotedPrice;
}

/** Saves a new job, and its client when the nickname is new. A null monthlyLimit is no limit. */
export function insertJob(
  database: Database,
  { nickname, quote }: ClientQuote,
  now: Date,
  monthlyLimit: number | null,
): Result<Job, "limitReached"> {
  return runTransaction(database, () => {
    if (monthlyLimit !== null && countJobsCreatedInMonth(database, now) >= monthlyLimit) {
      return { ok: false, error: "limitReached" };
    }
    // A repeat at today's rates does not pass through a form, and must still be restorable.
    const planError = findPlanError(quote);
    if (planError) throw new RangeError(`quote has planError ${planError}`);

    // The source of a kept draft can have been deleted since.
    const sourceJobId = quote.sourceJobId && (findJob(database, quote.sourceJobId)?.id ?? null);
    const client = findOrCreateClient(database, nickname, now);
    const job = createJob({ ...quote, sourceJobId }, client.id, now);
    writeJobs(database, [job]);
    return { ok: true, value: job };
  });
}

function updateJob(
  database: Database,
  jobId: string,
  now: Date,
  applyChange: (job: Job) => Job,
): void {
  runTransaction(database, () => {
    const job = findJob(database, jobId);
    if (!job) throw new RangeError(`No job has jobId ${jobId}`);
    const changedJob = { ...applyChange(job), updatedAt: now.toISOString() };
    writeJobs(database, [changedJob]);
    // Correcting a misspelled nickname must not leave the misspelled client behind.
    if (changedJob.clientId !== job.clientId) deleteClientIfUnused(database, job.clientId);
  });
}

export function updateJobPlan(
  database: Database,
  jobId: string,
  { nickname, quote }: ClientQuote,
  now: Date,
): void {
  updateJob(database, jobId, now, (job) => {
    const client = findOrCreateClient(database, nickname, now);
    // The nickname of the job's own client can differ in capitals, which corrects it.
    if (client.id === job.clientId) writeClients(database, [{ ...client, nickname }]);
    return { ...applyQuote(job, quote), clientId: client.id };
  });
}

export function logJob(database: Database, jobId: string, actuals: Actuals, now: Date): void {
  updateJob(database, jobId, now, (job) => applyActuals(job, actuals, now));
}

/** Sets status, which clears the actuals of a logged job. */
export function setJobStatus(
  database: Database,
  jobId: string,
  status: UnloggedStatus,
  now: Date,
): void {
  updateJob(database, jobId, now, (job) => applyUnloggedStatus(job, status));
}

export function deleteJob(database: Database, jobId: string): void {
  database.runSync("DELETE FROM jobs WHERE id = ?", [jobId]);
}
