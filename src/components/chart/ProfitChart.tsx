import { StyleSheet, View } from "react-native";
import { BarChart } from "react-native-gifted-charts";

import { spacing } from "@/constants/theme";
import { useFormatters } from "@/context/FormatContext";
import type { MinorUnits } from "@/domain/money";
import { useLayout } from "@/hooks/useLayout";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "../AppText";
import { estimateAmountWidth } from "../textWidth";
import { BAR_AREA_HEIGHT, calculateChartScale } from "./chartScale";

const VALUE_LABEL_HEIGHT = 22;
const MAX_VALUE_FONT_SIZE = 12;
const BAR_WIDTH_RATIO = 0.6;
const BAR_RADIUS = 6;

export type ProfitBar = { id: string; label: string; profit: MinorUnits; isBelowPlan?: boolean };

/** Up to six bars at a fixed height. Screen readers get title and every value as one summary. */
export function ProfitChart({ title, bars }: { title: string; bars: ProfitBar[] }) {
  const { colors } = useTheme();
  const { cardContentWidth } = useLayout();
  const { formatMoney, formatCompactMoney, currencySymbol } = useFormatters();
  // A symbol of several characters would leave six labels too small to read.
  const valueLabels = bars
    .map(({ profit }) => formatCompactMoney(profit))
    .map((text) =>
      currencySymbol.length > 1 ? text.replace(currencySymbol, "").replace(/\s/g, "") : text,
    );
  const { barHeights, heightAboveAxis, heightBelowAxis } = calculateChartScale(
    bars.map((bar) => bar.profit),
  );
  const axisOffset = VALUE_LABEL_HEIGHT + heightAboveAxis;
  const negativeAreaHeight = heightBelowAxis + spacing.xs;
  const columnWidth = cardContentWidth / bars.length;
  const barWidth = Math.min(columnWidth * BAR_WIDTH_RATIO, 48);
  const gap = columnWidth - barWidth;
  const widestValueEm = Math.max(...valueLabels.map((text) => estimateAmountWidth(text, 1)));
  const valueFontSize = Math.min(MAX_VALUE_FONT_SIZE, columnWidth / widestValueEm);

  const summary = bars.map((bar) => `${bar.label} ${formatMoney(bar.profit)}`).join(", ");

  function getBarColor({ profit, isBelowPlan }: ProfitBar): string {
    if (profit < 0) return colors.chartLoss;
    return isBelowPlan ? colors.chartWarning : colors.primary;
  }

  return (
    <View
      style={[styles.chart, { width: cardContentWidth }]}
      accessible
      role="img"
      aria-label={`${title}: ${summary}`}
    >
      <View style={styles.plot}>
        <View style={{ marginLeft: gap / 2 }}>
          {/* Values are heights in points, so each step's value equals its height. */}
          <BarChart
            data={bars.map((bar, index) => ({
              value: barHeights[index],
              frontColor: getBarColor(bar),
            }))}
            maxValue={axisOffset}
            stepValue={axisOffset}
            stepHeight={axisOffset}
            noOfSections={1}
            mostNegativeValue={-negativeAreaHeight}
            negativeStepValue={negativeAreaHeight}
            negativeStepHeight={negativeAreaHeight}
            noOfSectionsBelowXAxis={1}
            width={cardContentWidth}
            barWidth={barWidth}
            spacing={gap}
            initialSpacing={0}
            endSpacing={0}
            barBorderTopLeftRadius={BAR_RADIUS}
            barBorderTopRightRadius={BAR_RADIUS}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            yAxisExtraHeight={0}
            xAxisThickness={0}
            hideAxesAndRules
            disablePress
            disableScroll
          />
        </View>
        <View style={[styles.axis, { top: axisOffset, backgroundColor: colors.inputBorder }]} />
        <View style={[StyleSheet.absoluteFill, styles.labelRow]}>
          {bars.map((bar, index) => (
            <AppText
              key={bar.id}
              variant="chip"
              color={bar.profit < 0 ? "danger" : "text"}
              align="center"
              allowFontScaling={false}
              style={[
                styles.label,
                {
                  fontSize: valueFontSize,
                  marginTop: heightAboveAxis - Math.max(barHeights[index] ?? 0, 0) + 2,
                },
              ]}
            >
              {valueLabels[index]}
            </AppText>
          ))}
        </View>
      </View>
      <View style={styles.labelRow}>
        {bars.map((bar) => (
          <AppText
            key={bar.id}
            variant="micro"
            weight="regular"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.label}
          >
            {bar.label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignSelf: "center" },
  plot: {
    height: VALUE_LABEL_HEIGHT + BAR_AREA_HEIGHT + 6,
    overflow: "hidden",
    pointerEvents: "none",
  },
  axis: { position: "absolute", left: 0, right: 0, height: 1 },
  labelRow: { flexDirection: "row", alignItems: "flex-start" },
  label: { flex: 1 },
});
