import { divideRoundingUp, isPositive } from "../../lib/decimal";
import type { MinorUnits } from "../money";
import { createFieldReader, type FieldErrors } from "./fieldReader";
import type { FieldFormat } from "./fieldText";

type OverheadWorksheet = { monthlyBills: string; jobsPerMonth: string };

type OverheadEvaluation = {
  /** monthlyBills / jobsPerMonth, rounded up, or null until both fields are filled and valid. */
  overheadPerJob: MinorUnits | null;
  errors: FieldErrors<keyof OverheadWorksheet>;
};

export function evaluateOverheadWorksheet(
  worksheet: OverheadWorksheet,
  format: FieldFormat,
): OverheadEvaluation {
  const { errors, readAmount, readQuantity } = createFieldReader<keyof OverheadWorksheet>(format);
  const monthlyBills = readAmount("monthlyBills", worksheet.monthlyBills);
  const jobsPerMonth = readQuantity("jobsPerMonth", worksheet.jobsPerMonth, "jobsPerMonth");

  const hasJobs = isPositive(jobsPerMonth);
  if (!hasJobs && worksheet.jobsPerMonth.trim() !== "") errors.jobsPerMonth ??= { code: "zero" };
  return {
    overheadPerJob:
      hasJobs && monthlyBills > 0 ? divideRoundingUp(monthlyBills, jobsPerMonth) : null,
    errors,
  };
}
