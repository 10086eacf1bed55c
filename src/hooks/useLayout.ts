import { useWindowDimensions } from "react-native";

import { MAX_FONT_SCALE, spacing } from "@/constants/theme";

const MAX_PHONE_WIDTH = 430;
const MIN_REGULAR_WIDTH = 360;
const MIN_LARGE_FONT_SCALE = 1.3;

/** Below this height, pinned content and the keyboard leave no room for the form between them. */
const MIN_TALL_HEIGHT = 760;

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const isLargeText = fontScale >= MIN_LARGE_FONT_SCALE;
  return {
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
    isLargeText,
    /** True when a row has less room for text than the design assumes. */
    isCompact: isLargeText || width < MIN_REGULAR_WIDTH,
    /** Large text counts as a short viewport, because fewer lines fit. */
    hasTallViewport: !isLargeText && height >= MIN_TALL_HEIGHT,
    /** The width inside the screen's gutters and a card's padding. */
    cardContentWidth: Math.min(width, MAX_PHONE_WIDTH) - 4 * spacing.lg,
  };
}
