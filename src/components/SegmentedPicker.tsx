import { StyleSheet, View } from "react-native";

import { radii, shadows, sizes, spacing } from "@/constants/theme";
import { playTapHaptic } from "@/hooks/haptics";
import { useLayout } from "@/hooks/useLayout";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { SlidingIndicator } from "./SlidingIndicator";
import { Touchable } from "./Touchable";

type SegmentedPickerProps<Value> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedPicker<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedPickerProps<Value>) {
  const { colors } = useTheme();
  const { isLargeText, isCompact } = useLayout();
  const thumb = <View style={[styles.thumb, { backgroundColor: colors.surfaceRaised }]} />;

  function selectValue(newValue: Value): void {
    if (newValue === value) return;
    playTapHaptic();
    onChange(newValue);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, !isLargeText && styles.row, { backgroundColor: colors.surfaceMuted }]}
    >
      {!isLargeText && (
        <SlidingIndicator
          selectedIndex={options.findIndex((option) => option.value === value)}
          columnCount={options.length}
        >
          {thumb}
        </SlidingIndicator>
      )}
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            onPress={() => selectValue(option.value)}
            style={[styles.segment, !isLargeText && styles.column]}
          >
            {isLargeText && isSelected && thumb}
            <AppText
              variant={isCompact ? "chip" : "small"}
              weight={isSelected ? "semibold" : "medium"}
              color={isSelected ? "text" : "textSecondary"}
              align="center"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.input },
  row: { flexDirection: "row" },
  column: { flex: 1 },
  segment: {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: 2,
    paddingVertical: spacing.xs,
  },
  thumb: {
    position: "absolute",
    inset: 3,
    borderRadius: radii.input - 3,
    boxShadow: shadows.thumb,
  },
});
