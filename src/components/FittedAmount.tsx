import { spacing, typography, type ColorName } from "@/constants/theme";
import { useLayout } from "@/hooks/useLayout";

import { AppText } from "./AppText";
import { estimateAmountWidth } from "./textWidth";

type FittedAmountProps = {
  children: string;
  variant: "display" | "figure";
  color?: ColorName;
  /** Fits one of two columns instead of a whole card. */
  isHalfWidth?: boolean;
};

/** A large amount that follows the text size setting as far as it stays whole on one line. */
export function FittedAmount({ children, variant, color, isHalfWidth }: FittedAmountProps) {
  const { cardContentWidth, fontScale, isLargeText } = useLayout();
  const { fontSize, lineHeight } = typography[variant];
  // Columns stack at large text sizes.
  const maxWidth =
    isHalfWidth && !isLargeText ? cardContentWidth / 2 - spacing.lg : cardContentWidth;
  const scale = Math.min(fontScale, maxWidth / estimateAmountWidth(children, fontSize));
  return (
    <AppText
      variant={variant}
      color={color}
      allowFontScaling={false}
      style={{ fontSize: fontSize * scale, lineHeight: lineHeight * Math.max(scale, 1) }}
    >
      {children}
    </AppText>
  );
}
