import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useFormatters } from "@/context/FormatContext";
import { deleteJob } from "@/db/jobRepository";
import { createQuoteForm } from "@/domain/forms/quoteForm";
import type { Job } from "@/domain/job";
import { createRepeatQuote } from "@/domain/jobTransitions";
import { getCalendarDate } from "@/lib/calendar";

import { useBusiness } from "./queries";
import { useCreateJob } from "./useCreateJob";
import { useDatabaseWrite } from "./useDatabaseWrite";
import { useReplaceDraft } from "./useQuoteDraft";
import { useSuccessFeedback } from "./useSuccessFeedback";

type RepeatCallbacks = { onCreated: (copyId: string) => void; onUndone: () => void };

/** Returns a function that saves a copy of job, or keeps it as the draft at the free limit. */
export function useRepeatJob({ onCreated, onUndone }: RepeatCallbacks) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const business = useBusiness();
  const { fieldFormat } = useFormatters();
  const saveNewJob = useCreateJob();
  const replaceDraft = useReplaceDraft();
  const runWrite = useDatabaseWrite();
  const reportSuccess = useSuccessFeedback();

  function undoRepeat(copyId: string): void {
    if (runWrite((database) => deleteJob(database, copyId)).ok) onUndone();
  }

  return async function repeatJob(job: Job, nickname: string): Promise<void> {
    const quote = createRepeatQuote(job, business, getCalendarDate(new Date()));
    const result = saveNewJob({ nickname, quote });
    if (result.ok) {
      onCreated(result.value.id);
      reportSuccess(t("job.repeated"), () => undoRepeat(result.value.id));
    } else if (result.error === "limitReached") {
      const isKept = await replaceDraft(
        createQuoteForm(quote, nickname, business.settings, fieldFormat),
      );
      if (isKept) navigation.navigate("Upgrade", { keptNickname: nickname });
    }
  };
}
