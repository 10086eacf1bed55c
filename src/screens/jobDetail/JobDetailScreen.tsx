import { useTranslation } from "react-i18next";

import { ButtonPair } from "@/components/ButtonPair";
import { Screen } from "@/components/Screen";
import { useJobWithClient } from "@/hooks/queries";
import { useRepeatJob } from "@/hooks/useRepeatJob";
import type { ScreenProps } from "@/types/navigation";

import { ActionTiles } from "./ActionTiles";
import { BelowPlanReasons } from "./BelowPlanReasons";
import { JobMenu } from "./JobMenu";
import { JobNotes } from "./JobNotes";
import { LoggedSummary } from "./LoggedSummary";
import { PlanActualTable } from "./PlanActualTable";
import { RepeatNotices } from "./RepeatNotices";
import { UnloggedSummary } from "./UnloggedSummary";
import { useJobStatusActions } from "./useJobStatusActions";

export function JobDetailScreen({ navigation, route }: ScreenProps<"JobDetail">) {
  const { t } = useTranslation();
  const { jobId, isNewCopy } = route.params;
  const jobWithClient = useJobWithClient(jobId);
  const { logAsPlanned } = useJobStatusActions();
  const repeatJob = useRepeatJob({
    onCreated: (copyId) => navigation.setParams({ jobId: copyId, isNewCopy: true }),
    onUndone: () => navigation.setParams({ jobId, isNewCopy: false }),
  });
  if (!jobWithClient) return null;

  const { job, client } = jobWithClient;
  const isLogged = job.status === "logged";
  const openLogActuals = () => navigation.navigate("LogActuals", { jobId });

  return (
    <Screen
      footer={
        !isLogged && (
          <ButtonPair
            secondary={{
              label: t("job.wentAsPlanned"),
              icon: "check",
              onPress: () => logAsPlanned(job),
            }}
            primary={{ label: t("job.logActuals"), onPress: openLogActuals }}
          />
        )
      }
    >
      <JobMenu job={job} client={client} />
      {isLogged ? <LoggedSummary job={job} /> : <UnloggedSummary job={job} />}
      <ActionTiles job={job} client={client} onRepeat={() => repeatJob(job, client.nickname)} />
      {isNewCopy && job.sourceJobId !== null && (
        <RepeatNotices sourceJobId={job.sourceJobId} copyPrice={job.quotedPrice} />
      )}
      {isLogged && <BelowPlanReasons job={job} />}
      <PlanActualTable job={job} onEditActuals={openLogActuals} />
      <JobNotes job={job} />
    </Screen>
  );
}
