import type { Entitlement } from "@/domain/entitlement";

import { upsertRows, type Database, type StoredRow } from "./database";

export function findEntitlement(database: Database): Entitlement | null {
  const row = database.getFirstSync<StoredRow<Entitlement>>(
    "SELECT isPro, productId, expiresAt FROM entitlement",
    [],
  );
  return row && { ...row, isPro: Boolean(row.isPro) };
}

export function saveEntitlement(database: Database, entitlement: Entitlement, now: Date): void {
  upsertRows(
    database,
    "entitlement",
    ["id", "isPro", "productId", "expiresAt", "lastCheckedAt"],
    [{ id: 1, ...entitlement, lastCheckedAt: now.toISOString() }],
  );
}
