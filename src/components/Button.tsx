import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { radii, sizes, spacing, type ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type ButtonColors = { background: ColorName; foreground: ColorName };

const VARIANT_COLORS = {
  primary: { background: "primary", foreground: "onPrimary" },
  tinted: { background: "accentTint", foreground: "accent" },
  danger: { background: "dangerFill", foreground: "onPrimary" },
  primaryOnGradient: { background: "onPrimary", foreground: "primaryOnWhite" },
  tintedOnGradient: { background: "onPrimaryShade", foreground: "onPrimary" },
} satisfies Record<string, ButtonColors>;

type ButtonVariant = keyof typeof VARIANT_COLORS;

function getDisabledColors(variant: ButtonVariant): ButtonColors {
  return variant.endsWith("OnGradient")
    ? { background: "onPrimaryShade", foreground: "onPrimaryDisabled" }
    : { background: "surfaceMuted", foreground: "textSecondary" };
}

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: "regular" | "small";
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isDisabled,
  isBusy,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = isDisabled
    ? getDisabledColors(variant)
    : VARIANT_COLORS[variant];
  const isSmall = size === "small";
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        isSmall && styles.small,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} color={foreground} size={isSmall ? 16 : 18} />}
      <AppText
        variant={isSmall ? "small" : "body"}
        weight="semibold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
