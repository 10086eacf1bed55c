import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { ButtonPair } from "@/components/ButtonPair";
import { JobList } from "@/components/jobs/JobList";
import { MessageView } from "@/components/MessageView";
import { Screen } from "@/components/Screen";
import { findClientDetail } from "@/db/clientQueries";
import { NO_JOB_FILTERS } from "@/domain/job";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useReplaceDraft } from "@/hooks/useQuoteDraft";
import { useRepeatJob } from "@/hooks/useRepeatJob";
import type { QuoteDraft } from "@/store/quoteDraftSlice";
import type { ScreenProps } from "@/types/navigation";

import { ClientMenu } from "./ClientMenu";
import { ClientStatistics } from "./ClientStatistics";
import { UnderpricedAdvice } from "./UnderpricedAdvice";

export function ClientDetailScreen({ navigation, route }: ScreenProps<"ClientDetail">) {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const detail = useDatabaseQuery(["clientDetail", clientId], (database) =>
    findClientDetail(database, clientId),
  );
  const replaceDraft = useReplaceDraft();
  const repeatJob = useRepeatJob({
    onCreated: (copyId) => navigation.navigate("JobDetail", { jobId: copyId, isNewCopy: true }),
    onUndone: () => navigation.popTo("ClientDetail", { clientId }),
  });
  // Moving a client's only job to another nickname deletes the client beneath Job detail.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && !detail) navigation.goBack();
  }, [isFocused, detail, navigation]);
  if (!detail) return null;

  const { summary, jobToRepeat } = detail;

  async function openDraft(draft: QuoteDraft): Promise<void> {
    if (await replaceDraft(draft)) navigation.navigate("NewQuote", { isCalculator: false });
  }

  const newQuoteButton = {
    label: t("editor.newQuote"),
    onPress: () => openDraft({ nickname: summary.nickname }),
  };
  const footer = jobToRepeat ? (
    <ButtonPair
      secondary={newQuoteButton}
      primary={{
        label: t("client.repeatLastVisit"),
        onPress: () => repeatJob(jobToRepeat, summary.nickname),
      }}
    />
  ) : (
    <Button {...newQuoteButton} />
  );

  return (
    <Screen footer={footer} isScrollable={false}>
      <ClientMenu client={summary} />
      <JobList
        filters={{ ...NO_JOB_FILTERS, clientId }}
        titleKind="duration"
        header={
          <>
            {summary.isUnderpriced && <UnderpricedAdvice detail={detail} onOpenDraft={openDraft} />}
            {summary.jobCount > 0 && <ClientStatistics detail={detail} />}
          </>
        }
        emptyView={
          <MessageView
            subject="quote"
            title={t("client.noJobsTitle")}
            message={t("client.noJobsMessage")}
          />
        }
      />
    </Screen>
  );
}
