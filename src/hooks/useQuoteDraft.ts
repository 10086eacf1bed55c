import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { useFormatters } from "@/context/FormatContext";
import { omitDeletedWorkers } from "@/domain/forms/laborFields";
import { createBlankQuoteForm, type QuoteForm } from "@/domain/forms/quoteForm";
import { hasEffectiveChanges } from "@/lib/collections";
import { changeDraft, replaceDraft, type QuoteDraft } from "@/store/quoteDraftSlice";
import { useAppDispatch, useAppSelector, useAppStore } from "@/store/store";

import { useBusiness } from "./queries";
import { useConfirm } from "./useConfirm";
import type { FormValues } from "./useFormValues";
import { useToday } from "./useToday";

function useBlankQuoteForm(): QuoteForm {
  return createBlankQuoteForm(useBusiness(), useToday(), useFormatters().fieldFormat);
}

/** Returns the draft that Calculator and New quote share. Re-renders on every keystroke in it. */
export function useQuoteDraft(): FormValues<QuoteForm> & { hasChanges: boolean } {
  const dispatch = useAppDispatch();
  const business = useBusiness();
  const blankForm = useBlankQuoteForm();
  const draft = useAppSelector((state) => state.quoteDraft);
  const values = omitDeletedWorkers({ ...blankForm, ...draft }, business);

  const changeValues = useCallback(
    (changes: QuoteDraft) => dispatch(changeDraft(changes)),
    [dispatch],
  );

  return { values, changeValues, hasChanges: hasEffectiveChanges(blankForm, draft) };
}

/**
 * Returns a function that replaces the draft, after a confirmation if changes would be lost. It
 * resolves to whether the draft was replaced.
 */
export function useReplaceDraft(): (newDraft: QuoteDraft) => Promise<boolean> {
  const { t } = useTranslation();
  const store = useAppStore();
  const blankForm = useBlankQuoteForm();
  const confirmAction = useConfirm();

  // Without its date, the new draft follows today's date until the user picks one.
  return async ({ date, ...newDraft }) => {
    // A nickname alone, as left by a client's New quote, is not worth a confirmation.
    const { nickname, ...draft } = store.getState().quoteDraft;
    const losesChanges =
      hasEffectiveChanges(blankForm, draft) &&
      hasEffectiveChanges({ ...blankForm, ...newDraft }, draft);
    const isAllowed =
      !losesChanges ||
      (await confirmAction({
        title: t("draft.replaceTitle"),
        message: t("draft.replaceMessage"),
        confirmLabel: t("draft.replace"),
        isDestructive: true,
      }));
    if (isAllowed) store.dispatch(replaceDraft(newDraft));
    return isAllowed;
  };
}
