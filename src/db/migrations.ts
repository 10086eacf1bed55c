import type { Result } from "@/lib/result";

import { runTransaction, type Database } from "./database";

// Money is INTEGER minor units. Exact decimals, dates and timestamps are TEXT.
const INITIAL_SCHEMA = `
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    businessName TEXT NOT NULL,
    currency TEXT NOT NULL,
    distanceUnit TEXT NOT NULL CHECK (distanceUnit IN ('mi', 'km')),
    suppliesPerJob INTEGER NOT NULL,
    mileageRate TEXT NOT NULL,
    overheadPerJob INTEGER NOT NULL,
    driveHoursPerJob TEXT NOT NULL,
    payrollBurdenPercent TEXT NOT NULL,
    feePercent TEXT NOT NULL,
    fixedFee INTEGER NOT NULL,
    targetMarginPercent TEXT NOT NULL,
    disclaimerSeen INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE workers (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    hourlyRate INTEGER NOT NULL,
    isOwner INTEGER NOT NULL,
    archived INTEGER NOT NULL
  ) STRICT;
  CREATE UNIQUE INDEX singleOwner ON workers (isOwner) WHERE isOwner = 1;

  CREATE TABLE clients (
    id TEXT PRIMARY KEY,
    nickname TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    -- Derived by writeClients.
    nicknameKey TEXT NOT NULL UNIQUE,
    searchKey TEXT NOT NULL
  ) STRICT;

  CREATE TABLE jobs (
    id TEXT PRIMARY KEY,
    clientId TEXT NOT NULL REFERENCES clients (id),
    date TEXT NOT NULL,
    notes TEXT NOT NULL,
    privateNotes TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('quote', 'planned', 'logged')),
    quotedPrice INTEGER NOT NULL,
    planSupplies INTEGER NOT NULL,
    planDistance TEXT NOT NULL,
    planDriveHours TEXT NOT NULL,
    planOverhead INTEGER NOT NULL,
    planOther INTEGER NOT NULL,
    feePercent TEXT NOT NULL,
    fixedFee INTEGER NOT NULL,
    targetMarginPercent TEXT NOT NULL,
    mileageRate TEXT NOT NULL,
    distanceUnit TEXT NOT NULL CHECK (distanceUnit IN ('mi', 'km')),
    actualSupplies INTEGER,
    actualDistance TEXT,
    actualDriveHours TEXT,
    actualOther INTEGER,
    amountReceived INTEGER,
    actualFee INTEGER,
    tipAmount INTEGER,
    -- Deferred, because a backup file can list a copy before its source.
    sourceJobId TEXT REFERENCES jobs (id) ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    loggedAt TEXT,
    -- Derived by writeJobs.
    searchNotes TEXT NOT NULL,
    paidHours TEXT NOT NULL,
    workerCount INTEGER NOT NULL,
    actualProfit INTEGER,
    isBelowPlan INTEGER NOT NULL,
    CHECK ((status = 'logged') = (actualProfit IS NOT NULL))
  ) STRICT;
  -- The trailing columns let search and the client totals run on the index alone.
  CREATE INDEX jobsByDate ON jobs (date, createdAt, id, clientId, searchNotes);
  CREATE INDEX jobsByClient ON jobs (clientId, date, createdAt, id, actualProfit);
  CREATE INDEX jobsByStatus ON jobs (status, date, createdAt, id);
  CREATE INDEX jobsBelowPlan ON jobs (isBelowPlan, date, createdAt, id) WHERE isBelowPlan = 1;
  CREATE INDEX jobsByCreatedAt ON jobs (createdAt);
  CREATE INDEX jobsByUpdatedAt ON jobs (updatedAt);
  CREATE INDEX jobsBySource ON jobs (sourceJobId);

  CREATE TABLE jobLabor (
    id TEXT PRIMARY KEY,
    jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
    workerId TEXT NOT NULL REFERENCES workers (id),
    rateSnapshot INTEGER NOT NULL,
    planHours TEXT NOT NULL,
    actualHours TEXT,
    UNIQUE (jobId, workerId)
  ) STRICT;
  CREATE INDEX jobLaborByWorker ON jobLabor (workerId);

  -- The tables below describe this installation and are not part of a backup file.

  CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    isPro INTEGER NOT NULL,
    productId TEXT NOT NULL,
    expiresAt TEXT,
    lastCheckedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE quoteDraft (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    draftJson TEXT NOT NULL
  ) STRICT;

  CREATE TABLE backupStatus (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    reminderIntervalStart TEXT NOT NULL,
    lastExportAt TEXT
  ) STRICT;

  CREATE TABLE undoSnapshots (
    id TEXT PRIMARY KEY,
    replacedAt TEXT NOT NULL,
    jobCount INTEGER NOT NULL,
    backupJson TEXT NOT NULL
  ) STRICT;
`;

// A 16 MB page cache holds the id indexes of 20,000 jobs, which export and restore read at random.
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA cache_size = -16000;
`;

/** Append only: PRAGMA user_version is the number of entries that a database has run. */
const MIGRATIONS = [INITIAL_SCHEMA];

/** Configures the connection and runs pending migrations. A newer database is left untouched. */
export function migrateDatabase(database: Database): Result<Database, "newerVersion"> {
  const version =
    database.getFirstSync<{ user_version: number }>("PRAGMA user_version", [])?.user_version ?? 0;
  if (version > MIGRATIONS.length) return { ok: false, error: "newerVersion" };

  // These pragmas have no effect inside a transaction.
  database.execSync(CONNECTION_PRAGMAS);
  if (version < MIGRATIONS.length) {
    runTransaction(database, () => {
      for (const migration of MIGRATIONS.slice(version)) database.execSync(migration);
      database.execSync(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }
  return { ok: true, value: database };
}
