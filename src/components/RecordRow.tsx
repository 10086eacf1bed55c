import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/theme";
import { useLayout } from "@/hooks/useLayout";

import { Touchable } from "./Touchable";
import { WrapRow } from "./WrapRow";

const MIN_TEXT_WIDTH = 116;

type RecordRowProps = PropsWithChildren<{
  /** Joined into the sentence that a screen reader speaks. false parts are skipped. */
  labelParts: (string | false)[];
  onPress: () => void;
  leading: ReactNode;
  /** Sits beside children, or under them when the row is too narrow. */
  figures: ReactNode;
}>;

/** The layout of a job or a client in a list. */
export function RecordRow({ labelParts, onPress, leading, figures, children }: RecordRowProps) {
  const { fontScale } = useLayout();
  return (
    <Touchable label={labelParts.filter(Boolean).join(", ")} onPress={onPress} style={styles.row}>
      {leading}
      <WrapRow style={styles.content}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>{children}</View>
        <View style={styles.figures}>{figures}</View>
      </WrapRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  content: { flex: 1 },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
  figures: { flexShrink: 1, alignItems: "flex-end", gap: 2, marginLeft: "auto" },
});
