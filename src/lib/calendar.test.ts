import { countDaysBetween, getMonthTimestampRange, shiftMonth } from "./calendar";

it("bounds a month at local midnights", () => {
  setTimeZone("Asia/Hong_Kong");

  expect(getMonthTimestampRange(new Date("2027-01-31T12:00:00Z"))).toEqual([
    "2026-12-31T16:00:00.000Z",
    "2027-01-31T16:00:00.000Z",
  ]);
});

it("shifts a month across a year", () => {
  expect(shiftMonth("2027-01", -5)).toBe("2026-08");
});

it("counts whole days across a daylight-saving change", () => {
  expect(countDaysBetween("2027-03-08", "2027-03-22")).toBe(14);
});
