import { addMonths } from "date-fns/addMonths";

import { PRO_PRODUCT_ID, type Entitlement } from "@/domain/entitlement";
import { PurchaseCancelled, Unavailable, type Billing } from "@/services/billing";

export const BILLING_MODES = ["succeed", "offline", "refuse", "slow"] as const;

type BillingMode = (typeof BILLING_MODES)[number];

/** Longer than the app's 10-second timeout. */
const SLOW_RESPONSE_MS = 15_000;

const NO_SUBSCRIPTION: Entitlement = { isPro: false, productId: PRO_PRODUCT_ID, expiresAt: null };

/** Simulates a store account that holds initialEntitlement. A subscription does not renew. */
export function createBillingFake(
  initialEntitlement: Entitlement | null,
): Billing & { setMode: (mode: BillingMode) => void } {
  let mode: BillingMode = "succeed";
  let entitlement = initialEntitlement ?? NO_SUBSCRIPTION;

  async function connectToStore(): Promise<void> {
    if (mode === "offline") throw new Unavailable("The billing fake is in offline mode");
    if (mode === "slow") await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  }

  async function findActiveSubscription(): Promise<Entitlement | null> {
    await connectToStore();
    const { isPro, expiresAt } = entitlement;
    return isPro && (expiresAt === null || Date.parse(expiresAt) > Date.now()) ? entitlement : null;
  }

  return {
    setMode: (newMode) => {
      mode = newMode;
    },
    async getProduct() {
      await connectToStore();
      return "$4.99";
    },
    async purchase(productId) {
      await connectToStore();
      if (mode === "refuse") throw new PurchaseCancelled("The billing fake is in refuse mode");
      entitlement = { isPro: true, productId, expiresAt: addMonths(new Date(), 1).toISOString() };
      return entitlement;
    },
    restore: findActiveSubscription,
    refresh: async () => (await findActiveSubscription()) ?? NO_SUBSCRIPTION,
  };
}
