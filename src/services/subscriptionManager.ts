import { hasProAccess, PRO_PRODUCT_ID, type Entitlement } from "@/domain/entitlement";
import { rejectAfterTimeout } from "@/lib/timeout";

import { PurchaseCancelled, type Billing } from "./billing";

const BILLING_TIMEOUT_MS = 10_000;

type BillingOutcome = "succeeded" | "cancelled" | "unavailable";

export type SubscriptionManager = {
  /** Rejects when the store is unavailable. */
  getPrice: () => Promise<string>;
  /** Joins the purchase that is still open in the store, if there is one. */
  purchasePro: () => Promise<BillingOutcome>;
  /** Resolves to whether Pro was restored. Rejects when the store is unavailable. */
  restorePurchases: () => Promise<boolean>;
  /** Never rejects: a failed refresh changes nothing. */
  refreshEntitlement: () => Promise<unknown>;
};

/**
 * Adds timeouts and ordering to billing, and passes each trusted result to saveEntitlement. A
 * timeout does not stop the call, so a purchase that succeeds later is still applied.
 */
export function createSubscriptionManager(
  billing: Billing,
  saveEntitlement: (entitlement: Entitlement) => void,
): SubscriptionManager {
  let pendingPurchase: Promise<void> | null = null;
  let purchaseCount = 0;

  function applyPurchase(entitlement: Entitlement): void {
    purchaseCount += 1;
    saveEntitlement(entitlement);
  }

  function runPurchase(): Promise<void> {
    pendingPurchase ??= billing
      .purchase(PRO_PRODUCT_ID)
      .then(applyPurchase)
      .finally(() => {
        pendingPurchase = null;
      });
    return pendingPurchase;
  }

  async function runRestore(): Promise<boolean> {
    const entitlement = await billing.restore();
    if (!entitlement || !hasProAccess(entitlement, new Date())) return false;
    applyPurchase(entitlement);
    return true;
  }

  async function runRefresh(): Promise<void> {
    const purchaseCountAtStart = purchaseCount;
    const entitlement = await billing.refresh();
    const predatesPurchase = purchaseCount !== purchaseCountAtStart;
    if (!predatesPurchase) saveEntitlement(entitlement);
  }

  return {
    getPrice: () => rejectAfterTimeout(billing.getProduct(), BILLING_TIMEOUT_MS),
    purchasePro: () => awaitOutcome(runPurchase()),
    restorePurchases: () => rejectAfterTimeout(runRestore(), BILLING_TIMEOUT_MS),
    refreshEntitlement: () => awaitOutcome(runRefresh()),
  };
}

async function awaitOutcome(operation: Promise<void>): Promise<BillingOutcome> {
  try {
    await rejectAfterTimeout(operation, BILLING_TIMEOUT_MS);
    return "succeeded";
  } catch (error) {
    return error instanceof PurchaseCancelled ? "cancelled" : "unavailable";
  }
}
