import { buildBackup, buildClient } from "../support/backups";
import { test } from "../support/fixtures";

const DEVIATION_BY_STATE = {
  "above-plan": { ownerHours: "2.75", tip: "15" },
  "below-plan": { ownerHours: "3.75", supplies: "14" },
  "small-differences": { supplies: "11", distance: "22" },
  "at-a-loss": { ownerHours: "4.5", distance: "31.5", otherCosts: "6" },
  "nothing-received": { amountReceived: "0" },
};

test("logged jobs", async ({ app, captureState }) => {
  const clients = Object.entries(DEVIATION_BY_STATE).map(([state, deviation]) =>
    buildClient(state, [deviation]),
  );
  await app.startWithBackup("", await buildBackup(clients));

  for (const state of Object.keys(DEVIATION_BY_STATE)) {
    await app.pressRow(state);
    await captureState(`job-logged-${state}`);
    await app.goBack();
  }
  await app.pressRow("below-plan");
  await app.scrollToHeading("reasons.title");
  await captureState("job-logged-table");
});

test("unlogged jobs", async ({ app, captureState }) => {
  await app.startWithBackup();
  await app.pressRow("Lake house");
  await captureState("job-quote-with-locked-pdf");
  await app.press("job.textQuote");
  await captureState("job-text-quote");
  await app.answerDialog(0);
  await app.goBack();

  await app.pressRow("Blue door");
  await captureState("job-planned");
  await app.press("common.moreActions");
  await captureState("job-menu");
  await app.press("job.delete");
  await captureState("job-delete-confirmation");
  await app.answerDialog(0);

  await app.press("job.wentAsPlanned");
  await captureState("job-went-as-planned");
});

test("quote PDF", async ({ app, page, captureState }) => {
  await app.startWithBackup("plan=pro");
  for (const [state, fault, indicator] of [
    ["shared", "", page.locator("dialog iframe")],
    ["busy", "hang", page.locator("[aria-busy=true]")],
    ["failed", "print", page.getByText(app.t("pdf.failed"))],
  ]) {
    await page.goto(`/?fault=${fault}`);
    await app.pressRow("Blue door");
    await app.press("job.quotePdf");
    await indicator.waitFor();
    await captureState(`job-pdf-${state}`);
  }
});

test("log actuals", async ({ app, page, captureState }) => {
  await app.startWithBackup();
  await page.goto("/?fault=write");
  await app.pressRow("Blue door");
  await app.press("job.logActuals");
  await captureState("actuals-prefilled");

  await app.fillAmount("field.supplies", 14);
  await app.fillField("labor.yourHours", "3.75");
  await captureState("actuals-changed");

  await app.press("crew.add");
  await app.pressRow("Weekend crew");
  await captureState("actuals-added-worker");

  await app.fillField("field.amountReceived", "");
  await app.expectText("actuals.noAmount");
  await captureState("actuals-blank-amount");

  await app.fillAmount("field.amountReceived", 170);
  await app.scrollToHeading("payment.title");
  await captureState("actuals-overpaid");
  await app.press("common.save");
  await app.expectText("common.couldNotSave");
  await captureState("actuals-could-not-save");
  await app.expireToast();

  await app.fillField("field.supplies", "1.234");
  await app.fillField("labor.yourHours", "25");
  await captureState("actuals-field-errors");
});
