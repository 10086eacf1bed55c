import { getUndoCutoff, type BackupFile } from "@/domain/backup";
import type { Timestamp } from "@/lib/calendar";
import { createId } from "@/lib/id";

import { upsertRows, type Database } from "./database";

type UndoSnapshotSummary = { id: string; replacedAt: Timestamp; jobCount: number };

/** Keeps backup, the data that a restore is about to replace. Earlier snapshots stay. */
export function writeUndoSnapshot(database: Database, backup: BackupFile): void {
  const row = {
    id: createId(),
    replacedAt: backup.exportedAt,
    jobCount: backup.jobs.length,
    backupJson: JSON.stringify(backup),
  };
  upsertRows(database, "undoSnapshots", ["id", "replacedAt", "jobCount", "backupJson"], [row]);
}

/** Returns the snapshots that have not expired, newest first. */
export function listUndoSnapshots(database: Database, now: Date): UndoSnapshotSummary[] {
  return database.getAllSync<UndoSnapshotSummary>(
    "SELECT id, replacedAt, jobCount FROM undoSnapshots WHERE replacedAt >= ? ORDER BY rowid DESC",
    [getUndoCutoff(now)],
  );
}

export function getUndoSnapshot(database: Database, snapshotId: string): BackupFile {
  const row = database.getFirstSync<{ backupJson: string }>(
    "SELECT backupJson FROM undoSnapshots WHERE id = ?",
    [snapshotId],
  );
  if (!row) throw new RangeError(`No undo snapshot has snapshotId ${snapshotId}`);
  return JSON.parse(row.backupJson) as BackupFile;
}

export function deleteUndoSnapshot(database: Database, snapshotId: string): void {
  database.runSync("DELETE FROM undoSnapshots WHERE id = ?", [snapshotId]);
}

export function listExpiredUndoSnapshotIds(database: Database, now: Date): string[] {
  return database
    .getAllSync<{ id: string }>("SELECT id FROM undoSnapshots WHERE replacedAt < ?", [
      getUndoCutoff(now),
    ])
    .map(({ id }) => id);
}
