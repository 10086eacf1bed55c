import { useSyncExternalStore } from "react";

import { getCalendarDate, type CalendarDate } from "@/lib/calendar";

import { subscribeToForeground } from "./appState";

/** Returns the device's date, re-read on each render and when the app returns to the foreground. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToForeground, () => getCalendarDate(new Date()));
}
