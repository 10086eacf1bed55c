import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { QuoteForm } from "@/domain/forms/quoteForm";
import { createNicknameKey } from "@/lib/textKeys";

/** Only the fields that the user changed. The others follow today's date and the defaults. */
export type QuoteDraft = Partial<QuoteForm>;

const initialState: QuoteDraft = {};

export const quoteDraftSlice = createSlice({
  name: "quoteDraft",
  initialState,
  reducers: {
    changeDraft(draft, action: PayloadAction<QuoteDraft>) {
      Object.assign(draft, action.payload);
      // Without a typed distance, the unit follows the default again.
      if (!draft.distance) delete draft.mileage;
    },
    replaceDraft: (_draft, action: PayloadAction<QuoteDraft>) => action.payload,
    clearDraft: () => initialState,
    renameDraftClient(draft, action: PayloadAction<{ oldNickname: string; newNickname: string }>) {
      const { oldNickname, newNickname } = action.payload;
      if (createNicknameKey(draft.nickname ?? "") === createNicknameKey(oldNickname)) {
        draft.nickname = newNickname;
      }
    },
  },
});

export const { changeDraft, replaceDraft, clearDraft, renameDraftClient } = quoteDraftSlice.actions;
