import { expect } from "@playwright/test";

import { createI18n } from "@/i18n/i18n";

import { buildBackup, LONGEST_AMOUNT_FACTOR, replaceWithLongestValue } from "./backups";

/** Drives the preview by role and label. A `key` parameter is a translation key. */
export class AppPage {
  constructor(page, language, usesLongestValues) {
    this.page = page;
    this.t = createI18n(language).t;
    this.usesLongestValues = usesLongestValues;
  }

  getControl(role, key, values?) {
    return this.page.getByRole(role, { name: this.t(key, values), exact: true }).last();
  }

  press(key, values?) {
    return this.getControl("button", key, values).click();
  }

  /** Presses the first button whose label contains text. */
  pressRow(text) {
    return this.page.getByRole("button", { name: text }).first().click();
  }

  selectOption(key) {
    return this.getControl("radio", key).click();
  }

  fillField(key, text) {
    return this.getControl("textbox", key).fill(text);
  }

  fillAmount(key, amount) {
    return this.fillField(
      key,
      String(amount * (this.usesLongestValues ? LONGEST_AMOUNT_FACTOR : 1)),
    );
  }

  openTab(name) {
    return this.getControl("tab", `tabs.${name}`).click();
  }

  goBack() {
    return this.page.getByRole("link", { name: /back/i }).click();
  }

  /** Presses a button of the browser's stand-in for a system dialog: 0 cancels and 1 confirms. */
  answerDialog(buttonIndex) {
    return this.page.locator("dialog button").nth(buttonIndex).click();
  }

  expectText(key, values?) {
    return expect(
      this.page.getByText(this.t(key, values)).filter({ visible: true }).first(),
    ).toBeVisible();
  }

  scrollToHeading(key) {
    return this.getControl("heading", key).evaluate((heading) => heading.scrollIntoView());
  }

  /** Advances the clock past the longest toast. */
  expireToast() {
    return this.page.clock.fastForward(8000);
  }

  async pickFile(buttonKey, content) {
    const fileChooser = this.page.waitForEvent("filechooser");
    await this.pressRow(this.t(buttonKey));
    await (
      await fileChooser
    ).setFiles(
      content.path ?? {
        name: "backup.json",
        mimeType: "application/json",
        buffer: Buffer.from(content),
      },
    );
  }

  pickBackup(backup) {
    return this.pickFile(
      "restore.file.title",
      JSON.stringify(backup, this.usesLongestValues ? replaceWithLongestValue : undefined),
    );
  }

  async startWithoutJobs(query = "") {
    await this.page.goto(`/?${query}`);
    await this.fillAmount("field.ownerRate", 30);
    await this.press("firstRun.start");
    await this.expectText("jobs.emptyTitle");
    await this.expireToast();
  }

  /** Restores backup at first run. The default is the demo data. */
  async startWithBackup(query = "", backup?) {
    await this.page.goto(`/?${query}`);
    await this.pickBackup(backup ?? (await buildBackup()));
    await this.press("restore.firstRunConfirm");
    await expect(this.getControl("tab", "tabs.Jobs")).toBeVisible();
    await this.expireToast();
  }
}
