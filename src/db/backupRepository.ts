import { BACKUP_FORMAT_VERSION, type BackupFile, type RestoreRequest } from "@/domain/backup";
import { countActiveCrew } from "@/domain/business";
import { joinJobRecords } from "@/domain/jobRecords";

import { recordLastExport } from "./backupStatusRepository";
import { findBusiness, getBusiness, writeBusiness } from "./businessRepository";
import { listClients, writeClients } from "./clientRepository";
import { countRows, runTransaction, type Database } from "./database";
import { saveQuoteDraft } from "./draftRepository";
import { selectJobRecords, writeJobs } from "./jobRows";
import { deleteUndoSnapshot, writeUndoSnapshot } from "./undoSnapshotRepository";

export type RecordCounts = { jobs: number; clients: number; crew: number };

export type RestoreImpact = {
  storedCounts: RecordCounts;
  /** The number of stored jobs whose id is not in the backup. */
  lostJobCount: number;
};

export function createBackup(database: Database, now: Date): BackupFile {
  return {
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt: now.toISOString(),
    ...getBusiness(database),
    clients: listClients(database),
    ...selectJobRecords(database, "ORDER BY rowid", []),
  };
}

/** Returns what restoring backup would replace, or null at first run. */
export function findRestoreImpact(database: Database, backup: BackupFile): RestoreImpact | null {
  const business = findBusiness(database);
  if (!business) return null;

  const backupJobIds = new Set(backup.jobs.map(({ id }) => id));
  const storedJobs = database.getAllSync<{ id: string }>("SELECT id FROM jobs", []);
  return {
    storedCounts: {
      jobs: storedJobs.length,
      clients: countRows(database, "SELECT 1 FROM clients"),
      crew: countActiveCrew(business.workers),
    },
    lostJobCount: storedJobs.filter(({ id }) => !backupJobIds.has(id)).length,
  };
}

/** Replaces all records and keeps the replaced ones for undo. The entitlement is not touched. */
export function restoreBackup(
  database: Database,
  { backup, undoSnapshotId }: RestoreRequest,
  now: Date,
): void {
  runTransaction(database, () => {
    if (findBusiness(database)) writeUndoSnapshot(database, createBackup(database, now));
    if (undoSnapshotId) deleteUndoSnapshot(database, undoSnapshotId);

    for (const table of ["jobLabor", "jobs", "clients", "workers"]) {
      database.runSync(`DELETE FROM ${table}`, []);
    }
    writeBusiness(database, backup);
    writeClients(database, backup.clients);
    writeJobs(database, joinJobRecords(backup.jobs, backup.jobLabor));
    saveQuoteDraft(database, {});
    recordLastExport(database, undoSnapshotId ? null : backup.exportedAt, now);
  });
}
