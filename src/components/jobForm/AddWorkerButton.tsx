import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";

import { useFormatters } from "@/context/FormatContext";
import type { LaborLineText } from "@/domain/forms/laborFields";
import { findLaborLine } from "@/domain/job";
import { getCurrentRate } from "@/domain/rates";
import { useBusiness } from "@/hooks/queries";
import { useJobFieldLabels } from "@/hooks/useJobFieldLabels";
import { useSheetState } from "@/hooks/useSheetState";

import { LinkButton } from "../LinkButton";
import type { Choice } from "../sheet/ChoiceRow";
import { ChoiceSheet } from "../sheet/ChoiceSheet";

type AddWorkerButtonProps = { laborLines: LaborLineText[]; onAdd: (workerId: string) => void };

export function AddWorkerButton({ laborLines, onAdd }: AddWorkerButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const business = useBusiness();
  const { formatMoney } = useFormatters();
  const { getWorkerName } = useJobFieldLabels();
  const sheet = useSheetState();
  const { workers } = business;

  // A worker who is created while this form is open was created for this job, so joins it.
  const knownWorkers = useRef(workers);
  const addCreatedWorker = useEffectEvent(onAdd);
  useEffect(() => {
    const createdWorker = workers.find(
      ({ id }) => !knownWorkers.current.some((worker) => worker.id === id),
    );
    knownWorkers.current = workers;
    if (createdWorker) addCreatedWorker(createdWorker.id);
  }, [workers]);

  const openCrewForm = () => navigation.navigate("Crew", { startsWithNewMember: true });
  const workerChoices = workers
    .filter(({ id, archived }) => !archived && !findLaborLine(laborLines, id))
    .map(({ id }): Choice => ({
      id,
      icon: "user",
      label: getWorkerName(id),
      detail: t("common.perHour", { amount: formatMoney(getCurrentRate(business, id)) }),
      onSelect: () => onAdd(id),
    }));

  return (
    <>
      <LinkButton
        label={t("crew.add")}
        icon="user-plus"
        onPress={workerChoices.length > 0 ? sheet.openSheet : openCrewForm}
      />
      <ChoiceSheet
        title={t("crew.add")}
        choices={[
          ...workerChoices,
          { id: "new", icon: "plus", label: t("crew.newMember"), onSelect: openCrewForm },
        ]}
        state={sheet}
      />
    </>
  );
}
