import { test } from "../support/fixtures";

test("empty states", async ({ app, captureState }) => {
  await app.startWithoutJobs();
  await captureState("jobs-empty");

  await app.press("editor.calculator");
  await app.fillField("labor.yourHours", "2.30");
  await captureState("editor-labor-only");
  await app.goBack();

  await app.openTab("Clients");
  await captureState("clients-empty");

  await app.openTab("Settings");
  await app.pressRow(app.t("crew.title"));
  await captureState("business-crew-empty");
});
