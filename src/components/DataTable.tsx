import { StyleSheet, View } from "react-native";

import { spacing, typography, type ColorName } from "@/constants/theme";
import { useLayout } from "@/hooks/useLayout";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { Divider } from "./Divider";
import { estimateAmountWidth } from "./textWidth";
import { WrapRow } from "./WrapRow";

const MIN_LABEL_WIDTH = 78;
const TITLE_CHARACTER_WIDTH = 6;

export type TableCell = { text: string; color?: ColorName; isBold?: boolean };

type TableRow = { label: string; cells: TableCell[]; isTotal?: boolean };

type DataTableProps = { columnTitles: string[]; rows: TableRow[] };

/** A table of figures. When its columns do not fit, each row becomes a list of its cells. */
export function DataTable({ columnTitles, rows }: DataTableProps) {
  const { cardContentWidth, fontScale } = useLayout();
  const columnWidths = columnTitles.map((title, index) => {
    const cellWidths = rows.map((row) =>
      estimateAmountWidth(row.cells[index]?.text ?? "", typography.small.fontSize),
    );
    return Math.max(title.length * TITLE_CHARACTER_WIDTH, ...cellWidths) + spacing.xs;
  });
  const tableWidth = columnWidths.reduce((total, width) => total + width, MIN_LABEL_WIDTH);
  const isStacked = tableWidth * fontScale > cardContentWidth;

  return (
    <Card style={styles.table}>
      {!isStacked && (
        <View aria-hidden style={styles.row}>
          <View style={styles.label} />
          {columnTitles.map((title, index) => (
            <AppText
              key={title}
              variant="chip"
              color="textSecondary"
              align="right"
              style={{ flex: columnWidths[index] }}
            >
              {title}
            </AppText>
          ))}
        </View>
      )}
      {rows.map((row, index) => (
        <View key={row.label} accessible role="group" aria-label={describeRow(row, columnTitles)}>
          {(isStacked ? index > 0 : row.isTotal) && <Divider />}
          {isStacked ? (
            <StackedRow row={row} columnTitles={columnTitles} />
          ) : (
            <InlineRow row={row} columnWidths={columnWidths} />
          )}
        </View>
      ))}
    </Card>
  );
}

function describeRow({ label, cells }: TableRow, columnTitles: string[]): string {
  const cellTexts = cells.map((cell, index) => `${columnTitles[index]} ${cell.text}`);
  return `${label}: ${cellTexts.join(", ")}`;
}

function InlineRow({ row, columnWidths }: { row: TableRow; columnWidths: number[] }) {
  return (
    <View style={[styles.row, row.isTotal && styles.totalRow]}>
      <AppText variant="small" weight={row.isTotal ? "bold" : "regular"} style={styles.label}>
        {row.label}
      </AppText>
      {row.cells.map((cell, index) => (
        <View key={index} style={{ flex: columnWidths[index] }}>
          <CellText cell={cell} isTotal={row.isTotal} />
        </View>
      ))}
    </View>
  );
}

function StackedRow({ row, columnTitles }: { row: TableRow; columnTitles: string[] }) {
  return (
    <View style={styles.stackedRow}>
      <AppText variant="small" weight="semibold">
        {row.label}
      </AppText>
      {row.cells.map((cell, index) => (
        <WrapRow key={index}>
          <AppText variant="caption" color="textSecondary">
            {columnTitles[index]}
          </AppText>
          <CellText cell={cell} isTotal={row.isTotal} />
        </WrapRow>
      ))}
    </View>
  );
}

function CellText({ cell, isTotal }: { cell: TableCell; isTotal?: boolean }) {
  return (
    <AppText
      variant="small"
      weight={cell.isBold || isTotal ? "semibold" : "regular"}
      color={cell.color}
      align="right"
      isTabular
    >
      {cell.text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  table: { gap: 0, paddingVertical: spacing.md },
  row: { flexDirection: "row", alignItems: "center", paddingVertical: 5 },
  totalRow: { paddingTop: spacing.sm },
  label: { flex: MIN_LABEL_WIDTH },
  stackedRow: { gap: 2, paddingVertical: spacing.sm },
});
