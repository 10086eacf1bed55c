import escapeHtml from "escape-html";
import type { TFunction } from "i18next";

import type { QuoteFacts } from "./quoteFacts";
import { lightColors } from "../constants/theme";

/** More lines of notes than this would push the price onto a second page. */
const MAX_NOTE_LINE_COUNT = 10;

// The print web view does not wait for resources, so the page uses system fonts only.
const STYLES = `
  body {
    margin: 0;
    color: ${lightColors.text};
    font: 13pt/1.4 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
  }
  h1, h2, p { margin: 0; }
  h1 { font-size: 22pt; line-height: 1.2; letter-spacing: -0.02em; }
  h2 { margin-bottom: 3pt; color: ${lightColors.textSecondary}; font-size: 12pt; font-weight: 500; }
  header, .details, .price { display: flex; justify-content: space-between; gap: 20pt; }
  header { align-items: baseline; padding-bottom: 16pt; border-bottom: 3pt solid ${lightColors.primary}; }
  header p { flex: none; color: ${lightColors.accent}; font-weight: 600; letter-spacing: 0.12em; text-transform: uppercase; }
  section { margin-top: 22pt; }
  .details div { flex: 1; }
  .details p { font-size: 17pt; font-weight: 600; }
  .notes p { font-size: 12pt; line-height: 1.3; white-space: pre-wrap; }
  .price {
    align-items: center;
    padding: 20pt 24pt;
    border: 1pt solid ${lightColors.inputBorder};
    border-radius: 14pt;
    background: ${lightColors.onPrimaryMuted};
    font-size: 17pt;
    font-weight: 600;
    break-inside: avoid;
  }
  .price strong { font-size: 32pt; letter-spacing: -0.02em; }
`;

function fitNotesToPage(notes: string): string {
  const lines = notes.split(/\r?\n/);
  if (lines.length <= MAX_NOTE_LINE_COUNT) return notes;
  return lines.filter((line) => line.trim() !== "").join(" · ");
}

function renderField(label: string, value: string): string {
  return `<div><h2>${label}</h2><p>${escapeHtml(value)}</p></div>`;
}

/** Returns a one-page document. The printer adds the page margin. */
export function buildQuoteHtml(
  { businessName, nickname, date, notes, price }: QuoteFacts,
  t: TFunction,
): string {
  return `<!DOCTYPE html>
<html>
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${t("pdf.title")}</title>
    <style>${STYLES}</style>
  </head>
  <body>
    <header><h1>${escapeHtml(businessName)}</h1><p>${t("pdf.title")}</p></header>
    <section class="details">
      ${renderField(t("pdf.preparedFor"), nickname)}
      ${renderField(t("pdf.jobDate"), date)}
    </section>
    ${notes && `<section class="notes">${renderField(t("pdf.notes"), fitNotesToPage(notes))}</section>`}
    <section class="price"><span>${t("pdf.price")}</span><strong>${escapeHtml(price)}</strong></section>
  </body>
</html>`;
}
