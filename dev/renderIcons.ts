import { chromium } from "@playwright/test";

import { LOGO_PATH } from "@/constants/logo";
import { brandColors } from "@/constants/theme";

import { chromiumLaunchOptions } from "./chromium";

const IMAGE_SIZE = 1024;

const GRADIENT = `<linearGradient id="fill" x2="1" y2="1">
  <stop stop-color="${brandColors.logoGradientStart}"/>
  <stop offset="1" stop-color="${brandColors.gradientEnd}"/>
</linearGradient>`;
const LOGO = `<path d="${LOGO_PATH}" fill="${brandColors.onPrimary}" fill-rule="evenodd"/>`;

function drawBackground(cornerRadius: number): string {
  return `<rect width="100" height="100" rx="${cornerRadius}" fill="url(#fill)"/>`;
}

const SHAPES_BY_FILE_NAME = {
  "icon.png": drawBackground(0) + LOGO,
  "splash-icon.png": drawBackground(22.5) + LOGO,
  "adaptive-icon-background.png": drawBackground(0),
  // Android masks an adaptive icon to its central two thirds.
  "adaptive-icon-foreground.png": `<g transform="translate(19 19) scale(0.62)">${LOGO}</g>`,
};

/** Writes the icon and splash images in assets/ from the logo that the app draws. */
async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumLaunchOptions);
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [fileName, shapes] of Object.entries(SHAPES_BY_FILE_NAME)) {
    await page.setContent(
      `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">${GRADIENT}${shapes}</svg>`,
    );
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
