// Advance widths in Inter Bold, as a fraction of the font size.
const DIGIT_WIDTH_EM = 0.67;
const SEPARATOR_WIDTH_EM = 0.3;

/** Estimates the width of a formatted amount, so that a layout can be chosen in the first frame. */
export function estimateAmountWidth(text: string, fontSize: number): number {
  const separatorCount = text.match(/[.,\s]/g)?.length ?? 0;
  return (
    fontSize *
    ((text.length - separatorCount) * DIGIT_WIDTH_EM + separatorCount * SEPARATOR_WIDTH_EM)
  );
}
