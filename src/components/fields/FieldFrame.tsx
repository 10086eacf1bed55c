import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { typography, type ColorName } from "@/constants/theme";

import { AppText } from "../AppText";
import { WrapRow } from "../WrapRow";

export type FieldCaption = { text: string; color?: ColorName };

type FieldFrameProps = PropsWithChildren<{
  label: string;
  labelAction?: ReactNode;
  caption?: FieldCaption;
}>;

/** The visible label above a control, and the caption or error under it. */
export function FieldFrame({ label, labelAction, caption, children }: FieldFrameProps) {
  return (
    <View style={styles.field}>
      <WrapRow style={styles.labelRow}>
        <AppText aria-hidden variant="caption" weight="medium" color="textSecondary">
          {label}
        </AppText>
        {labelAction}
      </WrapRow>
      {children}
      {caption && (
        <AppText variant="caption" color={caption.color ?? "textSecondary"}>
          {caption.text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 5 },
  // As high as labelAction, so that adjacent fields align whether or not they have one.
  labelRow: { minHeight: typography.small.lineHeight, alignContent: "center" },
});
