import fixture from "@tests/fixtures/backup-format-1.json";

import { parseBackupFile } from "./parseBackupFile";

const FIXTURE_TEXT = JSON.stringify(fixture, null, 2);
const UNKNOWN_ID = "00000000-0000-4000-8000-00000000ffff";

function editFixture(applyEdit) {
  const backup = JSON.parse(FIXTURE_TEXT);
  applyEdit(backup);
  return JSON.stringify(backup);
}

function reverseKeys(_key, value) {
  const isRecord = typeof value === "object" && value !== null && !Array.isArray(value);
  return isRecord ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

it.each([
  ["no changes", FIXTURE_TEXT],
  ["a byte-order mark", `\uFEFF${FIXTURE_TEXT}`],
  ["Windows line ends", FIXTURE_TEXT.replaceAll("\n", "\r\n")],
  ["tab indentation", JSON.stringify(fixture, null, "\t")],
  ["reordered keys", JSON.stringify(fixture, reverseKeys)],
  ["an unknown key", editFixture((backup) => (backup.jobs[0].color = "blue"))],
  ["an entitlement", editFixture((backup) => (backup.entitlement = { isPro: true }))],
  ["timestamps with an offset", FIXTURE_TEXT.replaceAll("12:00:00.000Z", "17:30:00+05:30")],
  ["timestamps without milliseconds", FIXTURE_TEXT.replaceAll(".000Z", "Z")],
  ["trailing zeros in a decimal", editFixture((backup) => (backup.jobs[0].planDistance = "20.00"))],
])("reads the same backup from a file with %s", (_name, text) => {
  expect(parseBackupFile(text)).toEqual({ ok: true, value: fixture });
});

it("clears a sourceJobId that names no job", () => {
  const text = editFixture((backup) => (backup.jobs[1].sourceJobId = UNKNOWN_ID));

  expect(parseBackupFile(text).value.jobs[1].sourceJobId).toBeNull();
});

it.each([
  ["truncated JSON", "damaged", FIXTURE_TEXT.slice(0, 4000)],
  ["a header alone", "damaged", '{"formatVersion":1}'],
  ["another app's JSON", "notABackup", '{"version":3,"invoices":[]}'],
  ["a photo", "notABackup", "\uFFFD\uFFFD\0\x10JFIF\0"],
  ["an empty file", "notABackup", ""],
  ["a newer version", "newerVersion", editFixture((backup) => (backup.formatVersion = 2))],
])("refuses %s as %s", (_name, error, text) => {
  expect(parseBackupFile(text)).toEqual({ ok: false, error });
});

it.each([
  ["a missing worker", (backup) => backup.workers.pop()],
  ["a missing client", (backup) => backup.clients.pop()],
  ["labor for a missing job", (backup) => backup.jobs.pop()],
  ["a job without labor", (backup) => backup.jobLabor.pop()],
  ["an impossible date", (backup) => (backup.jobs[0].date = "2027-02-29")],
  ["an impossible offset", (backup) => (backup.exportedAt = "2027-01-08T18:12:00+99:99")],
  ["a version in quotes", (backup) => (backup.formatVersion = "1")],
  ["letters in a decimal", (backup) => (backup.jobs[0].planDistance = "abc")],
  ["no owner", (backup) => (backup.workers[0].isOwner = false)],
  ["two owners", (backup) => (backup.workers[1].isOwner = true)],
  ["a repeated job id", (backup) => backup.jobs.push(backup.jobs[0])],
  [
    "one worker twice on a job",
    (backup) => backup.jobLabor.push({ ...backup.jobLabor[0], id: UNKNOWN_ID }),
  ],
  ["nicknames that differ only in case", (backup) => (backup.clients[1].nickname = "MAPLE ST")],
  ["a logged job without actuals", (backup) => (backup.jobs[0].amountReceived = null)],
  ["a logged job without actual hours", (backup) => (backup.jobLabor[0].actualHours = null)],
  ["a quote with actuals", (backup) => (backup.jobs[9].actualFee = 0)],
  ["a negative amount", (backup) => (backup.jobs[0].quotedPrice = -1)],
  ["a fraction of a minor unit", (backup) => (backup.jobs[0].quotedPrice = 149.75)],
  ["25 hours", (backup) => (backup.jobLabor[0].planHours = "25")],
  [
    "a fee and margin of 100%",
    (backup) => Object.assign(backup.jobs[0], { feePercent: "20", targetMarginPercent: "80" }),
  ],
  ["an unknown currency", (backup) => (backup.settings.currency = "ZZZ")],
  ["U+0000 in a note", (backup) => (backup.jobs[0].notes = "a\0b")],
])("refuses a backup with %s as damaged", (_name, applyEdit) => {
  expect(parseBackupFile(editFixture(applyEdit))).toEqual({ ok: false, error: "damaged" });
});
