import { StyleSheet, View, type ViewProps } from "react-native";

import { spacing } from "@/constants/theme";

type WrapRowProps = Pick<ViewProps, "children" | "style"> & {
  /** "spread" pushes the children apart. "baseline" runs them together as one line of text. */
  layout?: "spread" | "start" | "baseline";
};

/** A row whose children move to the next line instead of being cut off. */
export function WrapRow({ layout = "spread", style, children }: WrapRowProps) {
  return <View style={[styles.row, styles[layout], style]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  spread: { alignItems: "center", justifyContent: "space-between", rowGap: spacing.xs },
  start: { alignItems: "center", columnGap: 6, rowGap: 2 },
  baseline: { alignItems: "baseline", columnGap: 6 },
});
