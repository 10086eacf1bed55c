import { render, screen } from "@testing-library/react-native";

import { App } from "@/App";
import { findEntitlement, saveEntitlement } from "@/db/entitlementRepository";

import { advanceTime } from "./actions";
import { configureDevice } from "./device";
import { createTestDatabase } from "./testDatabase";
import { createBillingFake } from "../../dev/billingFake";
import { observeStatements } from "../../dev/observeStatements";

export const PRO_ENTITLEMENT = {
  isPro: true,
  productId: "cleanworth_pro_monthly",
  expiresAt: null,
};

/**
 * Renders the whole App on real SQLite, and returns its fakes. options also takes the options of
 * createTestDatabase and configureDevice. Dialogs are confirmed unless a test says otherwise.
 */
export async function renderApp({
  entitlement = null,
  billingMode = "succeed",
  services = {},
  ...options
} = {}) {
  const database = options.database ?? (await createTestDatabase(options));
  if (entitlement) saveEntitlement(database, entitlement, new Date());
  configureDevice(options);

  const onStatement = jest.fn();
  const pickDate = jest.fn();
  const fakes = {
    openDatabase: () => observeStatements(database, onStatement),
    billing: createBillingFake(findEntitlement(database)),
    sharing: { shareText: jest.fn(), shareFile: jest.fn() },
    documentPicker: { pickDocument: jest.fn(), readText: jest.fn(), releaseDocument: jest.fn() },
    pdfPrinter: { printHtml: jest.fn().mockResolvedValue("JVBERi0=") },
    dialogs: { confirm: jest.fn().mockResolvedValue(true) },
    openSubscriptionSettings: jest.fn(),
    DatePicker: ({ onChange, renderTrigger }) => renderTrigger(() => onChange(pickDate())),
    ...services,
  };
  fakes.billing.setMode(billingMode);

  render(<App services={fakes} />);
  await advanceTime(1000);
  return { ...fakes, database, onStatement, pickDate };
}

/** Closes the app and launches it again, as the system or a reinstall does. */
export function relaunchApp(options) {
  screen.unmount();
  return renderApp(options);
}
