import { getBackupStatus } from "@/db/backupStatusRepository";
import { findBusiness, getBusiness } from "@/db/businessRepository";
import { findClient } from "@/db/clientRepository";
import { findEntitlement } from "@/db/entitlementRepository";
import { findJobWithClient, hasJobs } from "@/db/jobRepository";
import { hasProAccess } from "@/domain/entitlement";

import { useDatabaseQuery } from "./useDatabaseQuery";

// Queries that more than one screen reads. A query with one reader is declared beside it.

export function useOptionalBusiness() {
  return useDatabaseQuery(["optionalBusiness"], findBusiness);
}

export function useBusiness() {
  return useDatabaseQuery(["business"], getBusiness);
}

export function useHasJobs() {
  return useDatabaseQuery(["hasJobs"], hasJobs);
}

export function useJobWithClient(jobId: string) {
  return useDatabaseQuery(["job", jobId], (database) => findJobWithClient(database, jobId));
}

export function useClient(clientId: string | null) {
  return useDatabaseQuery(["client", clientId], (database) =>
    clientId === null ? null : findClient(database, clientId),
  );
}

export function useIsPro() {
  return useDatabaseQuery(["isPro"], (database, now) =>
    hasProAccess(findEntitlement(database), now),
  );
}

export function useBackupStatus() {
  return useDatabaseQuery(["backupStatus"], getBackupStatus);
}
