import { getOwner } from "@/domain/business";
import { summarizeMonth, type MonthSummary } from "@/domain/insights";
import type { MinorUnits } from "@/domain/money";
import {
  getMonthDateBounds,
  shiftMonth,
  type CalendarDate,
  type CalendarMonth,
} from "@/lib/calendar";

import { getBusiness } from "./businessRepository";
import { countRows, type Database } from "./database";
import { selectJobs } from "./jobRows";

const CHART_MONTH_COUNT = 6;

const LOGGED_IN_MONTH = "WHERE status = 'logged' AND date BETWEEN ? AND ?";

type MonthProfit = { month: CalendarMonth; profit: MinorUnits };

export type MonthInsights = {
  summary: MonthSummary | null;
  /** The number of planned jobs dated in the month, on or before today. */
  unloggedJobCount: number;
  /** The month and the five before it, oldest first. */
  profitByMonth: MonthProfit[];
};

function getMonthProfit(database: Database, month: CalendarMonth): MonthProfit {
  const row = database.getFirstSync<{ profit: MinorUnits | null }>(
    `SELECT sum(actualProfit) AS profit FROM jobs ${LOGGED_IN_MONTH}`,
    getMonthDateBounds(month),
  );
  return { month, profit: row?.profit ?? 0 };
}

export function countLoggedJobs(database: Database, month: CalendarMonth): number {
  return countRows(database, `SELECT 1 FROM jobs ${LOGGED_IN_MONTH}`, getMonthDateBounds(month));
}

export function getMonthInsights(
  database: Database,
  month: CalendarMonth,
  today: CalendarDate,
): MonthInsights {
  const dateBounds = getMonthDateBounds(month);
  const jobs = selectJobs(database, LOGGED_IN_MONTH, dateBounds).filter(
    (job) => job.status === "logged",
  );
  return {
    summary: summarizeMonth(jobs, getOwner(getBusiness(database)).id),
    unloggedJobCount: countRows(
      database,
      "SELECT 1 FROM jobs WHERE status = 'planned' AND date BETWEEN ? AND min(?, ?)",
      [...dateBounds, today],
    ),
    profitByMonth: Array.from({ length: CHART_MONTH_COUNT }, (_, index) =>
      getMonthProfit(database, shiftMonth(month, index + 1 - CHART_MONTH_COUNT)),
    ),
  };
}
