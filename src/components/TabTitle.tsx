import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";

import { sizes, spacing } from "@/constants/theme";
import { useLayout } from "@/hooks/useLayout";

import { AppText } from "./AppText";
import { WrapRow } from "./WrapRow";

/** The large title of a tab, with children at its trailing edge. */
export function TabTitle({ title, children }: PropsWithChildren<{ title: string }>) {
  const { isCompact } = useLayout();
  return (
    <WrapRow style={styles.row}>
      <AppText accessibilityRole="header" variant={isCompact ? "figure" : "title"}>
        {title}
      </AppText>
      {children}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, alignContent: "center", marginTop: spacing.sm },
});
