import { useTranslation } from "react-i18next";

import { getWorker } from "@/domain/business";
import type { DistanceUnit } from "@/domain/distance";
import type { ActualsField } from "@/domain/forms/actualsForm";
import type { QuoteField } from "@/domain/forms/quoteForm";

import { useBusiness } from "./queries";

const HOURS_FIELD_PREFIX = "hours.";

function isHoursField(field: string): field is `hours.${string}` {
  return field.startsWith(HOURS_FIELD_PREFIX);
}

/** Names the workers and fields of the quote editor and of Log actuals. */
export function useJobFieldLabels() {
  const { t } = useTranslation();
  const business = useBusiness();

  function getWorkerName(workerId: string): string {
    const { isOwner, name } = getWorker(business, workerId);
    return isOwner ? t("labor.you") : name;
  }

  function getHoursLabel(workerId: string): string {
    const { isOwner, name } = getWorker(business, workerId);
    return isOwner ? t("labor.yourHours") : t("labor.workerHours", { name });
  }

  function getFieldLabel(field: QuoteField | ActualsField, distanceUnit: DistanceUnit): string {
    if (isHoursField(field)) return getHoursLabel(field.slice(HOURS_FIELD_PREFIX.length));
    return field === "distance" ? t(`distanceUnit.${distanceUnit}`) : t(`field.${field}`);
  }

  return { getWorkerName, getHoursLabel, getFieldLabel };
}
