import { StyleSheet, View } from "react-native";

import { radii, spacing, tones, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

type ChipProps = { label: string; tone: Tone | "outline"; icon?: IconName };

const OUTLINE_COLORS = { foreground: "text", background: "surface" } as const;

export function Chip({ label, tone, icon }: ChipProps) {
  const { colors } = useTheme();
  const { foreground, background } = tone === "outline" ? OUTLINE_COLORS : tones[tone];
  const borderColor = colors[tone === "outline" ? "inputBorder" : background];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background], borderColor }]}>
      {icon && <Icon name={icon} color={foreground} size={12} />}
      <AppText variant="chip" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radii.full,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
