import { useTranslation } from "react-i18next";

import { logJob, setJobStatus } from "@/db/jobRepository";
import type { Job, UnloggedJob, UnloggedStatus } from "@/domain/job";
import { getPlannedActuals } from "@/domain/jobTransitions";
import { useDatabaseWrite } from "@/hooks/useDatabaseWrite";
import { useSuccessFeedback } from "@/hooks/useSuccessFeedback";

export function useJobStatusActions() {
  const { t } = useTranslation();
  const runWrite = useDatabaseWrite();
  const reportSuccess = useSuccessFeedback();

  function changeStatus(job: Job, status: UnloggedStatus): void {
    const { ok } = runWrite((database, now) => setJobStatus(database, job.id, status, now));
    if (ok) reportSuccess(t(`job.statusChanged.${status}`));
  }

  function logAsPlanned(job: UnloggedJob): void {
    const { ok } = runWrite((database, now) =>
      logJob(database, job.id, getPlannedActuals(job), now),
    );
    if (ok) reportSuccess(t("job.loggedAsPlanned"), () => changeStatus(job, job.status));
  }

  return { changeStatus, logAsPlanned };
}
