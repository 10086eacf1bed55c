import { useTranslation } from "react-i18next";

import type { LaborField, LaborFields } from "@/domain/forms/laborFields";
import { MAX_WORKERS_PER_JOB } from "@/domain/limits";
import type { FormController } from "@/hooks/useFormController";
import { useJobFieldLabels } from "@/hooks/useJobFieldLabels";

import type { FieldCaption } from "../fields/FieldFrame";
import { RowCard } from "../RowCard";
import { WrapRow } from "../WrapRow";
import { AddWorkerButton } from "./AddWorkerButton";
import { HoursRow } from "./HoursRow";
import { RemoveWorkerButton } from "./RemoveWorkerButton";

type LaborCardProps = {
  form: Omit<FormController<LaborFields, LaborField>, "invalidField">;
  getWorkerCaption: (workerId: string) => FieldCaption;
  driveCaption: FieldCaption;
  canRemoveWorker: (workerId: string) => boolean;
  focusesFirstRow?: boolean;
};

/** The hours of each worker and the drive time, in the quote editor and in Log actuals. */
export function LaborCard({
  form,
  getWorkerCaption,
  driveCaption,
  canRemoveWorker,
  focusesFirstRow,
}: LaborCardProps) {
  const { t } = useTranslation();
  const { getWorkerName, getHoursLabel } = useJobFieldLabels();
  const { laborLines } = form.values;
  const removableWorkerIds = laborLines.map((line) => line.workerId).filter(canRemoveWorker);

  function setHours(workerId: string, hours: string): void {
    form.changeValues({
      laborLines: laborLines.map((line) =>
        line.workerId === workerId ? { workerId, hours } : line,
      ),
    });
  }

  function addWorker(workerId: string): void {
    // A crew usually works the same hours, so a new row starts with those of the first.
    form.changeValues({
      laborLines: [...laborLines, { workerId, hours: laborLines[0]?.hours ?? "" }],
    });
  }

  function removeWorker(workerId: string): void {
    form.changeValues({ laborLines: laborLines.filter((line) => line.workerId !== workerId) });
  }

  return (
    <RowCard>
      {laborLines.map(({ workerId, hours }, index) => (
        <HoursRow
          key={workerId}
          {...form.bindInput(`hours.${workerId}`)}
          title={getWorkerName(workerId)}
          inputLabel={getHoursLabel(workerId)}
          caption={getWorkerCaption(workerId)}
          value={hours}
          onChangeText={(text) => setHours(workerId, text)}
          autoFocus={focusesFirstRow && index === 0 && hours === ""}
        />
      ))}
      <HoursRow
        {...form.bindField("driveHours")}
        title={t("labor.drive")}
        inputLabel={t("field.driveHours")}
        caption={driveCaption}
      />
      <WrapRow>
        {laborLines.length < MAX_WORKERS_PER_JOB && (
          <AddWorkerButton laborLines={laborLines} onAdd={addWorker} />
        )}
        {laborLines.length > 1 && removableWorkerIds.length > 0 && (
          <RemoveWorkerButton workerIds={removableWorkerIds} onRemove={removeWorker} />
        )}
      </WrapRow>
    </RowCard>
  );
}
