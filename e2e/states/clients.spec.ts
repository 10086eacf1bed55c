import { expect } from "@playwright/test";

import { buildBackup, buildClient } from "../support/backups";
import { test } from "../support/fixtures";

// A visit that goes as planned makes a profit of 29.96.
const CHART_CLIENTS = [
  buildClient("one-job", [{}]),
  buildClient("all-zeros", [{ otherCosts: "29.96" }], { visitCount: 4 }),
  buildClient("all-losses", [
    { otherCosts: "49.96" },
    { otherCosts: "79.96" },
    { otherCosts: "40" },
  ]),
  buildClient("one-large-loss", [{ otherCosts: "149.96" }, { otherCosts: "24.96" }]),
  buildClient("200-jobs", [{}, { ownerHours: "2.5" }, { ownerHours: "3.25" }], { visitCount: 200 }),
];

/** Returns the distance from the top of the highest bar in chart to the bottom of the lowest. */
function measureBarSpan(chart) {
  const barColors = ["rgb(37, 99, 235)", "rgb(245, 158, 11)", "rgb(239, 68, 68)"];
  const bars = [...chart.querySelectorAll("div")]
    .filter((element) => barColors.includes(getComputedStyle(element).backgroundColor))
    .map((element) => element.getBoundingClientRect());
  return Math.round(
    Math.max(...bars.map((bar) => bar.bottom)) - Math.min(...bars.map((bar) => bar.top)),
  );
}

test("clients list", async ({ app, captureState }) => {
  await app.startWithBackup();
  await app.openTab("Clients");
  await captureState("clients-list");

  for (const [state, nickname] of [
    ["no-jobs", "Corner flat"],
    ["none-logged", "Lake house"],
    ["many-jobs", "Hilltop condo"],
  ]) {
    await app.pressRow(nickname);
    await captureState(`client-${state}`);
    await app.goBack();
  }

  await app.fillField("clients.search", "zzz");
  await captureState("clients-no-matches");
});

test("underpriced client", async ({ app, captureState }) => {
  await app.startWithBackup();
  await app.openTab("Clients");
  const otherLabel = await app.page
    .getByRole("button", { name: "Blue door" })
    .getAttribute("aria-label");
  await app.pressRow("Maple St");
  await captureState("client-underpriced");

  await app.pressRow(app.t("suggestion.quoteAt", { price: "" }));
  await app.press("common.save");
  await app.expectText("editor.saved");
  await app.goBack();
  await app.expireToast();
  await captureState("client-already-quoted");

  await app.press("common.moreActions");
  await app.press("client.delete");
  await captureState("client-delete-with-jobs");
  await app.answerDialog(0);

  await app.press("common.moreActions");
  await app.press("client.rename");
  await app.fillField("field.nickname", otherLabel.split(",")[0].toUpperCase());
  await app.press("common.save");
  await app.expectText("fieldError.duplicateNickname");
  await captureState("client-rename-conflict");
});

test("flagged client whose price covers its costs", async ({ app, captureState }) => {
  await app.startWithBackup(
    "",
    await buildBackup([
      buildClient("Maple St", [{ amountReceived: "120" }, { amountReceived: "0" }], {
        quote: { price: "160" },
      }),
    ]),
  );
  await app.openTab("Clients");
  await app.pressRow("Maple St");
  await app.expectText("suggestion.coversCosts");
  await captureState("client-price-covers-costs");
});

test("the chart keeps its height for any profits", async ({ app, page, captureState }) => {
  await app.startWithBackup("", await buildBackup(CHART_CLIENTS));
  await app.openTab("Clients");

  for (const { quote } of CHART_CLIENTS) {
    await app.pressRow(quote.nickname);
    const chart = page.getByRole("img", { name: app.t("client.profitPerJob") });
    await chart.scrollIntoViewIfNeeded();
    expect((await chart.boundingBox()).height).toBe(130);
    await expect
      .poll(() => chart.evaluate(measureBarSpan))
      .toBe(quote.nickname === "all-zeros" ? 0 : 88);
    await captureState(`client-chart-${quote.nickname}`);
    await app.goBack();
  }
});
