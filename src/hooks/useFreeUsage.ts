import { useTranslation } from "react-i18next";

import { countJobsCreatedInMonth } from "@/db/jobRepository";
import { FREE_MONTHLY_JOB_LIMIT } from "@/domain/entitlement";

import { useIsPro } from "./queries";
import { useDatabaseQuery } from "./useDatabaseQuery";

/** Returns how much of this month's free limit is used, or null for a Pro user. */
export function useFreeUsage(): { text: string; fraction: number } | null {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const savedCount = useDatabaseQuery(["monthlyJobCount"], countJobsCreatedInMonth);
  if (isPro) return null;
  return {
    text: t("plan.usage", { savedCount, limit: FREE_MONTHLY_JOB_LIMIT }),
    fraction: savedCount / FREE_MONTHLY_JOB_LIMIT,
  };
}
