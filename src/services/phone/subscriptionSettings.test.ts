import { Linking, Platform } from "react-native";

import { openSubscriptionSettings } from "./subscriptionSettings";

it("opens the subscription page of the platform's store", async () => {
  await openSubscriptionSettings();

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: "https://apps.apple.com/account/subscriptions",
      android: "https://play.google.com/store/account/subscriptions",
    }),
  );
});

it("rejects when no app can open the URL", async () => {
  Linking.openURL.mockRejectedValueOnce(new Error("Could not open URL"));

  await expect(openSubscriptionSettings()).rejects.toThrow("Could not open URL");
});
