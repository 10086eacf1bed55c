import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { MonthSheet } from "@/components/sheet/MonthSheet";
import { Touchable } from "@/components/Touchable";
import { radii, sizes } from "@/constants/theme";
import { useFormatters } from "@/context/FormatContext";
import { useSheetState } from "@/hooks/useSheetState";
import { useTheme } from "@/hooks/useTheme";
import { shiftMonth, type CalendarMonth } from "@/lib/calendar";

type MonthPickerProps = { month: CalendarMonth; onChange: (month: CalendarMonth) => void };

export function MonthPicker({ month, onChange }: MonthPickerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMonth } = useFormatters();
  const sheet = useSheetState();

  return (
    <View
      style={[styles.pill, { backgroundColor: colors.surface, borderColor: colors.inputBorder }]}
    >
      <IconButton
        label={t("insights.previousMonth")}
        icon="chevron-left"
        iconSize={18}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <Touchable
        label={`${t("jobs.month")}, ${formatMonth(month, "longMonthWithYear")}`}
        onPress={sheet.openSheet}
        style={styles.month}
      >
        <AppText variant="small" weight="medium">
          {formatMonth(month, "shortMonthWithYear")}
        </AppText>
      </Touchable>
      <IconButton
        label={t("insights.nextMonth")}
        icon="chevron-right"
        iconSize={18}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
      {sheet.wasOpened && <MonthSheet state={sheet} selectedMonth={month} onSelect={onChange} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: "row", alignItems: "center", borderRadius: radii.full, borderWidth: 1 },
  month: { minHeight: sizes.touchTarget, justifyContent: "center" },
});
