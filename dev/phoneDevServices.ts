import { Alert, DevSettings } from "react-native";

import { findBusiness } from "@/db/businessRepository";
import { findEntitlement } from "@/db/entitlementRepository";
import { migrateDatabase } from "@/db/migrations";
import { phoneServices } from "@/services/phone/phoneServices";
import type { Services } from "@/services/services";

import { BILLING_MODES, createBillingFake } from "./billingFake";
import { writeDemoData } from "./demoData";

/** Returns the phone's services with fake billing, and adds their controls to the dev menu. */
export function createPhoneDevServices(): Services {
  const database = phoneServices.openDatabase();
  const billing = createBillingFake(
    migrateDatabase(database).ok ? findEntitlement(database) : null,
  );

  for (const mode of BILLING_MODES) {
    DevSettings.addMenuItem(`Billing: ${mode}`, () => billing.setMode(mode));
  }
  DevSettings.addMenuItem("Load demo data", () => {
    if (findBusiness(database)) return Alert.alert("Demo data loads only before the first run.");
    writeDemoData(database, new Date());
    DevSettings.reload();
  });
  return { ...phoneServices, billing };
}
