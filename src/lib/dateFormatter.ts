import type { CalendarDate, CalendarMonth, Timestamp } from "./calendar";
import { memoizeByKey } from "./collections";

const DATE_STYLES = {
  weekday: { weekday: "short" },
  shortDay: { month: "short", day: "numeric" },
  shortDayWithYear: { month: "short", day: "numeric", year: "numeric" },
  longDay: { month: "long", day: "numeric" },
  longDayWithYear: { month: "long", day: "numeric", year: "numeric" },
  fullDay: { weekday: "long", month: "long", day: "numeric" },
  fullDayWithYear: { weekday: "short", month: "long", day: "numeric", year: "numeric" },
  shortMonth: { month: "short" },
  shortMonthWithYear: { month: "short", year: "numeric" },
  longMonth: { month: "long" },
  longMonthWithYear: { month: "long", year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export type DateFormatter = ReturnType<typeof createDateFormatter>;

export function createDateFormatter(locale: string) {
  // Constructing an Intl format is a slow native call on Hermes.
  const getFormat = memoizeByKey(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: "UTC" }),
  );

  function formatDate(date: CalendarDate, style: DateStyle): string {
    return getFormat(style).format(new Date(`${date}T12:00:00Z`));
  }

  return {
    formatDate,

    /** Includes the year only when date is not in the year of today. */
    formatDay(
      date: CalendarDate,
      style: "shortDay" | "longDay" | "fullDay",
      today: CalendarDate,
    ): string {
      const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
      return formatDate(date, isCurrentYear ? style : `${style}WithYear`);
    },

    formatMonth: (month: CalendarMonth, style: DateStyle) => formatDate(`${month}-01`, style),

    /** Formats the time of day in the device's time zone. */
    formatTime: (timestamp: Timestamp) =>
      new Intl.DateTimeFormat(locale, { hour: "numeric", minute: "2-digit" }).format(
        new Date(timestamp),
      ),
  };
}
