import { AxeBuilder } from "@axe-core/playwright";
import { expect, test as base } from "@playwright/test";

import { AppPage } from "./AppPage";
import { START_TIME } from "./backups";

/** Longer than the slowest animation, so that no state is captured halfway. */
const SETTLE_MS = 450;

const MIN_TOUCH_TARGET = 44;

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).exclude("iframe").setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function listSmallTouchTargets(page) {
  return page
    .locator("[role=button], [role=radio], [role=switch], [role=tab]")
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => control.ariaLabel),
      MIN_TOUCH_TARGET,
    );
}

function listClippedNumberInputs(page) {
  return page
    .locator("input[inputmode=decimal]")
    .evaluateAll((inputs) =>
      inputs
        .filter((input) => input.scrollWidth > input.clientWidth)
        .map((input) => input.ariaLabel),
    );
}

export const test = base.extend({
  usesLongestValues: [false, { option: true }],
  screenshotDirectory: [null, { option: true }],

  /** Fails the test when the page logs a warning or an error. */
  app: async ({ page, locale, usesLongestValues }, provide) => {
    const problems = [];
    page.on("pageerror", (error) => problems.push(error.message));
    page.on("console", (message) => {
      if (["warning", "error"].includes(message.type())) problems.push(message.text());
    });
    await page.clock.install({ time: START_TIME });

    await provide(new AppPage(page, locale.slice(0, 2), usesLongestValues));

    expect(problems.filter((problem) => !problem.includes("Fault injected"))).toEqual([]);
  },

  /** Saves a screenshot of the current state or, with no screenshotDirectory, audits it. */
  captureState: async ({ page, screenshotDirectory }, provide, testInfo) => {
    await provide(async (stateName) => {
      await page.waitForTimeout(SETTLE_MS);
      if (screenshotDirectory) {
        await page.screenshot({
          path: `${screenshotDirectory}/${testInfo.project.name}/${stateName}.png`,
        });
      } else {
        expect.soft(await listSeriousViolations(page), stateName).toEqual([]);
        expect.soft(await listSmallTouchTargets(page), stateName).toEqual([]);
        expect.soft(await listClippedNumberInputs(page), stateName).toEqual([]);
      }
    });
  },
});
