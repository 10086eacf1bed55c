import { US_FORMAT } from "@tests/support/builders";

import { stepHoursField } from "./laborFields";

it.each([
  ["", 1, "0.25"],
  ["", -1, ""],
  ["0.25", -1, ""],
  ["2.3", 1, "2.5"],
  ["2.3", -1, "2.25"],
  ["24", 1, "24"],
  ["abc", 1, "abc"],
])("steps %j by %d to %j", (text, direction, expected) => {
  expect(stepHoursField(text, direction, US_FORMAT)).toBe(expected);
});
