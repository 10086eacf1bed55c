import { StyleSheet } from "react-native";

import { radii, sizes, type ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type IconButtonProps = {
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: ColorName;
  iconSize?: number;
  isFilled?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  label,
  icon,
  onPress,
  color = "accent",
  iconSize,
  isFilled,
  isDisabled,
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, isFilled && { backgroundColor: colors.surfaceMuted }]}
    >
      <Icon name={icon} color={isDisabled ? "inputBorder" : color} size={iconSize} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.input,
    alignItems: "center",
    justifyContent: "center",
  },
});
