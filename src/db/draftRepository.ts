import type { QuoteForm } from "@/domain/forms/quoteForm";

import { upsertRows, type Database } from "./database";

export function getQuoteDraft(database: Database): Partial<QuoteForm> {
  const row = database.getFirstSync<{ draftJson: string }>("SELECT draftJson FROM quoteDraft", []);
  return row ? (JSON.parse(row.draftJson) as Partial<QuoteForm>) : {};
}

export function saveQuoteDraft(database: Database, draft: Partial<QuoteForm>): void {
  upsertRows(
    database,
    "quoteDraft",
    ["id", "draftJson"],
    [{ id: 1, draftJson: JSON.stringify(draft) }],
  );
}
