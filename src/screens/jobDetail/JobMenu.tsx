import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { HeaderMenu } from "@/components/HeaderMenu";
import type { Choice } from "@/components/sheet/ChoiceRow";
import { deleteJob, type JobWithClient } from "@/db/jobRepository";
import type { JobStatus } from "@/domain/job";
import { useConfirm } from "@/hooks/useConfirm";
import { useDatabaseWrite } from "@/hooks/useDatabaseWrite";
import { useSuccessFeedback } from "@/hooks/useSuccessFeedback";

import { useJobStatusActions } from "./useJobStatusActions";

export function JobMenu({ job, client }: JobWithClient) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const runWrite = useDatabaseWrite();
  const reportSuccess = useSuccessFeedback();
  const { changeStatus } = useJobStatusActions();

  async function confirmClearActuals(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("job.clearTitle"),
      message: t("job.clearMessage"),
      confirmLabel: t("job.clearActuals"),
      isDestructive: true,
    });
    if (isConfirmed) changeStatus(job, "planned");
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("job.deleteTitle"),
      message: t("job.deleteMessage", { nickname: client.nickname }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed || !runWrite((database) => deleteJob(database, job.id)).ok) return;
    navigation.goBack();
    reportSuccess(t("job.deleted"));
  }

  const statusChoices: Record<JobStatus, Omit<Choice, "id">> = {
    quote: {
      icon: "calendar",
      label: t("job.markAsPlanned"),
      onSelect: () => changeStatus(job, "planned"),
    },
    planned: {
      icon: "corner-up-left",
      label: t("job.markAsQuote"),
      onSelect: () => changeStatus(job, "quote"),
    },
    logged: { icon: "rotate-ccw", label: t("job.clearActuals"), onSelect: confirmClearActuals },
  };

  return (
    <HeaderMenu
      title={client.nickname}
      choices={[
        { id: "status", ...statusChoices[job.status] },
        {
          id: "delete",
          icon: "trash-2",
          label: t("job.delete"),
          isDestructive: true,
          onSelect: confirmDeletion,
        },
      ]}
    />
  );
}
