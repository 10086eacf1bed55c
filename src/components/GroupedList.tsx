import type { ReactElement, ReactNode } from "react";
import { SectionList, StyleSheet, View } from "react-native";

import { radii, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { Divider } from "./Divider";
import { SectionTitle } from "./Section";

type Group<Item> = { key: string; title: string; detail?: string; data: Item[] };

type GroupedListProps<Item> = {
  groups: Group<Item>[];
  renderRow: (item: Item) => ReactNode;
  header?: ReactElement;
  emptyView?: ReactElement;
  onEndReached?: () => void;
};

/** A virtualized list that draws each group as a titled card. */
export function GroupedList<Item extends { id: string }>({
  groups,
  renderRow,
  header,
  emptyView,
  onEndReached,
}: GroupedListProps<Item>) {
  const { colors } = useTheme();
  const rowColors = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <SectionList
      sections={groups}
      keyExtractor={(item) => item.id}
      renderSectionHeader={({ section }) => (
        <SectionTitle title={section.title} detail={section.detail} />
      )}
      renderItem={({ item, index, section }) => (
        <View
          style={[
            styles.row,
            rowColors,
            index === 0 && styles.firstRow,
            index === section.data.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <Divider />}
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyView}
      onEndReached={onEndReached}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    // The last row scrolls clear of a floating button.
    paddingBottom: sizes.button + spacing.xxl,
  },
  header: { gap: 10, marginBottom: 10 },
  row: { paddingHorizontal: spacing.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
