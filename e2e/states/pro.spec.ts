import { buildBackup, buildClient } from "../support/backups";
import { test } from "../support/fixtures";

test("insights", async ({ app, captureState }) => {
  await app.startWithBackup("plan=pro");
  await app.openTab("Settings");
  await captureState("settings-pro");
  await app.openTab("Insights");
  await captureState("insights-full-month");
  await app.scrollToHeading("insights.earned");
  await captureState("insights-earnings-and-chart");

  await app.pressRow(`${app.t("jobs.month")},`);
  await captureState("insights-month-picker");
  await app.press("common.close");

  await app.press("insights.nextMonth");
  await captureState("insights-empty-month");
});

test("insights at a loss and on plan", async ({ app, captureState }) => {
  await app.startWithBackup(
    "plan=pro",
    await buildBackup([
      buildClient("Maple St", [{ amountReceived: "0" }, {}], { intervalDays: 30 }),
    ]),
  );
  await app.openTab("Insights");
  await captureState("insights-loss");

  await app.press("insights.previousMonth");
  await app.expectText("insights.nothingBelowPlan");
  await captureState("insights-nothing-below-plan");
});

test("upgrade", async ({ app, page, captureState }) => {
  await app.startWithBackup();
  await app.openTab("Insights");
  await captureState("insights-locked");

  await app.press("insights.unlock");
  await captureState("upgrade-ready");
  await app.press("upgrade.restorePurchases");
  await app.expectText("upgrade.nothingToRestore");
  await captureState("upgrade-nothing-to-restore");

  await page.goto("/?billing=slow");
  await app.press("plan.goPro");
  await app.expectText("upgrade.priceStatus.pending");
  await captureState("upgrade-loading-price");
  await app.press("upgrade.subscribe");
  await captureState("upgrade-purchasing");

  await page.goto("/?billing=offline");
  await app.press("plan.goPro");
  await app.expectText("upgrade.priceStatus.error");
  await captureState("upgrade-no-price");
  await app.press("upgrade.subscribe");
  await app.expectText("upgrade.storeUnavailable");
  await captureState("upgrade-offline");
});
