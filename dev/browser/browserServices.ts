import { findBusiness } from "@/db/businessRepository";
import { findEntitlement, saveEntitlement } from "@/db/entitlementRepository";
import { migrateDatabase } from "@/db/migrations";
import { PRO_PRODUCT_ID } from "@/domain/entitlement";
import type { Services } from "@/services/services";

import { BILLING_MODES, createBillingFake } from "../billingFake";
import { writeDemoData } from "../demoData";
import { openBrowserDatabase } from "./browserDatabase";
import { BrowserDatePicker, browserDialogs, showDialog } from "./browserDialogs";
import { browserDocumentPicker, browserPdfPrinter, browserSharing } from "./browserFiles";
import { injectFault } from "./faults";

/** Builds the preview's services from its URL parameters: data, plan, billing and fault. */
export async function createBrowserServices(): Promise<Services> {
  const parameters = new URLSearchParams(location.search);
  const usesDemoData = parameters.get("data") === "demo";
  const now = new Date();

  const database = await openBrowserDatabase(usesDemoData ? "cleanworth-demo" : "cleanworth");
  migrateDatabase(database);
  if (usesDemoData && !findBusiness(database)) writeDemoData(database, now);
  if (parameters.has("plan")) {
    const isPro = parameters.get("plan") === "pro";
    saveEntitlement(database, { isPro, productId: PRO_PRODUCT_ID, expiresAt: null }, now);
  }

  const billing = createBillingFake(findEntitlement(database));
  billing.setMode(BILLING_MODES.find((mode) => mode === parameters.get("billing")) ?? "succeed");

  return injectFault(parameters.get("fault"), {
    openDatabase: () => database,
    billing,
    sharing: browserSharing,
    documentPicker: browserDocumentPicker,
    pdfPrinter: browserPdfPrinter,
    dialogs: browserDialogs,
    openSubscriptionSettings: async () => {
      await showDialog("Store account", "A phone opens its subscriptions page here.", ["Close"]);
    },
    DatePicker: BrowserDatePicker,
  });
}
