import { test } from "../support/fixtures";

test("new quote", async ({ app, captureState }) => {
  await app.startWithBackup();
  await app.press("editor.newQuote");
  await captureState("editor-no-hours");

  await app.fillField("editor.nicknameLabel", "l");
  await captureState("editor-client-suggestions");

  await app.pressRow("Maple St");
  await app.fillField("labor.yourHours", "3");
  await app.fillField("distanceUnit.mi", "20");
  await app.getControl("radio", "status.quote").evaluate((radio) => radio.scrollIntoView(false));
  await app.press("editor.useTarget");
  await captureState("editor-at-target");

  await app.scrollToHeading("editor.feesAndMargin");
  await captureState("editor-fees");
  await app.scrollToHeading("editor.breakdown");
  await captureState("editor-breakdown-and-notes");

  await app.press("crew.add");
  await captureState("editor-crew-picker");
  await app.pressRow("Weekday crew");
  await app.fillAmount("field.price", 205);
  await app.scrollToHeading("category.labor");
  await captureState("editor-several-workers-below-target");

  await app.press("crew.remove");
  await app.expectText("labor.removeTitle");
  await captureState("editor-remove-worker");
  await app.press("common.close");
  await app.getControl("heading", "labor.removeTitle").waitFor({ state: "detached" });

  await app.fillField("labor.yourHours", "2:30");
  await app.fillField("field.supplies", "-4");
  await captureState("editor-invalid-fields");

  await app.goBack();
  await app.press("editor.calculator");
  await app.getControl("button", "draft.startBlank").scrollIntoViewIfNeeded();
  await captureState("editor-calculator-with-named-draft");
});

test("calculator", async ({ app, captureState }) => {
  await app.startWithBackup();
  await app.press("editor.calculator");
  await app.fillField("labor.yourHours", "3");
  await app.fillAmount("field.price", 100);
  await captureState("editor-below-break-even");

  await app.fillField("field.feePercent", "30");
  await app.fillField("field.targetMarginPercent", "75");
  await app.expectText("planError.feesAndMarginTooHigh");
  await captureState("editor-fees-and-margin-too-high");
});

test("editing at old rates", async ({ app, page, captureState }) => {
  await app.startWithBackup();
  await app.openTab("Settings");
  await app.pressRow(app.t("business.title"));
  await app.fillAmount("field.ownerRate", 34);
  await app.press("common.save");
  await app.openTab("Jobs");
  await app.pressRow("Blue door");
  await app.press("job.repeat");
  await captureState("job-repeated-at-new-rates");

  await page.goto("/?fault=write");
  await app.pressRow("Maple St");
  await app.press("job.edit");
  await app.expectText("editor.savedRates.message");
  await captureState("editor-old-rates");

  await app.press("common.save");
  await app.expectText("common.couldNotSave");
  await captureState("editor-could-not-save");
});
