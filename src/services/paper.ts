import type { PaperSize } from "./services";

const LETTER_REGIONS = [
  "US",
  "CA",
  "MX",
  "PR",
  "PH",
  "CL",
  "CO",
  "CR",
  "DO",
  "GT",
  "NI",
  "PA",
  "SV",
  "VE",
  "BZ",
];

export const PAPER_POINTS: Record<PaperSize, { width: number; height: number }> = {
  letter: { width: 612, height: 792 },
  a4: { width: 595, height: 842 },
};

export const PAGE_MARGIN_POINTS = 54;

export function getPaperSize(regionCode: string | null): PaperSize {
  return LETTER_REGIONS.includes(regionCode ?? "US") ? "letter" : "a4";
}

/** Returns html with a CSS rule that sets the page margin. */
export function addPageRule(html: string): string {
  return html.replace(
    "</head>",
    `<style>@page { margin: ${PAGE_MARGIN_POINTS}pt; }</style></head>`,
  );
}
