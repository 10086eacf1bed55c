import type { Business, Settings, Worker } from "@/domain/business";

import { restartReminderInterval } from "./backupStatusRepository";
import { runTransaction, upsertRows, type Database, type StoredRow } from "./database";

const SETTINGS_COLUMNS = [
  "businessName",
  "currency",
  "distanceUnit",
  "suppliesPerJob",
  "mileageRate",
  "overheadPerJob",
  "driveHoursPerJob",
  "payrollBurdenPercent",
  "feePercent",
  "fixedFee",
  "targetMarginPercent",
  "disclaimerSeen",
] as const;

const WORKER_COLUMNS = ["id", "name", "hourlyRate", "isOwner", "archived"] as const;

/** Returns null until the first run is complete. */
export function findBusiness(database: Database): Business | null {
  const settings = database.getFirstSync<StoredRow<Settings>>(
    `SELECT ${SETTINGS_COLUMNS.join()} FROM settings`,
    [],
  );
  if (!settings) return null;

  const workers = database.getAllSync<StoredRow<Worker>>(
    `SELECT ${WORKER_COLUMNS.join()} FROM workers ORDER BY rowid`,
    [],
  );
  return {
    settings: { ...settings, disclaimerSeen: Boolean(settings.disclaimerSeen) },
    workers: workers.map((row) => ({
      ...row,
      isOwner: Boolean(row.isOwner),
      archived: Boolean(row.archived),
    })),
  };
}

export function getBusiness(database: Database): Business {
  const business = findBusiness(database);
  if (!business) throw new Error("The settings table is empty: the first run is not complete");
  return business;
}

/** Must run inside a transaction. Deletes the workers that business does not list. */
export function writeBusiness(database: Database, { settings, workers }: Business): void {
  upsertRows(database, "settings", ["id", ...SETTINGS_COLUMNS], [{ id: 1, ...settings }]);
  database.runSync("DELETE FROM workers WHERE id NOT IN (SELECT value FROM json_each(?))", [
    JSON.stringify(workers.map(({ id }) => id)),
  ]);
  upsertRows(database, "workers", WORKER_COLUMNS, workers);
}

export function saveBusiness(database: Database, business: Business, now: Date): void {
  runTransaction(database, () => {
    const isFirstRun = findBusiness(database) === null;
    if (isFirstRun) restartReminderInterval(database, now);
    writeBusiness(database, business);
  });
}

export function listWorkerIdsOnJobs(database: Database): string[] {
  return database
    .getAllSync<{ id: string }>(
      "SELECT id FROM workers WHERE EXISTS (SELECT 1 FROM jobLabor WHERE workerId = workers.id)",
      [],
    )
    .map(({ id }) => id);
}
