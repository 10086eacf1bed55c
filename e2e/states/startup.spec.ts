import { test } from "../support/fixtures";

const CAUSE_BY_FAULT = { open: "cannotOpen", version: "newerVersion", read: "unexpected" };

test("start-up errors", async ({ app, page, captureState }) => {
  for (const [fault, cause] of Object.entries(CAUSE_BY_FAULT)) {
    await page.goto(`/?fault=${fault}`);
    await app.expectText(`startup.${cause}.title`);
    await captureState(`startup-${fault}-fault`);
  }
});
