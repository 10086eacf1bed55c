import { buildBackup, buildClient } from "../support/backups";
import { test } from "../support/fixtures";

test("jobs list", async ({ app, page, captureState }) => {
  await app.startWithBackup();
  await captureState("jobs-list");
  await page.mouse.move(150, 400);
  await page.mouse.wheel(0, 330);
  await captureState("jobs-list-scrolled");

  await app.press("jobs.client");
  await captureState("jobs-client-picker");
  await page.getByRole("radio", { name: "Maple St" }).click();
  await app.selectOption("status.logged");
  await app.getControl("switch", "jobs.belowPlan").click();
  await captureState("jobs-filters-active");

  await app.fillField("jobs.search", "windows");
  await app.expectText("jobs.noMatchesTitle");
  await captureState("jobs-no-matches");
  await app.press("jobs.clearFilters");

  await app.press("editor.newQuote");
  await app.fillField("editor.nicknameLabel", "Elm cottage");
  await app.goBack();
  await captureState("jobs-draft-to-resume");
});

test("backup reminder on Pro", async ({ app, page, captureState }) => {
  await app.startWithBackup("plan=pro", {
    ...(await buildBackup()),
    exportedAt: "2026-10-01T12:00:00.000Z",
  });
  await captureState("jobs-pro");

  await page.clock.setSystemTime("2027-02-27T15:00:00Z");
  await page.reload();
  await app.expectText("backup.reminder");
  await captureState("jobs-backup-reminder");
});

test("free limit", async ({ app, captureState }) => {
  await app.startWithBackup(
    "",
    await buildBackup([buildClient("Maple St", [{}], { visitCount: 19, intervalDays: 1 })]),
  );
  await captureState("jobs-near-limit");

  await app.pressRow("Maple St");
  await app.press("job.repeat");
  await app.goBack();
  await app.expectText("plan.limitReached");
  await captureState("jobs-at-limit");

  await app.pressRow("Maple St");
  await app.press("job.repeat");
  await captureState("upgrade-at-limit");

  await app.press("upgrade.subscribe");
  await app.expectText("upgrade.nowPro");
  await captureState("upgrade-now-pro");
});
