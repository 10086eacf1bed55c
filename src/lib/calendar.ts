import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { lightFormat } from "date-fns/lightFormat";
import { startOfMonth } from "date-fns/startOfMonth";

/** YYYY-MM-DD, the same in every time zone. */
export type CalendarDate = string;

/** YYYY-MM. */
export type CalendarMonth = string;

/** A UTC instant in the format of Date.toISOString, so that text order is time order. */
export type Timestamp = string;

/** Returns the date of instant in the device's time zone. */
export function getCalendarDate(instant: Date): CalendarDate {
  return lightFormat(instant, "yyyy-MM-dd");
}

export function getCalendarMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

/** Returns local noon, which stays on date across daylight-saving and most time zone changes. */
export function getLocalNoon(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`);
}

export function shiftMonth(month: CalendarMonth, monthCount: number): CalendarMonth {
  return getCalendarMonth(getCalendarDate(addMonths(getLocalNoon(`${month}-01`), monthCount)));
}

/** Returns inclusive text bounds of the dates in month. The upper bound need not be a real date. */
export function getMonthDateBounds(month: CalendarMonth): [string, string] {
  return [`${month}-01`, `${month}-31`];
}

/** Returns the start (inclusive) and end (exclusive) of the local month that contains now. */
export function getMonthTimestampRange(now: Date): [Timestamp, Timestamp] {
  return [startOfMonth(now).toISOString(), startOfMonth(addMonths(now, 1)).toISOString()];
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(getLocalNoon(endDate), getLocalNoon(startDate));
}

/** Returns the time from start to now in 24-hour days, with a fraction. */
export function getElapsedDays(start: Timestamp, now: Date): number {
  return (now.getTime() - Date.parse(start)) / (24 * 60 * 60 * 1000);
}
