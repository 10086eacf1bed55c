import { multiplyRoundingHalfUp, type DecimalString } from "./decimal";

/** Formats non-negative hours as "2 h 18 min", rounded half up to a minute. */
export function formatDuration(hours: DecimalString): string {
  const totalMinutes = multiplyRoundingHalfUp(hours, 60);
  const wholeHours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (minutes === 0) return `${wholeHours} h`;
  return wholeHours === 0 ? `${minutes} min` : `${wholeHours} h ${minutes} min`;
}
