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
import { InputBox, NUMBER_INPUT_PROPS } from "../fields/InputBox";
import { IconButton } from "../IconButton";
import { WrapRow } from "../WrapRow";

const MIN_TEXT_WIDTH = 110;
const INPUT_WIDTH = 76;

type HoursRowProps = FieldBinding & {
  title: string;
  inputLabel: string;
  caption: FieldCaption;
  autoFocus?: boolean;
  /** When set, the minus button of an empty row removes the row. */
  onRemove?: () => void;
};

export function HoursRow({
  title,
  inputLabel,
  caption,
  onRemove,
  error,
  ...inputProps
}: HoursRowProps) {
  const { t } = useTranslation();
  const { fieldFormat } = useFormatters();
  const { fontScale } = useLayout();
  const errorText = useFieldErrorText(inputLabel, error);
  const { value, onChangeText } = inputProps;

  function stepHours(direction: 1 | -1): void {
    playTapHaptic();
    onChangeText(stepHoursField(value, direction, fieldFormat));
  }

  return (
    <View style={styles.row}>
      <WrapRow style={styles.controls}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText weight="semibold">{title}</AppText>
          <AppText variant="caption" color={caption.color ?? "textSecondary"}>
            {caption.text}
          </AppText>
        </View>
        <View style={styles.stepper}>
          {onRemove && value === "" ? (
            <IconButton
              label={t("labor.remove", { name: title })}
              icon="user-x"
              color="danger"
              iconSize={18}
              isFilled
              onPress={onRemove}
            />
          ) : (
            <IconButton
              label={t("labor.decrease", { field: inputLabel })}
              icon="minus"
              isFilled
              onPress={() => stepHours(-1)}
            />
          )}
          <InputBox
            {...NUMBER_INPUT_PROPS}
            {...inputProps}
            label={inputLabel}
            placeholder="0"
            unit="h"
            isInvalid={errorText !== null}
            style={styles.input}
            boxStyle={[styles.inputBox, { width: INPUT_WIDTH * Math.min(fontScale, 2) }]}
          />
          <IconButton
            label={t("labor.increase", { field: inputLabel })}
            icon="plus"
            isFilled
            onPress={() => stepHours(1)}
          />
        </View>
      </WrapRow>
      {errorText !== null && (
        <AppText variant="caption" color="danger" align="right">
          {errorText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  controls: { rowGap: spacing.sm, columnGap: spacing.xs },
  text: { flexGrow: 1, flexShrink: 1 },
  stepper: { flexDirection: "row", alignItems: "center", gap: 6 },
  inputBox: { minHeight: sizes.touchTarget, gap: 2, paddingHorizontal: 9 },
  input: { fontFamily: fonts.semibold },
});
