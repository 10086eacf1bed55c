import { getPaperSize } from "./paper";

it.each([
  ["US", "letter"],
  ["MX", "letter"],
  ["GB", "a4"],
  ["ES", "a4"],
  [null, "letter"],
])("maps regionCode %p to %s", (regionCode, expectedSize) => {
  expect(getPaperSize(regionCode)).toBe(expectedSize);
});
