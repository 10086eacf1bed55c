/** The height shared by the tallest positive bar and the tallest negative bar, in points. */
export const BAR_AREA_HEIGHT = 88;

/** Keeps a small non-zero value visible. */
const MIN_BAR_HEIGHT = 2;

export type ChartScale = {
  /** Signed heights in points, in the order of the values. */
  barHeights: number[];
  heightAboveAxis: number;
  heightBelowAxis: number;
};

/** Fits values into BAR_AREA_HEIGHT. BarChart's own scaling grows without bound on losses. */
export function calculateChartScale(values: number[]): ChartScale {
  const maxValue = Math.max(0, ...values);
  const range = maxValue - Math.min(0, ...values);
  const heightAboveAxis =
    range === 0 ? BAR_AREA_HEIGHT : Math.round((maxValue / range) * BAR_AREA_HEIGHT);
  const barHeights = values.map((value) =>
    value === 0
      ? 0
      : Math.sign(value) *
        Math.max(MIN_BAR_HEIGHT, Math.round((Math.abs(value) / range) * BAR_AREA_HEIGHT)),
  );
  return { barHeights, heightAboveAxis, heightBelowAxis: BAR_AREA_HEIGHT - heightAboveAxis };
}
