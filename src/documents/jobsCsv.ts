import type { TFunction } from "i18next";
import Papa from "papaparse";

import type { BackupFile } from "../domain/backup";
import { formatRequiredAmountField, type FieldFormat } from "../domain/forms/fieldText";
import type { Job } from "../domain/job";
import {
  calculateActualFigures,
  calculatePlanFigures,
  getActualInputs,
  getPlanInputs,
} from "../domain/jobFigures";
import { calculatePaidHours, type CostInputs, type ProfitBreakdown } from "../domain/pricing";
import { FIGURE_CATEGORIES } from "../domain/variance";

const BYTE_ORDER_MARK = "\uFEFF";

type CsvSource = Pick<BackupFile, "clients"> & { jobs: Job[]; currency: string };

/**
 * Prefixes text that a spreadsheet would evaluate. The escapeFormulae option of papaparse is not
 * used, because it would also turn negative amounts into text.
 */
function escapeFormula(text: string): string {
  return /^\s*[=+\-@＝＋－＠]/.test(text) ? `'${text}` : text;
}

function buildFigureCells(
  inputs: CostInputs,
  figures: ProfitBreakdown,
  format: FieldFormat,
): string[] {
  return [
    ...[calculatePaidHours(inputs), inputs.distance].map((quantity) =>
      quantity.replace(".", format.decimalSeparator),
    ),
    ...FIGURE_CATEGORIES.map((category) => formatRequiredAmountField(figures[category], format)),
  ];
}

/** Returns one row per job, without private notes. A decimal comma selects semicolon delimiters. */
export function buildJobsCsv(
  { jobs, clients, currency }: CsvSource,
  deviceFormat: FieldFormat,
  t: TFunction,
): string {
  const usesDecimalComma = deviceFormat.decimalSeparator === ",";
  const format = { ...deviceFormat, decimalSeparator: usesDecimalComma ? "," : "." };
  const nicknameByClientId = new Map(clients.map(({ id, nickname }) => [id, nickname]));
  const statusNames = t("status", { returnObjects: true });
  const figureNames = [
    t("csv.paidHours"),
    t("csv.distance"),
    ...FIGURE_CATEGORIES.map((category) => t(`category.${category}`)),
  ];

  const header = [
    t("csv.date"),
    t("csv.client"),
    t("csv.status"),
    t("csv.currency"),
    t("csv.distanceUnit"),
    ...figureNames.map((name) => t("csv.plan", { name })),
    ...figureNames.map((name) => t("csv.actual", { name })),
    t("csv.tip"),
    t("csv.notes"),
  ];
  const rows = jobs.map((job) => [
    job.date,
    escapeFormula(nicknameByClientId.get(job.clientId) ?? ""),
    statusNames[job.status],
    currency,
    job.distanceUnit,
    ...buildFigureCells(getPlanInputs(job), calculatePlanFigures(job), format),
    ...(job.status === "logged"
      ? buildFigureCells(getActualInputs(job), calculateActualFigures(job), format)
      : figureNames.map(() => "")),
    job.tipAmount === null ? "" : formatRequiredAmountField(job.tipAmount, format),
    escapeFormula(job.notes),
  ]);
  return (
    BYTE_ORDER_MARK + Papa.unparse([header, ...rows], { delimiter: usesDecimalComma ? ";" : "," })
  );
}
