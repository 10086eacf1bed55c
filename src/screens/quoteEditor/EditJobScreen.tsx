import { useState } from "react";
import { useTranslation } from "react-i18next";

import { LinkButton } from "@/components/LinkButton";
import { Notice } from "@/components/Notice";
import { useFormatters } from "@/context/FormatContext";
import { updateJobPlan, type ClientQuote, type JobWithClient } from "@/db/jobRepository";
import { omitDeletedWorkers } from "@/domain/forms/laborFields";
import { createQuoteForm } from "@/domain/forms/quoteForm";
import { hasOutdatedRates } from "@/domain/rates";
import { useBusiness, useJobWithClient } from "@/hooks/queries";
import { useDatabaseWrite } from "@/hooks/useDatabaseWrite";
import { useFormValues } from "@/hooks/useFormValues";
import { useSuccessFeedback } from "@/hooks/useSuccessFeedback";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import type { ScreenProps } from "@/types/navigation";

import { QuoteEditor } from "./QuoteEditor";

export function EditJobScreen({ route }: ScreenProps<"EditJob">) {
  const jobWithClient = useJobWithClient(route.params.jobId);
  return jobWithClient && <EditJobForm {...jobWithClient} />;
}

function EditJobForm({ job, client }: JobWithClient) {
  const { t } = useTranslation();
  const business = useBusiness();
  const { fieldFormat } = useFormatters();
  const runWrite = useDatabaseWrite();
  const reportSuccess = useSuccessFeedback();
  const { values, changeValues, hasChanges } = useFormValues(() =>
    createQuoteForm(job, client.nickname, business.settings, fieldFormat),
  );
  const [usesCurrentRates, setUsesCurrentRates] = useState(false);
  const closeScreen = useUnsavedChangesGuard(hasChanges || usesCurrentRates);
  const ratesKey = usesCurrentRates ? "editor.currentRates" : "editor.savedRates";

  function saveJob(clientQuote: ClientQuote): void {
    if (!runWrite((database, now) => updateJobPlan(database, job.id, clientQuote, now)).ok) return;
    closeScreen();
    reportSuccess(t("editor.saved"));
  }

  return (
    <QuoteEditor
      formValues={{ values: omitDeletedWorkers(values, business), changeValues }}
      snapshots={usesCurrentRates ? null : job}
      loggedJob={job.status === "logged" ? job : undefined}
      onSave={saveJob}
      notice={
        hasOutdatedRates(job, business) && (
          <Notice
            tone="accent"
            icon="info"
            message={t(`${ratesKey}.message`)}
            action={
              <LinkButton
                isInline
                label={t(`${ratesKey}.toggle`)}
                onPress={() => setUsesCurrentRates(!usesCurrentRates)}
              />
            }
          />
        )
      }
    />
  );
}
