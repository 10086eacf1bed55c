import { z } from "zod/v3";

import { isBackupConsistent } from "./backupIntegrity";
import { backupSchema } from "./backupSchema";
import { BACKUP_FORMAT_VERSION, MAX_BACKUP_BYTES, type BackupFile } from "../domain/backup";
import type { Result } from "../lib/result";

export type BackupError = "notABackup" | "damaged" | "newerVersion" | "tooLarge";

const headerSchema = z.object({ formatVersion: z.number().int().min(1) });

/** Validates the whole of text. A backup that this function returns can be restored as it is. */
export function parseBackupFile(text: string): Result<BackupFile, BackupError> {
  if (text.length > MAX_BACKUP_BYTES) return { ok: false, error: "tooLarge" };

  let json: unknown;
  try {
    // trim also removes a byte-order mark, which JSON.parse rejects.
    json = JSON.parse(text.trim());
  } catch {
    return { ok: false, error: classifyUnreadableText(text) };
  }

  const header = headerSchema.safeParse(json);
  if (!header.success) return { ok: false, error: classifyUnreadableText(text) };
  if (header.data.formatVersion > BACKUP_FORMAT_VERSION) {
    return { ok: false, error: "newerVersion" };
  }

  const backup = backupSchema.safeParse(json);
  if (!backup.success || !isBackupConsistent(backup.data)) return { ok: false, error: "damaged" };
  return { ok: true, value: clearDanglingSourceJobIds(backup.data) };
}

function classifyUnreadableText(text: string): BackupError {
  return /"(formatVersion|jobLabor|planOverhead)"/.test(text) ? "damaged" : "notABackup";
}

function clearDanglingSourceJobIds(backup: BackupFile): BackupFile {
  const jobIds = new Set(backup.jobs.map(({ id }) => id));
  const jobs = backup.jobs.map((job) =>
    job.sourceJobId === null || jobIds.has(job.sourceJobId) ? job : { ...job, sourceJobId: null },
  );
  return { ...backup, jobs };
}
