import { useTranslation } from "react-i18next";

import type { FieldCaption } from "@/components/fields/FieldFrame";
import { LaborCard } from "@/components/jobForm/LaborCard";
import { Section } from "@/components/Section";
import type { LaborField } from "@/domain/forms/laborFields";
import { findLaborLine, getLaborLine, type PlannedLabor } from "@/domain/job";
import { compareDecimals, isPositive, type DecimalString } from "@/lib/decimal";
import { formatDuration } from "@/lib/duration";

import type { ActualsSectionProps } from "./sectionProps";

export function HoursWorkedSection({ form, evaluation, job }: ActualsSectionProps) {
  const { t } = useTranslation();
  const { actuals } = evaluation;

  function getPlanHours(workerId: string): DecimalString {
    return findLaborLine<PlannedLabor>(job.laborLines, workerId)?.planHours ?? "0";
  }

  function getCaption(
    field: LaborField,
    actualHours: DecimalString,
    planHours: DecimalString,
  ): FieldCaption {
    const plan = formatDuration(planHours);
    if (form.errors[field]) return { text: t("actuals.plan", { plan }) };

    const sign = compareDecimals(actualHours, planHours);
    if (sign === 0) {
      return {
        text: isPositive(planHours)
          ? t("actuals.durationAsPlanned", { plan })
          : t("actuals.asPlanned"),
      };
    }
    return {
      text: t("actuals.durationAndPlan", { actual: formatDuration(actualHours), plan }),
      color: sign > 0 ? "warning" : "success",
    };
  }

  return (
    <Section title={t("actuals.hoursWorked")}>
      <LaborCard
        form={form}
        getWorkerCaption={(workerId) =>
          getCaption(
            `hours.${workerId}`,
            getLaborLine(actuals.laborLines, workerId).actualHours,
            getPlanHours(workerId),
          )
        }
        driveCaption={getCaption("driveHours", actuals.actualDriveHours, job.planDriveHours)}
        canRemoveWorker={(workerId) => !isPositive(getPlanHours(workerId))}
      />
    </Section>
  );
}
