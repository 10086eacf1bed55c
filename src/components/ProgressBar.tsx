import { StyleSheet, View } from "react-native";

import { radii, type ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

/** Decorative: the text beside it states the value. */
export function ProgressBar({ fraction, color }: { fraction: number; color: ColorName }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.border }]}>
      <View
        style={[
          styles.bar,
          { width: `${Math.min(fraction, 1) * 100}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.full },
});
