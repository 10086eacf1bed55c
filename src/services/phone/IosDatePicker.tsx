import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, StyleSheet, Text, useColorScheme, View } from "react-native";

import {
  darkColors,
  lightColors,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
} from "@/constants/theme";
import { getCalendarDate, getLocalNoon } from "@/lib/calendar";

import type { DatePickerProps } from "../services";

export function IosDatePicker({ value, onChange, renderTrigger }: DatePickerProps) {
  const { t } = useTranslation();
  const colors = useColorScheme() === "dark" ? darkColors : lightColors;
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = () => setIsOpen(false);

  return (
    <>
      {renderTrigger(() => setIsOpen(true))}
      <Modal transparent animationType="fade" visible={isOpen} onRequestClose={closePicker}>
        <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
          <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={closePicker} />
          <View
            accessibilityViewIsModal
            onAccessibilityEscape={closePicker}
            style={[styles.card, { backgroundColor: colors.surface }]}
          >
            {/* The month and year wheels also change the value, so a change does not close it. */}
            <DateTimePicker
              mode="date"
              display="inline"
              accentColor={colors.accent}
              value={getLocalNoon(value)}
              onValueChange={(_event, date) => onChange(getCalendarDate(date))}
            />
            <Pressable
              role="button"
              onPress={closePicker}
              style={({ pressed }) => [styles.doneButton, pressed && styles.pressed]}
            >
              <Text
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={[typography.heading, { color: colors.accent }]}
              >
                {t("common.done")}
              </Text>
            </Pressable>
          </View>
        </View>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: "center", justifyContent: "center" },
  card: { borderRadius: radii.card, paddingVertical: spacing.sm },
  doneButton: { minHeight: sizes.touchTarget, alignItems: "center", justifyContent: "center" },
  pressed: { opacity: 0.5 },
});
