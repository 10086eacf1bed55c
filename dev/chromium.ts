import which from "which";

export const chromiumLaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
  // Hinting rounds glyph advances to whole pixels, which makes text wider than on a phone.
  args: ["--font-render-hinting=none"],
};
