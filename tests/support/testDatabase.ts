import { restoreBackup } from "@/db/backupRepository";
import { saveBusiness } from "@/db/businessRepository";
import { insertJob, logJob } from "@/db/jobRepository";
import { parseBackupFile } from "@/documents/parseBackupFile";

import { buildActuals, buildBusiness, buildQuote } from "./builders";
import { createMemoryDatabase } from "../../dev/memoryDatabase";
import backupFixture from "../fixtures/backup-format-1.json";

/** Saves a job from the overrides of buildQuote. It is logged when actuals is given. */
export function saveJob(
  database,
  { nickname = "Maple St", actuals = null, createdAt = new Date(), ...overrides } = {},
) {
  const job = insertJob(
    database,
    { nickname, quote: buildQuote(overrides) },
    new Date(createdAt),
    null,
  ).value;
  if (actuals) logJob(database, job.id, buildActuals(job, actuals), new Date(createdAt));
  return job;
}

/** jobs holds arguments of saveJob. A null business gives the database of a fresh install. */
export async function createTestDatabase({ business = buildBusiness(), jobs = [] } = {}) {
  const database = await createMemoryDatabase();
  if (business) saveBusiness(database, business, new Date());
  for (const job of jobs) saveJob(database, job);
  return database;
}

export async function createDatabaseFromBackup(text = JSON.stringify(backupFixture)) {
  const database = await createMemoryDatabase();
  const result = parseBackupFile(text);
  if (!result.ok) throw new Error(`parseBackupFile refused text as ${result.error}`);
  restoreBackup(database, { backup: result.value }, new Date());
  return database;
}

/** Returns the rows of every table but quoteDraft, which changes with navigation. */
export function dumpTables(database) {
  const tables = database.getAllSync(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name <> 'quoteDraft'",
    [],
  );
  return Object.fromEntries(
    tables.map(({ name }) => [name, database.getAllSync(`SELECT * FROM ${name}`, [])]),
  );
}
