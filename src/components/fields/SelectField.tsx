import { StyleSheet } from "react-native";

import { useTheme } from "@/hooks/useTheme";

import { AppText } from "../AppText";
import { Icon, type IconName } from "../Icon";
import { Touchable } from "../Touchable";
import { FieldFrame } from "./FieldFrame";
import { inputBoxStyles } from "./InputBox";

type SelectFieldProps = {
  label: string;
  value: string;
  onPress: () => void;
  /** Replaces the trailing chevron. */
  leadingIcon?: IconName;
};

/** Looks like an input, and opens a picker. */
export function SelectField({ label, value, onPress, leadingIcon }: SelectFieldProps) {
  const { colors } = useTheme();
  return (
    <FieldFrame label={label}>
      <Touchable
        label={`${label}, ${value}`}
        onPress={onPress}
        style={[inputBoxStyles.box, { borderColor: colors.inputBorder }]}
      >
        {leadingIcon && <Icon name={leadingIcon} color="textSecondary" size={16} />}
        <AppText weight="medium" style={styles.value}>
          {value}
        </AppText>
        {!leadingIcon && <Icon name="chevron-down" color="textSecondary" />}
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1, flexShrink: 1 },
});
