import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, type Tone } from "@/constants/theme";
import { useLayout } from "@/hooks/useLayout";

import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { WrapRow } from "./WrapRow";

const MIN_TEXT_WIDTH = 130;

export type InfoRowProps = { icon: IconName; tone: Tone; title: string; caption: string };

type InfoRowSlots = {
  /** Sits beside the text, or under it when the row is too narrow. */
  accessory?: ReactNode;
  trailingIcon?: ReactNode;
};

export function InfoRow({
  icon,
  tone,
  title,
  caption,
  accessory,
  trailingIcon,
}: InfoRowProps & InfoRowSlots) {
  const { fontScale } = useLayout();
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <WrapRow style={styles.content}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText weight="semibold">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        </View>
        {accessory}
      </WrapRow>
      {trailingIcon}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  content: { flex: 1 },
  text: { flexGrow: 1, flexShrink: 1 },
});
