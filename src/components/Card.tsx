import { StyleSheet, View, type ViewProps } from "react-native";

import { radii, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export function Card({ style, ...viewProps }: ViewProps) {
  const { colors } = useTheme();
  return (
    <View
      {...viewProps}
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card, borderWidth: 1 },
});
