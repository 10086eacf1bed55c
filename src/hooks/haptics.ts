import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

// On Android, impactAsync and notificationAsync drive the raw vibrator. The two constants below
// use the system's haptics instead, and exist in every supported Android version.

export function playTapHaptic(): void {
  void (Platform.OS === "android"
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
    : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light));
}

export function playSuccessHaptic(): void {
  void (Platform.OS === "android"
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Context_Click)
    : Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
}
