import { useImperativeHandle, useRef, useState, type ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  TextInput,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from "react-native";

import { fonts, MAX_FONT_SCALE, radii, sizes, spacing, typography } from "@/constants/theme";
import type { InputBinding } from "@/hooks/useFormController";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "../AppText";

export type InputBoxProps = TextInputProps &
  Pick<InputBinding, "ref"> & {
    /** The accessible name. */
    label: string;
    leading?: ReactNode;
    unit?: string;
    trailing?: ReactNode;
    isInvalid?: boolean;
    boxStyle?: StyleProp<ViewStyle>;
  };

export function InputBox({
  label,
  leading,
  unit,
  trailing,
  isInvalid,
  boxStyle,
  style,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps) {
  const { colors } = useTheme();
  const input = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = () => input.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  const highlightColor = isInvalid ? colors.danger : colors.primary;
  const borderStyle =
    isInvalid || isFocused
      ? { borderColor: highlightColor, boxShadow: `0 0 0 1px ${highlightColor}` }
      : { borderColor: colors.inputBorder };

  return (
    // A tap on the symbol or the unit also focuses the input.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={focusInput}
      style={[inputBoxStyles.box, { backgroundColor: colors.surface }, borderStyle, boxStyle]}
    >
      {leading}
      <TextInput
        {...inputProps}
        ref={input}
        accessibilityLabel={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          inputBoxStyles.input,
          { color: colors.text },
          style,
          inputProps.value === "" && inputBoxStyles.placeholder,
        ]}
      />
      {unit !== undefined && (
        <AppText aria-hidden variant="small" weight="medium" color="textSecondary">
          {unit}
        </AppText>
      )}
      {trailing}
    </Pressable>
  );
}

export const inputBoxStyles = StyleSheet.create({
  box: {
    minHeight: sizes.input,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    padding: 0,
    fontFamily: fonts.medium,
    fontSize: typography.body.fontSize,
  },
  placeholder: { fontFamily: fonts.regular },
});
