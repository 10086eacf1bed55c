import { defineConfig } from "@playwright/test";

import { chromiumLaunchOptions } from "../dev/chromium";

const PORT = Number(process.env.PREVIEW_PORT ?? 8391);

export default defineConfig({
  outputDir: "../test-results",
  fullyParallel: true,
  forbidOnly: true,
  workers: "75%",
  timeout: 240_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions: chromiumLaunchOptions,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/Chicago",
  },
  projects: [
    { name: "light" },
    { name: "dark", testMatch: "states/*.spec.ts", use: { colorScheme: "dark" } },
    {
      name: "spanish-small",
      testMatch: "states/*.spec.ts",
      use: { locale: "es-US", viewport: { width: 320, height: 568 }, usesLongestValues: true },
    },
  ],
  webServer: {
    command: `http-server ../dev/dist -a 127.0.0.1 -p ${PORT} -c-1 --silent`,
    port: PORT,
  },
});
