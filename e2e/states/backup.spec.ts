import { writeFile } from "node:fs/promises";

import { buildBackup, buildClient } from "../support/backups";
import { test } from "../support/fixtures";

const CONTENT_BY_REFUSAL = { damaged: '{"formatVersion":1}', newerVersion: '{"formatVersion":2}' };

test("restore and undo", async ({ app, page, captureState }) => {
  await app.startWithBackup("fault=hang");
  await app.openTab("Settings");
  await app.pressRow(app.t("backup.export"));
  await captureState("backup-exporting");

  await app.pickBackup(await buildBackup([buildClient("Maple St", [{}, {}, {}])]));
  await app.expectText("restore.warning");
  await captureState("backup-confirmation");

  // The restore starts in an animation frame, so holding the frames holds its busy state.
  const frames = await page.evaluateHandle(() => {
    const state = { request: window.requestAnimationFrame, callbacks: [] };
    window.requestAnimationFrame = (callback) => state.callbacks.push(callback);
    return state;
  });
  await app.getControl("button", "restore.file.confirm").dispatchEvent("click");
  await app.expectText("restore.restoring");
  await captureState("backup-restoring");
  await frames.evaluate(({ request, callbacks }) => {
    window.requestAnimationFrame = request;
    callbacks.forEach((callback) => request(callback));
  });
  await app.expectText("restore.file.done");
  await captureState("backup-restored");

  await app.expireToast();
  await app.openTab("Settings");
  await app.scrollToHeading("settings.data");
  await captureState("backup-undo-available");
  await app.pressRow(app.t("restore.undo.title"));
  await app.expectText("restore.warning");
  await captureState("backup-undo-confirmation");
});

test("refused files", async ({ app, page, captureState }, testInfo) => {
  const oversizedFile = { path: testInfo.outputPath("video.mp4") };
  await writeFile(oversizedFile.path, Buffer.alloc(65 * 1024 * 1024));

  await page.goto("/");
  await app.pickFile("restore.file.title", "shopping list");
  await app.expectText("restore.refusal.notABackup.title");
  await captureState("backup-refused-notABackup");

  for (const [cause, content] of Object.entries({
    ...CONTENT_BY_REFUSAL,
    tooLarge: oversizedFile,
  })) {
    await app.pickFile("restore.chooseAnother", content);
    await app.expectText(`restore.refusal.${cause}.title`);
    await captureState(`backup-refused-${cause}`);
  }

  await app.goBack();
  await app.pickBackup(await buildBackup());
  await app.expectText("restore.firstRunConfirm");
  await captureState("backup-first-run-confirmation");
});
