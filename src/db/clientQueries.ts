import {
  summarizeClient,
  type ClientSummary,
  type ClientTotals,
  type JobOutcome,
} from "@/domain/clients";
import type { Job } from "@/domain/job";
import { VISIT_HISTORY_LENGTH, type VisitHistory } from "@/domain/priceSuggestion";
import { groupByKey } from "@/lib/collections";

import type { Database, SqlValue } from "./database";
import { NEWEST_FIRST, selectJobs } from "./jobRows";

// Equivalent to status = 'logged', and answered by the jobsByClient index alone.
const IS_LOGGED = "jobs.actualProfit IS NOT NULL";

type NewerQuote = Pick<Job, "date" | "quotedPrice">;

export type ClientDetail = {
  summary: ClientSummary;
  history: VisitHistory;
  /** The newest logged or planned job or, when the client has only quotes, the newest quote. */
  jobToRepeat: Job | null;
  /** The highest-priced quote or planned job that is newer than the latest logged job. */
  newerQuote: NewerQuote | null;
};

/** Runs two queries, whatever the number of clients that whereClause selects. */
function selectClientSummaries(
  database: Database,
  whereClause: string,
  params: SqlValue[],
): ClientSummary[] {
  const totals = database.getAllSync<ClientTotals>(
    `SELECT clients.id, nickname, searchKey, count(jobs.clientId) AS jobCount,
       count(actualProfit) AS loggedJobCount, coalesce(sum(actualProfit), 0) AS totalProfit
     FROM clients LEFT JOIN jobs ON jobs.clientId = clients.id ${whereClause}
     GROUP BY clients.rowid ORDER BY searchKey, nicknameKey`,
    params,
  );
  const outcomes = database.getAllSync<JobOutcome & { clientId: string }>(
    `SELECT clientId, actualProfit, amountReceived, paidHours, targetMarginPercent
     FROM clients CROSS JOIN jobs ON jobs.rowid IN (
       SELECT rowid FROM jobs WHERE clientId = clients.id AND ${IS_LOGGED} ${NEWEST_FIRST} LIMIT 2
     ) ${whereClause} ${NEWEST_FIRST}`,
    params,
  );
  const outcomesByClientId = groupByKey(outcomes, (outcome) => outcome.clientId);
  return totals.map((client) => summarizeClient(client, outcomesByClientId.get(client.id) ?? []));
}

export function listClientSummaries(database: Database): ClientSummary[] {
  return selectClientSummaries(database, "", []);
}

function getVisitHistory(database: Database, clientId: string): VisitHistory {
  const whereClause = `WHERE clientId = ? AND ${IS_LOGGED}`;
  const jobs = selectJobs(
    database,
    `${whereClause} ${NEWEST_FIRST} LIMIT ${VISIT_HISTORY_LENGTH}`,
    [clientId],
  );
  const dateRows = database.getAllSync<Pick<Job, "date">>(
    `SELECT DISTINCT date FROM jobs ${whereClause}
     ORDER BY date DESC LIMIT ${VISIT_HISTORY_LENGTH}`,
    [clientId],
  );
  return {
    jobs: jobs.filter((job) => job.status === "logged"),
    dates: dateRows.map(({ date }) => date),
  };
}

function findNewerQuote(database: Database, latestLoggedJob: Job): NewerQuote | null {
  const { clientId, date, createdAt, id } = latestLoggedJob;
  return database.getFirstSync<NewerQuote>(
    `SELECT date, quotedPrice FROM jobs WHERE clientId = ? AND (date, createdAt, id) > (?, ?, ?)
     ORDER BY quotedPrice DESC, date LIMIT 1`,
    [clientId, date, createdAt, id],
  );
}

export function findClientDetail(database: Database, clientId: string): ClientDetail | null {
  const [summary] = selectClientSummaries(database, "WHERE clients.id = ?", [clientId]);
  if (!summary) return null;

  const history = getVisitHistory(database, clientId);
  const [latestLoggedJob] = history.jobs;
  const findLatestJob = (condition: string) =>
    selectJobs(database, `WHERE clientId = ? AND ${condition} ${NEWEST_FIRST} LIMIT 1`, [
      clientId,
    ])[0];
  const jobToRepeat =
    findLatestJob("status <> 'quote'") ?? findLatestJob("status = 'quote'") ?? null;
  const newerQuote = latestLoggedJob ? findNewerQuote(database, latestLoggedJob) : null;
  return { summary, history, jobToRepeat, newerQuote };
}
