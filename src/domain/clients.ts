import { Big } from "big.js";

import { calculateAmountPerHour, type MinorUnits } from "./money";
import type { Timestamp } from "../lib/calendar";
import { divideRoundingHalfUp, type DecimalString } from "../lib/decimal";
import { createNicknameKey, createSearchKey } from "../lib/textKeys";

const UNDERPRICED_MARGIN_POINTS = 5;
const MAX_SUGGESTION_COUNT = 6;

export type Client = { id: string; nickname: string; createdAt: Timestamp };

export type Trend = "up" | "down" | "flat";

/** The stored result of one logged job. */
export type JobOutcome = {
  actualProfit: MinorUnits;
  amountReceived: MinorUnits;
  paidHours: DecimalString;
  targetMarginPercent: DecimalString;
};

export type SearchableClient = { nickname: string; searchKey: string };

export type ClientTotals = SearchableClient & {
  id: string;
  jobCount: number;
  loggedJobCount: number;
  totalProfit: MinorUnits;
};

export type ClientSummary = ClientTotals & {
  averageProfit: MinorUnits | null;
  latestProfitPerHour: MinorUnits | null;
  trend: Trend | null;
  isUnderpriced: boolean;
};

export function searchClients<Item extends SearchableClient>(
  clients: Item[],
  searchText: string,
): Item[] {
  const searchKey = createSearchKey(searchText);
  return clients.filter((client) => client.searchKey.includes(searchKey));
}

/** Returns the first clients that typedText matches, except the one that it already names. */
export function suggestClients(clients: SearchableClient[], typedText: string): SearchableClient[] {
  // "Maple St." still suggests "Maple St".
  return searchClients(clients, typedText.trim().replace(/[.,]$/, ""))
    .slice(0, MAX_SUGGESTION_COUNT)
    .filter(({ nickname }) => createNicknameKey(nickname) !== createNicknameKey(typedText));
}

/** latestOutcomes holds the client's latest logged jobs, newest first. Only two are read. */
export function summarizeClient(totals: ClientTotals, latestOutcomes: JobOutcome[]): ClientSummary {
  const { totalProfit, loggedJobCount } = totals;
  const [latest, previous] = latestOutcomes;
  const hasTwoOutcomes = latest !== undefined && previous !== undefined;
  return {
    ...totals,
    averageProfit: loggedJobCount > 0 ? divideRoundingHalfUp(totalProfit, loggedJobCount) : null,
    latestProfitPerHour: latest
      ? calculateAmountPerHour(latest.actualProfit, latest.paidHours)
      : null,
    trend: hasTwoOutcomes ? getProfitPerHourTrend(latest, previous) : null,
    isUnderpriced: hasTwoOutcomes && missesTargetMargin(latest) && missesTargetMargin(previous),
  };
}

// Both comparisons below cross-multiply, so that no rounded quotient decides a threshold.

function missesTargetMargin({
  actualProfit,
  amountReceived,
  targetMarginPercent,
}: JobOutcome): boolean {
  if (amountReceived === 0) return true;
  const thresholdPercent = Big(targetMarginPercent).minus(UNDERPRICED_MARGIN_POINTS);
  return Big(actualProfit).times(100).lte(thresholdPercent.times(amountReceived));
}

function getProfitPerHourTrend(latest: JobOutcome, previous: JobOutcome): Trend {
  const sign = Big(latest.actualProfit)
    .times(previous.paidHours)
    .cmp(Big(previous.actualProfit).times(latest.paidHours));
  if (sign === 0) return "flat";
  return sign > 0 ? "up" : "down";
}
