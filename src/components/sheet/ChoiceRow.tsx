import { StyleSheet } from "react-native";

import { sizes, spacing } from "@/constants/theme";

import { AppText } from "../AppText";
import { Icon, type IconName } from "../Icon";
import { IconTile } from "../IconTile";
import { Touchable } from "../Touchable";
import { WrapRow } from "../WrapRow";

export type Choice = {
  id: string;
  label: string;
  detail?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Set on every choice of a picker, and on none of a menu. */
  isSelected?: boolean;
  onSelect: () => void;
};

export function ChoiceRow({ choice, onPress }: { choice: Choice; onPress: () => void }) {
  const { label, detail, icon, isDestructive, isSelected } = choice;
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      label={detail ? `${label}, ${detail}` : label}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <IconTile icon={icon} tone={isDestructive ? "danger" : "accent"} />}
      <WrapRow layout="baseline" style={styles.text}>
        <AppText
          weight={isSelected ? "semibold" : "medium"}
          color={isDestructive ? "danger" : "text"}
        >
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="small" color="textSecondary">
            {detail}
          </AppText>
        )}
      </WrapRow>
      {isSelected && <Icon name="check" color="accent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
