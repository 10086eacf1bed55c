import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { fonts, sizes, spacing } from "@/constants/theme";
import { useFormatters } from "@/context/FormatContext";
import { stepHoursField } from "@/domain/forms/laborFields";
import { playTapHaptic } from "@/hooks/haptics";
import { useFieldErrorText } from "@/hooks/useFieldErrorText";
import type { FieldBinding } from "@/hooks/useFormController";
import { useLayout } from "@/hooks/useLayout";

import { AppText } from "../AppText";
import type { FieldCaption } from "../fields/FieldFrame";
import { NumberInputBox } from "../fields/NumberInputBox";
import { IconButton } from "../IconButton";
import { memoByValue } from "../memoByValue";

const INPUT_WIDTH = 76;

type HoursRowProps = FieldBinding & {
  caption: FieldCaption;
  title: string;
  inputLabel: string;
  autoFocus?: boolean;
};

export const HoursRow = memoByValue(function HoursRow({
  title,
  inputLabel,
  caption,
  error,
  ...inputProps
}: HoursRowProps) {
  const { t } = useTranslation();
  const { fieldFormat } = useFormatters();
  const { isCompact } = useLayout();
  const errorText = useFieldErrorText(inputLabel, error);
  const { value, onChangeText } = inputProps;

  function stepHours(direction: 1 | -1): void {
    playTapHaptic();
    onChangeText(stepHoursField(value, direction, fieldFormat));
  }

  return (
    <View style={styles.row}>
      <View style={isCompact ? styles.stackedControls : styles.inlineControls}>
        <View style={!isCompact && styles.inlineText}>
          <AppText weight="semibold">{title}</AppText>
          <AppText variant="caption" color={caption.color ?? "textSecondary"}>
            {caption.text}
          </AppText>
        </View>
        <View style={styles.stepper}>
          <IconButton
            label={t("labor.decrease", { field: inputLabel })}
            icon="minus"
            isFilled
            onPress={() => stepHours(-1)}
          />
          <NumberInputBox
            {...inputProps}
            label={inputLabel}
            placeholder="0"
            unit="h"
            isInvalid={errorText !== null}
            style={styles.input}
            boxStyle={[
              styles.inputBox,
              isCompact ? styles.stretchedInputBox : { width: INPUT_WIDTH },
            ]}
          />
          <IconButton
            label={t("labor.increase", { field: inputLabel })}
            icon="plus"
            isFilled
            onPress={() => stepHours(1)}
          />
        </View>
      </View>
      {errorText !== null && (
        <AppText variant="caption" color="danger" align="right">
          {errorText}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  stackedControls: { gap: spacing.sm },
  inlineControls: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  inlineText: { flex: 1 },
  stretchedInputBox: { flex: 1 },
  stepper: { flexDirection: "row", alignItems: "center", gap: 6 },
  inputBox: { minHeight: sizes.touchTarget, gap: 2, paddingHorizontal: 9 },
  input: { fontFamily: fonts.semibold },
});
