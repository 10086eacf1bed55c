import { expo as appConfig } from "../app.json";

it("keeps the database out of Android's cloud backup", () => {
  expect(appConfig.android.allowBackup).toBe(false);
});

it("disables Android's predictive back gesture", () => {
  expect(appConfig.android.predictiveBackGestureEnabled).toBe(false);
});

it("blocks the unused permissions that Expo adds", () => {
  expect(appConfig.android.blockedPermissions).toEqual([
    "android.permission.SYSTEM_ALERT_WINDOW",
    "android.permission.READ_EXTERNAL_STORAGE",
    "android.permission.WRITE_EXTERNAL_STORAGE",
  ]);
});

it("declares no tracking and no collected data in the iOS privacy manifest", () => {
  expect(appConfig.ios.privacyManifests).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
  });
});

it("declares English and Spanish as supported locales", () => {
  expect(appConfig.plugins).toContainEqual([
    "expo-localization",
    { supportedLocales: ["en", "es"] },
  ]);
});
