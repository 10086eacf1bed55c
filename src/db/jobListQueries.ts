import type { JobFilters, JobSummary } from "@/domain/job";
import { getMonthDateBounds, type CalendarMonth } from "@/lib/calendar";
import { createSearchKey } from "@/lib/textKeys";

import type { Database, SqlValue, StoredRow } from "./database";
import { NEWEST_FIRST } from "./jobRows";

const JOB_PAGE_SIZE = 30;

/** The sort key of the last job of the previous page. */
export type JobCursor = Pick<JobSummary, "date" | "createdAt" | "id">;

export type JobPage = { jobs: JobSummary[]; nextCursor: JobCursor | null };

function buildWhereClause(filters: JobFilters, cursor: JobCursor | null) {
  const conditions: string[] = [];
  const params: SqlValue[] = [];
  function addCondition(condition: string, ...values: SqlValue[]) {
    conditions.push(`(${condition})`);
    params.push(...values);
  }

  const searchKey = createSearchKey(filters.searchText);
  if (searchKey) {
    // Unlike LIKE, instr treats % and _ as ordinary characters.
    addCondition(
      `instr(searchNotes, ?) > 0
       OR clientId IN (SELECT id FROM clients WHERE instr(searchKey, ?) > 0)`,
      searchKey,
      searchKey,
    );
  }
  if (filters.status) addCondition("status = ?", filters.status);
  if (filters.clientId) addCondition("clientId = ?", filters.clientId);
  if (filters.month) addCondition("date BETWEEN ? AND ?", ...getMonthDateBounds(filters.month));
  if (filters.maxDate) addCondition("date <= ?", filters.maxDate);
  if (filters.isBelowPlanOnly) addCondition("isBelowPlan = 1");
  if (cursor) {
    addCondition("(date, createdAt, id) < (?, ?, ?)", cursor.date, cursor.createdAt, cursor.id);
  }
  return { whereClause: conditions.length > 0 ? `WHERE ${conditions.join(" AND ")}` : "", params };
}

/** Returns the jobs after cursor that match every filter, newest first. */
export function getJobPage(
  database: Database,
  filters: JobFilters,
  cursor: JobCursor | null,
): JobPage {
  const { whereClause, params } = buildWhereClause(filters, cursor);
  const rows = database.getAllSync<StoredRow<JobSummary>>(
    `SELECT id, date, createdAt, status, quotedPrice, paidHours, workerCount, actualProfit,
       isBelowPlan, (SELECT nickname FROM clients WHERE clients.id = clientId) AS nickname
     FROM jobs ${whereClause} ${NEWEST_FIRST} LIMIT ${JOB_PAGE_SIZE}`,
    params,
  );
  const lastRow = rows[JOB_PAGE_SIZE - 1];
  return {
    jobs: rows.map((row) => ({ ...row, isBelowPlan: Boolean(row.isBelowPlan) })),
    nextCursor: lastRow
      ? { date: lastRow.date, createdAt: lastRow.createdAt, id: lastRow.id }
      : null,
  };
}

/** Returns the months in which a job is dated, newest first. */
export function listJobMonths(database: Database): CalendarMonth[] {
  return database
    .getAllSync<{ month: CalendarMonth }>(
      "SELECT DISTINCT substr(date, 1, 7) AS month FROM jobs ORDER BY month DESC",
      [],
    )
    .map(({ month }) => month);
}
