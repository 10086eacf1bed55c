import { readFile } from "node:fs/promises";

import { expect } from "@playwright/test";

import { test } from "./support/fixtures";

async function downloadText(app, buttonLabel) {
  const download = app.page.waitForEvent("download");
  await app.pressRow(buttonLabel);
  return readFile(await (await download).path(), "utf8");
}

async function restoreFixture(app) {
  await app.page.goto("/");
  await app.pickFile("restore.file.title", { path: "tests/fixtures/backup-format-1.json" });
  await app.press("restore.firstRunConfirm");
}

test("a quote that is saved after the first run is in Jobs after a reload", async ({
  app,
  page,
}) => {
  await app.startWithoutJobs();
  await app.press("editor.newQuote");
  await app.fillField("editor.nicknameLabel", "Maple St");
  await app.fillField("labor.yourHours", "3");
  await app.press("editor.useTarget");
  await app.press("common.save");
  await app.goBack();

  await page.reload();

  await expect(
    page.getByRole("button", { name: "Maple St, Tuesday, January 26, Quote, $112.50" }),
  ).toBeVisible();
});

test("one tap and the hours show a price", async ({ app, page }) => {
  await app.startWithoutJobs();

  await app.press("editor.calculator");
  await page.keyboard.type("3");

  await expect(page.getByText("$112.50")).toBeInViewport();
});

test("a draft survives a reload", async ({ app, page }) => {
  await app.startWithoutJobs();
  await app.press("editor.newQuote");
  await app.fillField("editor.nicknameLabel", "Elm cottage");
  await app.goBack();
  await app.openTab("Clients");

  await page.reload();

  await expect(page.getByText("Elm cottage · not saved yet")).toBeVisible();
});

test("the demo data opens with underpriced clients", async ({ app, page }) => {
  await page.goto("/?data=demo");

  await app.openTab("Clients");

  await expect(page.getByRole("button", { name: "Underpriced" })).toHaveCount(2);
});

test("scrolling Jobs loads every page", async ({ app, page }) => {
  await app.startWithBackup();
  await page.mouse.move(150, 400);

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByRole("heading", { name: "August 2026" })).toBeVisible({ timeout: 500 });
  }).toPass();
});

test("the format 1 fixture restores, and exports with the same jobs", async ({ app }) => {
  const fixture = JSON.parse(await readFile("tests/fixtures/backup-format-1.json", "utf8"));
  await restoreFixture(app);
  await app.openTab("Settings");

  const exportedText = await downloadText(app, "Export backup");

  expect(JSON.parse(exportedText).jobs).toEqual(fixture.jobs);
});

test("the spreadsheet has a header and a row for each job", async ({ app }) => {
  await restoreFixture(app);
  await app.openTab("Settings");

  const csvText = await downloadText(app, "Export jobs as a spreadsheet");

  expect(csvText.split("\r\n")).toHaveLength(11);
});

test("Subscribe answers while the browser is offline", async ({ app, context }) => {
  await app.startWithBackup("billing=offline");
  await app.press("plan.goPro");
  await context.setOffline(true);

  await app.press("upgrade.subscribe");

  await app.expectText("upgrade.storeUnavailable");
});

for (const [reducedMotion, expected] of [
  ["reduce", true],
  ["no-preference", false],
]) {
  test(`the tab pill ${expected ? "jumps" : "slides"} with reduced motion set to ${reducedMotion}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await app.startWithoutJobs();
    const pill = page.getByRole("tablist").locator("> div").first();
    await page.clock.pauseAt("2027-01-26T17:00:00Z");

    await app.getControl("tab", "tabs.Settings").dispatchEvent("click");
    await app.expectText("plan.free");
    await page.clock.runFor(64);

    expect(await pill.evaluate((element) => element.style.left === "75%")).toBe(expected);
  });
}

test("the preview stays phone-wide in a desktop window", async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });

  await app.startWithoutJobs();

  expect((await page.locator("#root").boundingBox()).width).toBe(430);
});
