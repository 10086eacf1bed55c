import { Children, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/theme";
import { useLayout } from "@/hooks/useLayout";

type ColumnsProps = PropsWithChildren<{ minColumnWidth?: number; gap?: number; rowGap?: number }>;

/** Equal columns that wrap below minColumnWidth, and stack at large text sizes. */
export function Columns({
  minColumnWidth = 120,
  gap = spacing.md,
  rowGap = gap,
  children,
}: ColumnsProps) {
  const { fontScale, isLargeText } = useLayout();
  const flexBasis = isLargeText ? "100%" : minColumnWidth * Math.max(fontScale, 1);
  return (
    <View style={[styles.row, { columnGap: gap, rowGap }]}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.column, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap" },
  column: { flexGrow: 1, flexShrink: 1 },
});
