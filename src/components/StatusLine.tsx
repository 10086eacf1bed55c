import { StyleSheet, View } from "react-native";

import { tones, type Tone } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: "info",
  accent: "info",
  success: "check-circle",
  warning: "alert-circle",
  danger: "alert-triangle",
};

type StatusLineProps = {
  tone: Tone;
  message: string;
  /** Skips the announcement of an error, which would interrupt that of the invalid field. */
  refersToField?: boolean;
};

/** One line of feedback whose icon says the same as its color. */
export function StatusLine({ tone, message, refersToField }: StatusLineProps) {
  const { foreground } = tones[tone];
  useAnnouncement(tone === "danger" && !refersToField ? message : null);
  return (
    <View style={styles.line}>
      <Icon name={TONE_ICONS[tone]} color={foreground} size={16} />
      <AppText
        variant="small"
        weight={tone === "neutral" ? "regular" : "semibold"}
        color={foreground}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 6 },
  message: { flexShrink: 1 },
});
