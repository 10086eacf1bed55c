import type { Entitlement } from "@/domain/entitlement";

/** Thrown by any Billing call when the store cannot be reached. */
export class Unavailable extends Error {}

/** Thrown by Billing.purchase when the user closes the store's sheet without paying. */
export class PurchaseCancelled extends Error {}

export type Billing = {
  /** Resolves to the store's localized monthly price, such as "$4.99". */
  getProduct(): Promise<string>;
  purchase(productId: string): Promise<Entitlement>;
  /** Resolves to null when the store account has no purchase to restore. */
  restore(): Promise<Entitlement | null>;
  refresh(): Promise<Entitlement>;
};

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new Unavailable("No store binding is configured"));
}

/** The Billing of a build that has no store binding. It never grants Pro. */
export const unavailableBilling: Billing = {
  getProduct: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  refresh: rejectAsUnavailable,
};
