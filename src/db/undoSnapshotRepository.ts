import { canUndoRestore, type BackupFile } from "@/domain/backup";
import type { Timestamp } from "@/lib/calendar";

import { upsertRows, type Database } from "./database";

/** Keeps backup, the data that a restore is about to replace, in place of any earlier snapshot. */
export function writeUndoSnapshot(database: Database, backup: BackupFile): void {
  upsertRows(
    database,
    "undoSnapshot",
    ["id", "replacedAt", "backupJson"],
    [{ id: 1, replacedAt: backup.exportedAt, backupJson: JSON.stringify(backup) }],
  );
}

/** Returns the time of the last restore, or null when there is none that can still be undone. */
export function findUndoableRestoreTime(database: Database, now: Date): Timestamp | null {
  const row = database.getFirstSync<{ replacedAt: Timestamp }>(
    "SELECT replacedAt FROM undoSnapshot",
    [],
  );
  return row && canUndoRestore(row.replacedAt, now) ? row.replacedAt : null;
}

/** Returns the data that the last restore replaced. */
export function getUndoSnapshot(database: Database): BackupFile {
  const row = database.getFirstSync<{ backupJson: string }>(
    "SELECT backupJson FROM undoSnapshot",
    [],
  );
  if (!row) throw new Error("The undoSnapshot table is empty");
  return JSON.parse(row.backupJson) as BackupFile;
}

export function deleteExpiredUndoSnapshot(database: Database, now: Date): void {
  if (!findUndoableRestoreTime(database, now)) database.runSync("DELETE FROM undoSnapshot", []);
}
