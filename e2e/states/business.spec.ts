import { test } from "../support/fixtures";

test("first run", async ({ app, page, captureState }) => {
  await page.goto("/");
  await app.fillField("field.ownerRate", "30.00");
  await captureState("business-first-run");

  await app.pressRow(app.t("currency.title"));
  await captureState("business-currency-list");
  await app.fillField("currency.search", "peso");
  await captureState("business-currency-search");
  await app.press("common.close");
  await page.getByRole("radio", { name: "ARS" }).waitFor({ state: "detached" });

  await app.press("overhead.open");
  await app.fillField("overhead.monthlyBills", "310");
  await app.fillField("overhead.jobsPerMonth", "42");
  await app.scrollToHeading("business.usualCosts");
  await captureState("business-overhead-worksheet");

  await app.fillField("field.ownerRate", "30 an hour");
  await app.scrollToHeading("business.yourBusiness");
  await captureState("business-field-error");
});

test("business defaults", async ({ app, page, captureState }) => {
  await app.startWithBackup();
  await app.openTab("Settings");
  await captureState("settings-free");
  await app.pressRow(app.t("legal.privacy.title"));
  await captureState("settings-privacy");
  await app.goBack();

  await app.pressRow(app.t("business.title"));
  await captureState("business-later-edit");

  await app.pressRow(app.t("currency.title"));
  await page.getByRole("radio", { name: "AED" }).click();
  await captureState("business-currency-confirmation");
  await app.answerDialog(0);

  await app.pressRow(app.t("currency.title"));
  await app.fillField("currency.search", "jpy");
  await page.getByRole("radio", { name: "JPY" }).click();
  await app.expectText("currency.refused", {
    code: "JPY",
    currentCode: app.usesLongestValues ? "CAD" : "USD",
  });
  await captureState("business-currency-refused");
  await app.expireToast();

  await app.scrollToHeading("category.travel");
  await captureState("business-travel-and-fees");
});

test("crew", async ({ app, captureState }) => {
  await app.startWithBackup();
  await app.openTab("Settings");
  await app.pressRow(app.t("crew.title"));
  await captureState("business-crew-listed-and-archived");

  await app.pressRow("Weekday crew");
  await captureState("business-crew-editing");
});
