import { isBackupReminderDue, REMINDER_CHANGED_JOB_COUNT } from "@/domain/backup";
import type { Timestamp } from "@/lib/calendar";

import { countRows, upsertRows, type Database } from "./database";

type BackupStatusRow = { reminderIntervalStart: Timestamp; lastExportAt: Timestamp | null };

export type BackupStatus = { lastExportAt: Timestamp | null; isReminderDue: boolean };

export function getBackupStatus(database: Database, now: Date): BackupStatus {
  const row = database.getFirstSync<BackupStatusRow>(
    "SELECT reminderIntervalStart, lastExportAt FROM backupStatus",
    [],
  );
  if (!row) return { lastExportAt: null, isReminderDue: false };

  const { reminderIntervalStart, lastExportAt } = row;
  const changedJobCount = countRows(
    database,
    `SELECT 1 FROM jobs WHERE updatedAt > ? LIMIT ${REMINDER_CHANGED_JOB_COUNT}`,
    [lastExportAt ?? ""],
  );
  return {
    lastExportAt,
    isReminderDue: isBackupReminderDue(changedJobCount, reminderIntervalStart, now),
  };
}

export function restartReminderInterval(database: Database, now: Date): void {
  upsertRows(
    database,
    "backupStatus",
    ["id", "reminderIntervalStart"],
    [{ id: 1, reminderIntervalStart: now.toISOString() }],
  );
}

/** Records when a file of the current data was made, null for never, and restarts the reminder. */
export function recordLastExport(
  database: Database,
  lastExportAt: Timestamp | null,
  now: Date,
): void {
  upsertRows(
    database,
    "backupStatus",
    ["id", "reminderIntervalStart", "lastExportAt"],
    [{ id: 1, reminderIntervalStart: now.toISOString(), lastExportAt }],
  );
}
