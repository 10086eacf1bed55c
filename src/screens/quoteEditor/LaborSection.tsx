import { useTranslation } from "react-i18next";

import type { FieldCaption } from "@/components/fields/FieldFrame";
import { LaborCard } from "@/components/jobForm/LaborCard";
import { Section } from "@/components/Section";
import { useFormatters } from "@/context/FormatContext";
import { findLaborLine, getLaborLine, type LoggedJob } from "@/domain/job";
import { isPositive } from "@/lib/decimal";
import { formatDuration } from "@/lib/duration";

import type { EditorSectionProps } from "./editorProps";

type LaborSectionProps = EditorSectionProps & { loggedJob?: LoggedJob; focusesHours: boolean };

export function LaborSection({ form, evaluation, loggedJob, focusesHours }: LaborSectionProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { quote, subtotals } = evaluation;

  function getWorkerCaption(workerId: string): FieldCaption {
    const { planHours, rateSnapshot } = getLaborLine(quote.laborLines, workerId);
    const amount = formatMoney(rateSnapshot);
    if (!isPositive(planHours)) return { text: t("common.perHour", { amount }) };
    return { text: t("labor.durationAtRate", { duration: formatDuration(planHours), amount }) };
  }

  function hasLoggedHours(workerId: string): boolean {
    return isPositive(findLaborLine(loggedJob?.laborLines ?? [], workerId)?.actualHours ?? "0");
  }

  const driveText = isPositive(quote.planDriveHours)
    ? t("labor.durationEach", { duration: formatDuration(quote.planDriveHours) })
    : t("labor.driveHelp");

  return (
    <Section
      title={t("category.labor")}
      detail={subtotals ? formatMoney(subtotals.labor) : undefined}
    >
      <LaborCard
        form={form}
        getWorkerCaption={getWorkerCaption}
        driveCaption={{ text: driveText }}
        canRemoveWorker={(workerId) => !hasLoggedHours(workerId)}
        focusesFirstRow={focusesHours}
      />
    </Section>
  );
}
