import { subDays } from "date-fns/subDays";

import type { Business } from "./business";
import type { Client } from "./clients";
import type { JobLaborRecord, JobRecord } from "./jobRecords";
import { getElapsedDays, type Timestamp } from "../lib/calendar";

export const BACKUP_FORMAT_VERSION = 1;

export const MAX_BACKUP_BYTES = 64 * 1024 * 1024;

export const REMINDER_CHANGED_JOB_COUNT = 10;

const REMINDER_INTERVAL_DAYS = 30;

const UNDO_RESTORE_DAYS = 30;

export type BackupFile = Business & {
  formatVersion: typeof BACKUP_FORMAT_VERSION;
  exportedAt: Timestamp;
  clients: Client[];
  jobs: JobRecord[];
  jobLabor: JobLaborRecord[];
};

/** undoSnapshotId is set when backup is the data that an earlier restore replaced. */
export type RestoreRequest = { backup: BackupFile; undoSnapshotId?: string };

/** intervalStart is the latest of first run, the last export and the last dismissal. */
export function isBackupReminderDue(
  changedJobCount: number,
  intervalStart: Timestamp,
  now: Date,
): boolean {
  return (
    changedJobCount >= REMINDER_CHANGED_JOB_COUNT &&
    getElapsedDays(intervalStart, now) >= REMINDER_INTERVAL_DAYS
  );
}

/** Returns the time of the oldest restore that can still be undone. */
export function getUndoCutoff(now: Date): Timestamp {
  return subDays(now, UNDO_RESTORE_DAYS).toISOString();
}
