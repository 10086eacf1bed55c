import { memo } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { fonts, MAX_FONT_SCALE, typography, type ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export type AppTextProps = TextProps & {
  variant?: keyof typeof typography;
  weight?: keyof typeof fonts;
  color?: ColorName;
  align?: "center" | "right";
  /** Gives every digit the same width, for columns of figures. */
  isTabular?: boolean;
};

export const AppText = memo(function AppText({
  variant = "body",
  weight,
  color = "text",
  align,
  isTabular,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      // Headlines are already large, and would otherwise break inside words.
      maxFontSizeMultiplier={typography[variant].fontSize > 20 ? 1.4 : MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
});

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
});
