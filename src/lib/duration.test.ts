import { formatDuration } from "./duration";

it.each([
  ["0", "0 h"],
  ["0.75", "45 min"],
  ["3", "3 h"],
  ["2.30", "2 h 18 min"],
  ["2.33", "2 h 20 min"],
])("formats %s hours as %s", (hours, expected) => {
  expect(formatDuration(hours)).toBe(expected);
});
