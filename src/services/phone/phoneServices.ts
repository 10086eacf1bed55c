import { Platform } from "react-native";

import type { Services } from "../services";
import { AndroidDatePicker } from "./AndroidDatePicker";
import { openDatabase } from "./database";
import { dialogs } from "./dialogs";
import { documentPicker } from "./documentPicker";
import { IosDatePicker } from "./IosDatePicker";
import { pdfPrinter } from "./pdfPrinter";
import { createSharing } from "./sharing";
import { openSubscriptionSettings } from "./subscriptionSettings";

/** The entry point chooses billing. */
export const phoneServices: Omit<Services, "billing"> = {
  openDatabase,
  sharing: createSharing(),
  documentPicker,
  pdfPrinter,
  dialogs,
  openSubscriptionSettings,
  DatePicker: Platform.OS === "ios" ? IosDatePicker : AndroidDatePicker,
};
