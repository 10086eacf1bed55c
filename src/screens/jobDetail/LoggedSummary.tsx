import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { FittedAmount } from "@/components/FittedAmount";
import { getProfitTone } from "@/constants/profitTones";
import { useFormatters } from "@/context/FormatContext";
import type { LoggedJob } from "@/domain/job";
import { calculateMarginPercent } from "@/domain/money";
import { compareWithPlan, isBelowPlan } from "@/domain/variance";
import { useProfitText } from "@/hooks/useProfitText";

import { SummaryCard } from "./SummaryCard";

export function LoggedSummary({ job }: { job: LoggedJob }) {
  const { t } = useTranslation();
  const { formatMoney, formatUnsignedMoney, formatMargin, formatDecimal } = useFormatters();
  const { describePlanVariance } = useProfitText();
  const comparison = compareWithPlan(job);
  const { profit, revenue } = comparison.actual;
  const marginText = t("job.marginAndTarget", {
    margin: formatMargin(calculateMarginPercent(profit, revenue)),
    target: formatDecimal(job.targetMarginPercent),
  });

  return (
    <SummaryCard
      job={job}
      headline={
        <>
          <FittedAmount variant="display" color={profit < 0 ? "danger" : "text"}>
            {formatUnsignedMoney(profit)}
          </FittedAmount>
          <AppText color="textSecondary">
            {t(profit < 0 ? "job.lossAfterPay" : "job.profitAfterPay")}
          </AppText>
        </>
      }
      statusText={{
        text: describePlanVariance(comparison),
        color: getProfitTone(profit, isBelowPlan(comparison)),
      }}
      details={[revenue === 0 ? t("job.nothingReceived") : marginText]}
    >
      {job.tipAmount > 0 && (
        <AppText variant="small" color="textSecondary">
          {t("job.plusTip", { amount: formatMoney(job.tipAmount) })}
        </AppText>
      )}
    </SummaryCard>
  );
}
