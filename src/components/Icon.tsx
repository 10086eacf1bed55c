import Feather from "@expo/vector-icons/Feather";
import { memo } from "react";
import { View } from "react-native";

import type { ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export type IconName = keyof typeof Feather.glyphMap;

type IconProps = { name: IconName; color: ColorName; size?: number };

/** A decorative glyph. The control or row around it carries the accessible label. */
export const Icon = memo(function Icon({ name, color, size = 20 }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Feather name={name} size={size} color={colors[color]} />
    </View>
  );
});
