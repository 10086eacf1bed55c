import { useTranslation } from "react-i18next";

import { useJobFieldLabels } from "@/hooks/useJobFieldLabels";
import { useSheetState } from "@/hooks/useSheetState";

import { LinkButton } from "../LinkButton";
import type { Choice } from "../sheet/ChoiceRow";
import { ChoiceSheet } from "../sheet/ChoiceSheet";

type RemoveWorkerButtonProps = { workerIds: string[]; onRemove: (workerId: string) => void };

export function RemoveWorkerButton({ workerIds, onRemove }: RemoveWorkerButtonProps) {
  const { t } = useTranslation();
  const { getWorkerName } = useJobFieldLabels();
  const sheet = useSheetState();
  const choices = workerIds.map((id): Choice => ({
    id,
    icon: "user-x",
    label: getWorkerName(id),
    onSelect: () => onRemove(id),
  }));
  return (
    <>
      <LinkButton label={t("crew.remove")} icon="user-x" onPress={sheet.openSheet} />
      <ChoiceSheet title={t("labor.removeTitle")} choices={choices} state={sheet} />
    </>
  );
}
