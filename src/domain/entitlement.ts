import { getElapsedDays, type Timestamp } from "../lib/calendar";

export const FREE_MONTHLY_JOB_LIMIT = 20;

export const PRO_PRODUCT_ID = "cleanworth_pro_monthly";

const GRACE_PERIOD_DAYS = 3;

export type Entitlement = { isPro: boolean; productId: string; expiresAt: Timestamp | null };

/** A cached entitlement is trusted until its expiresAt plus the grace period, inclusive. */
export function hasProAccess(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.isPro) return false;
  return (
    entitlement.expiresAt === null ||
    getElapsedDays(entitlement.expiresAt, now) <= GRACE_PERIOD_DAYS
  );
}

/** Returns how many jobs can be created in one calendar month, or null for no limit. */
export function getMonthlyJobLimit(entitlement: Entitlement | null, now: Date): number | null {
  return hasProAccess(entitlement, now) ? null : FREE_MONTHLY_JOB_LIMIT;
}
