import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View, type ViewProps } from "react-native";

import { brandColors, radii, shadows, spacing } from "@/constants/theme";

export function GradientCard({ children, style }: Pick<ViewProps, "children" | "style">) {
  return (
    <View style={styles.shadow}>
      <LinearGradient
        colors={[brandColors.primary, brandColors.gradientEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.card, style]}
      >
        {children}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: {
    borderRadius: radii.gradientCard,
    backgroundColor: brandColors.primary,
    boxShadow: shadows.primary,
  },
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.gradientCard },
});
