import { StyleSheet, View } from "react-native";

import { radii, spacing } from "@/constants/theme";
import { useLayout } from "@/hooks/useLayout";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type PillButtonProps = {
  label: string;
  onPress: () => void;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  isActive?: boolean;
  /** Presents the button to screen readers as a switch that is on while isActive. */
  isToggle?: boolean;
};

export function PillButton({
  label,
  onPress,
  leadingIcon,
  trailingIcon,
  isActive,
  isToggle,
}: PillButtonProps) {
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const color = isActive ? "accent" : "text";
  const pillColors = isActive
    ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.inputBorder };
  return (
    <Touchable
      label={label}
      role={isToggle ? "switch" : "button"}
      aria-checked={isToggle ? isActive : undefined}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, isCompact && styles.compactPill, pillColors]}>
        {leadingIcon && <Icon name={leadingIcon} color={color} size={15} />}
        <AppText
          variant={isCompact ? "caption" : "small"}
          weight="medium"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} color={color} size={15} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { maxWidth: "100%", paddingVertical: spacing.xs },
  pill: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
  },
  compactPill: { paddingHorizontal: 10 },
  label: { flexShrink: 1 },
});
