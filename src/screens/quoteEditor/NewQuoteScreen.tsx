import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";

import type { ClientQuote } from "@/db/jobRepository";
import { useCreateJob } from "@/hooks/useCreateJob";
import { useQuoteDraft } from "@/hooks/useQuoteDraft";
import { useSuccessFeedback } from "@/hooks/useSuccessFeedback";
import { clearDraft } from "@/store/quoteDraftSlice";
import { useAppDispatch } from "@/store/store";
import type { ScreenProps } from "@/types/navigation";

import { CalculatorDraftNotice } from "./CalculatorDraftNotice";
import { DiscardButton } from "./DiscardButton";
import { QuoteEditor } from "./QuoteEditor";

/** Calculator and New quote: the editor over the shared draft. */
export function NewQuoteScreen({ navigation, route }: ScreenProps<"NewQuote">) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const draft = useQuoteDraft();
  const saveNewJob = useCreateJob();
  const reportSuccess = useSuccessFeedback();

  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => <DiscardButton /> });
  }, [navigation]);

  function saveQuote(clientQuote: ClientQuote): void {
    const result = saveNewJob(clientQuote);
    if (result.ok) {
      dispatch(clearDraft());
      navigation.replace("JobDetail", { jobId: result.value.id });
      reportSuccess(t("editor.saved"));
    } else if (result.error === "limitReached") {
      navigation.navigate("Upgrade", { keptNickname: clientQuote.nickname });
    }
  }

  if (route.params.isCalculator) {
    return (
      <QuoteEditor
        formValues={draft}
        onSave={saveQuote}
        notice={<CalculatorDraftNotice nicknameText={draft.values.nickname} />}
        onLeaveCalculator={() => navigation.setParams({ isCalculator: false })}
      />
    );
  }
  return <QuoteEditor formValues={draft} onSave={saveQuote} />;
}
