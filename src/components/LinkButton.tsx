import { StyleSheet } from "react-native";

import { sizes, spacing, type ColorName } from "@/constants/theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type LinkButtonProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  /** Takes the height of one line of text in its row, and keeps the full touch target. */
  isInline?: boolean;
};

export function LinkButton({ label, onPress, icon, color = "accent", isInline }: LinkButtonProps) {
  return (
    <Touchable label={label} onPress={onPress} style={[styles.link, isInline && styles.inline]}>
      {icon && <Icon name={icon} color={color} size={18} />}
      <AppText variant="small" weight="semibold" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
  },
  inline: { marginVertical: -spacing.md },
  label: { flexShrink: 1 },
});
