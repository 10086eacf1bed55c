import type { TFunction } from "i18next";

import type { QuoteFacts } from "./quoteFacts";

type PriceChangeFacts = { businessName: string; newPrice: string };

function joinParagraphs(paragraphs: string[]): string {
  return paragraphs.filter((paragraph) => paragraph !== "").join("\n\n");
}

export function buildQuoteMessage(
  { businessName, nickname, date, notes, price }: QuoteFacts,
  t: TFunction,
): string {
  return joinParagraphs([t("messages.quote", { nickname, date, price }), notes, businessName]);
}

export function buildPriceChangeMessage(
  { businessName, newPrice }: PriceChangeFacts,
  t: TFunction,
): string {
  return joinParagraphs([t("messages.priceChange", { newPrice }), businessName]);
}
