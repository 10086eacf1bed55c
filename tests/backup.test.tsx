import { screen } from "@testing-library/react-native";

import { findEntitlement } from "@/db/entitlementRepository";
import { listAllJobs } from "@/db/jobRepository";

import fixture from "./fixtures/backup-format-1.json";
import {
  enterQuote,
  fillFields,
  getButton,
  getField,
  goBack,
  openSettingsRow,
  openTab,
  pressButton,
  returnToForegroundAt,
  sendToBackground,
  stubPickedFile,
} from "./support/actions";
import { PRO_ENTITLEMENT, renderApp } from "./support/renderApp";
import { dumpTables } from "./support/testDatabase";

const STORED_JOBS = [{ nickname: "Oak Ave" }];

async function pickBackup({ documentPicker }, backup = fixture) {
  stubPickedFile(documentPicker, JSON.stringify(backup));
  await openSettingsRow("Restore a backup");
}

async function restoreFile(app, backup) {
  await pickBackup(app, backup);
  await pressButton("Replace with this backup");
}

describe("restoring", () => {
  it("first compares the file with the phone", async () => {
    await pickBackup(await renderApp({ jobs: STORED_JOBS }));

    expect(screen.getByText(/^Exported January 8, 2027 at 12:12/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Jobs: On this phone 1, In the backup 10")).toBeOnTheScreen();
    expect(screen.getByText("1 job on this phone is not in this backup.")).toBeOnTheScreen();
  });

  it("changes nothing when cancelled", async () => {
    const app = await renderApp({ jobs: STORED_JOBS });
    const tablesBefore = dumpTables(app.database);

    await pickBackup(app);
    await pressButton("Cancel");

    expect(dumpTables(app.database)).toEqual(tablesBefore);
  });

  it("clears the draft and the filters", async () => {
    const app = await renderApp({ jobs: STORED_JOBS });
    await fillFields({ "Search nicknames and notes": "Oak" });
    await enterQuote();
    await goBack();

    await restoreFile(app);

    expect(getField("Search nicknames and notes")).toHaveDisplayValue("");
    expect(screen.queryByText("Resume your draft")).toBeNull();
  });

  it("updates a tab that was already open", async () => {
    const app = await renderApp({ jobs: STORED_JOBS });
    await openTab("Clients");

    await restoreFile(app);
    await openTab("Clients");

    expect(getButton(/^Lake house,/)).toBeOnTheScreen();
  });

  it.each([
    ["grants", null, true],
    ["removes", PRO_ENTITLEMENT, false],
  ])("never %s Pro", async (_verb, entitlement, isProInFile) => {
    const app = await renderApp({ entitlement, billingMode: "offline" });

    await restoreFile(app, { ...fixture, entitlement: { ...PRO_ENTITLEMENT, isPro: isProInFile } });

    expect(screen.getByText("Backup restored")).toBeOnTheScreen();
    expect(findEntitlement(app.database)).toEqual(entitlement);
  });
});

describe("a refused file", () => {
  it.each([
    [{ invoices: [] }, "This file is not a backup"],
    [{ formatVersion: 1 }, "This backup is damaged"],
    [{ formatVersion: 2 }, "This backup was made by a newer version"],
  ])("names the cause for %j, and changes nothing", async (content, title) => {
    const app = await renderApp({ jobs: STORED_JOBS });
    const tablesBefore = dumpTables(app.database);

    await pickBackup(app, content);

    expect(screen.getByRole("header", { name: title })).toBeOnTheScreen();
    expect(dumpTables(app.database)).toEqual(tablesBefore);
  });

  it("is not read when it is over 64 MB", async () => {
    const { documentPicker } = await renderApp();
    stubPickedFile(documentPicker, "", 64 * 1024 * 1024 + 1);

    await openSettingsRow("Restore a backup");

    expect(
      screen.getByRole("header", { name: "This file is larger than 64 MB" }),
    ).toBeOnTheScreen();
    expect(documentPicker.readText).not.toHaveBeenCalled();
  });

  it("can be picked again after a read error", async () => {
    const app = await renderApp();
    app.documentPicker.readText.mockRejectedValueOnce(new Error("The file is still downloading"));
    await pickBackup(app);

    await pressButton("Choose another file");

    expect(getButton("Replace with this backup")).toBeOnTheScreen();
  });
});

describe("Undo restore", () => {
  it("brings back the replaced jobs", async () => {
    const app = await renderApp({ jobs: STORED_JOBS });
    const jobsBefore = listAllJobs(app.database);
    await restoreFile(app);

    await openSettingsRow("Undo restore");
    await pressButton("Bring back earlier records");

    expect(listAllJobs(app.database)).toEqual(jobsBefore);
  });

  it("still offers the original jobs after a second restore", async () => {
    const app = await renderApp({ jobs: STORED_JOBS });
    const jobsBefore = listAllJobs(app.database);
    await restoreFile(app);
    await restoreFile(app);

    await openTab("Settings");
    await pressButton(/^Undo restore, .* 1 job$/);
    await pressButton("Bring back earlier records");

    expect(listAllJobs(app.database)).toEqual(jobsBefore);
  });

  it("can itself be undone", async () => {
    const app = await renderApp({ jobs: STORED_JOBS });
    await restoreFile(app);
    await openSettingsRow("Undo restore");
    await pressButton("Bring back earlier records");

    await openSettingsRow("Undo restore");
    await pressButton("Bring back earlier records");

    expect(listAllJobs(app.database)).toHaveLength(10);
  });

  it("is still offered on the thirtieth day", async () => {
    await restoreFile(await renderApp({ jobs: STORED_JOBS }));

    await returnToForegroundAt("2027-02-25T15:00:00Z");
    await openTab("Settings");

    expect(screen.getByText("Undo restore")).toBeOnTheScreen();
  });

  it("is gone, with its data, after 30 days", async () => {
    const app = await renderApp({ jobs: STORED_JOBS });
    await restoreFile(app);

    await returnToForegroundAt("2027-02-25T16:00:00Z");
    await openTab("Settings");
    await sendToBackground();

    expect(screen.queryByText("Undo restore")).toBeNull();
    expect(dumpTables(app.database).undoSnapshots).toEqual([]);
  });
});

describe("exporting", () => {
  it.each([
    ["Export backup", "Cleanworth backup 2027-01-26.json"],
    ["Export jobs as a spreadsheet", "Cleanworth jobs 2027-01-26.csv"],
  ])("names the file of %s by date", async (title, name) => {
    const { sharing } = await renderApp({ jobs: STORED_JOBS });

    await openSettingsRow(title);

    expect(sharing.shareFile.mock.lastCall[0].name).toBe(name);
  });

  it.each(["Export backup", "Export jobs as a spreadsheet"])(
    "shows the busy state before %s reads the jobs",
    async (title) => {
      const { onStatement } = await renderApp({ jobs: STORED_JOBS });
      await openTab("Settings");
      let wasBusy = false;
      onStatement.mockImplementationOnce(
        () => (wasBusy = screen.queryByText("Preparing the file…") !== null),
      );

      await openSettingsRow(title);

      expect(wasBusy).toBe(true);
    },
  );

  it("reports a failure, and records no export", async () => {
    const { sharing } = await renderApp();
    sharing.shareFile.mockRejectedValue(new Error("No space left on device"));

    await openSettingsRow("Export backup");

    expect(screen.getByText(/^Could not make the file/)).toBeOnTheScreen();
    expect(getButton("Export backup, Keep a copy off this phone")).toBeOnTheScreen();
  });
});

describe("the backup reminder", () => {
  const DAY_29 = "2027-02-24T16:00:00Z";
  const DAY_30 = "2027-02-25T16:00:00Z";
  const isReminderShown = () => screen.queryByText("Your latest jobs have no backup.") !== null;

  it.each([
    ["appears after 10 changed jobs and 30 days", 10, DAY_30, true],
    ["waits for the tenth changed job", 9, DAY_30, false],
    ["waits for the thirtieth day", 10, DAY_29, false],
  ])("%s", async (_name, jobCount, time, expected) => {
    await renderApp({ jobs: Array(jobCount).fill({}) });

    await returnToForegroundAt(time);

    expect(isReminderShown()).toBe(expected);
  });

  it.each(["Dismiss backup reminder", "Export backup"])(
    "goes away after %s",
    async (buttonName) => {
      await renderApp({ jobs: Array(10).fill({}) });
      await returnToForegroundAt(DAY_30);

      await pressButton(buttonName);

      expect(isReminderShown()).toBe(false);
    },
  );
});
