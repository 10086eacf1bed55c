import type { BackupFile } from "../domain/backup";
import type { Job } from "../domain/job";
import { joinJobRecords } from "../domain/jobRecords";
import { findPlanError, hasActualHours } from "../domain/jobValidation";
import { canCoverCosts } from "../domain/pricing";
import { createNicknameKey } from "../lib/textKeys";

/** Checks the rules that span several values of a backup that has passed backupSchema. */
export function isBackupConsistent(backup: BackupFile): boolean {
  const { settings, jobs, jobLabor } = backup;
  return (
    canCoverCosts(settings.feePercent, settings.targetMarginPercent) &&
    hasOneActiveOwner(backup) &&
    hasUniqueKeys(backup) &&
    hasValidReferences(backup) &&
    joinJobRecords(jobs, jobLabor).every(isJobConsistent)
  );
}

function hasOneActiveOwner({ workers }: BackupFile): boolean {
  const owners = workers.filter((worker) => worker.isOwner);
  return owners.length === 1 && owners.every((owner) => !owner.archived);
}

function listIds(records: { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

function areUnique(keys: string[]): boolean {
  return new Set(keys).size === keys.length;
}

function hasUniqueKeys({ workers, clients, jobs, jobLabor }: BackupFile): boolean {
  return (
    [workers, clients, jobs, jobLabor].every((records) => areUnique(listIds(records))) &&
    areUnique(clients.map(({ nickname }) => createNicknameKey(nickname)))
  );
}

function hasValidReferences({ workers, clients, jobs, jobLabor }: BackupFile): boolean {
  const workerIds = new Set(listIds(workers));
  const clientIds = new Set(listIds(clients));
  const jobIds = new Set(listIds(jobs));
  return (
    jobs.every((job) => clientIds.has(job.clientId)) &&
    jobLabor.every((line) => jobIds.has(line.jobId) && workerIds.has(line.workerId))
  );
}

function isJobConsistent(job: Job): boolean {
  const isLogged = job.status === "logged";
  return (
    areUnique(job.laborLines.map((line) => line.workerId)) &&
    job.laborLines.every((line) => (line.actualHours !== null) === isLogged) &&
    (!isLogged || hasActualHours(job.laborLines)) &&
    findPlanError(job) === null
  );
}
