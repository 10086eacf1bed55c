import { defineConfig } from "@playwright/test";

import e2eConfig from "./playwright.config";

export default defineConfig({
  ...e2eConfig,
  testDir: "states",
  use: { ...e2eConfig.use, deviceScaleFactor: 2, screenshotDirectory: "screenshots" },
});
