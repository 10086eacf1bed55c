import Papa from "papaparse";

import { createI18n } from "@/i18n/i18n";
import { buildJob, buildLoggedJob, US_FORMAT } from "@tests/support/builders";

import { buildJobsCsv } from "./jobsCsv";

function buildCsv({
  job = buildLoggedJob({ hours: ["4.5"] }),
  nickname = "Maple St",
  format = US_FORMAT,
} = {}) {
  return buildJobsCsv(
    { jobs: [job], clients: [{ id: job.clientId, nickname }], currency: "USD" },
    format,
    createI18n("en").t,
  );
}

function readFirstRow(options) {
  return Papa.parse(buildCsv(options), { header: true }).data[0];
}

it("starts with a byte-order mark", () => {
  expect(buildCsv()).toMatch(/^\uFEFFDate,Client,Status,/);
});

it("writes plan and actual by category, with a loss as a plain negative number", () => {
  expect(buildCsv().split("\r\n")[1]).toBe(
    "2027-01-20,Maple St,Logged,USD,mi," +
      "3,20,149.75,90.00,10.00,10.00,0.00,5.00,4.79,29.96," +
      "4.5,20,149.75,135.00,10.00,10.00,0.00,5.00,4.79,-15.04,0.00,",
  );
});

it.each(["=1+1", "+1", "-2+3", "@SUM(A1)"])("writes the nickname %s as text", (nickname) => {
  expect(readFirstRow({ nickname }).Client).toBe(`'${nickname}`);
});

it("writes a multi-line formula in a note as text", () => {
  expect(readFirstRow({ job: buildJob({ notes: '=A1,"x"\nB' }) })["Note for the client"]).toBe(
    '\'=A1,"x"\nB',
  );
});

it("leaves the actuals of an unlogged job empty", () => {
  expect(readFirstRow({ job: buildJob() })).toMatchObject({
    "Profit (plan)": "29.96",
    "Profit (actual)": "",
    Tip: "",
  });
});

it("uses semicolons and decimal commas on a decimal-comma phone", () => {
  expect(buildCsv({ format: { decimalSeparator: ",", currencyDigits: 2 } })).toContain(
    ";4,79;-15,04;",
  );
});

it.each([
  [0, "14975"],
  [3, "14.975"],
])("writes an amount with %d currency digits", (currencyDigits, expected) => {
  expect(
    readFirstRow({ format: { decimalSeparator: ".", currencyDigits } })["Revenue (plan)"],
  ).toBe(expected);
});

it("leaves out the private note", () => {
  expect(buildCsv({ job: buildJob({ privateNotes: "Gate code 4821" }) })).not.toContain("4821");
});
