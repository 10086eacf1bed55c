import { useTranslation } from "react-i18next";

import { DataTable, type TableCell } from "@/components/DataTable";
import { LinkButton } from "@/components/LinkButton";
import { Section } from "@/components/Section";
import { useFormatters } from "@/context/FormatContext";
import type { Job } from "@/domain/job";
import { calculateActualFigures, calculatePlanFigures } from "@/domain/jobFigures";
import {
  calculateLostProfit,
  calculateVariance,
  FIGURE_CATEGORIES,
  type FigureCategory,
} from "@/domain/variance";

const EMPTY_CELL: TableCell = { text: "–", color: "textSecondary" };

export function PlanActualTable({ job, onEditActuals }: { job: Job; onEditActuals: () => void }) {
  const { t } = useTranslation();
  const { formatMoney, formatVariance } = useFormatters();
  const plan = calculatePlanFigures(job);
  const actual = job.status === "logged" ? calculateActualFigures(job) : null;

  function buildCells(category: FigureCategory): TableCell[] {
    if (!actual) return [{ text: formatMoney(plan[category]) }, EMPTY_CELL, EMPTY_CELL];

    const variance = calculateVariance({ plan, actual }, category);
    const lowersProfit = calculateLostProfit({ plan, actual }, category) > 0;
    return [
      { text: formatMoney(plan[category]), color: "textSecondary" },
      { text: formatMoney(actual[category]), color: actual[category] < 0 ? "danger" : "text" },
      variance === 0
        ? EMPTY_CELL
        : {
            text: formatVariance(variance),
            color: lowersProfit ? "warning" : "success",
            isBold: true,
          },
    ];
  }

  return (
    <Section
      title={t("table.title")}
      action={
        actual && <LinkButton isInline label={t("job.editActuals")} onPress={onEditActuals} />
      }
    >
      <DataTable
        columnTitles={[t("table.plan"), t("table.actual"), t("table.variance")]}
        rows={FIGURE_CATEGORIES.map((category) => ({
          label: t(`category.${category}`),
          cells: buildCells(category),
          isTotal: category === "profit",
        }))}
      />
    </Section>
  );
}
