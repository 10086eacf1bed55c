import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { FittedAmount } from "@/components/FittedAmount";
import { PRICE_LEVEL_TONES } from "@/constants/profitTones";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/context/FormatContext";
import type { UnloggedJob } from "@/domain/job";
import { getPlanInputs, summarizeLabor } from "@/domain/jobFigures";
import { assessPrice } from "@/domain/priceAssessment";
import { isWithinDoubleTap } from "@/hooks/useCreateJob";
import { formatDuration } from "@/lib/duration";

import { SummaryCard } from "./SummaryCard";
import { useJobStatusActions } from "./useJobStatusActions";

export function UnloggedSummary({ job }: { job: UnloggedJob }) {
  const { t } = useTranslation();
  const { formatMoney, formatUnsignedMoney, formatMargin, formatDecimal } = useFormatters();
  const { changeStatus } = useJobStatusActions();
  const { figures, marginPercent, level } = assessPrice(job);
  const { paidHours, workerCount } = summarizeLabor(getPlanInputs(job));
  const margin = formatMargin(marginPercent);

  function markAsPlanned(): void {
    // On a new copy this button takes the position of Repeat job, and so gets its second tap.
    if (job.sourceJobId !== null && isWithinDoubleTap(job)) return;
    changeStatus(job, "planned");
  }

  return (
    <SummaryCard
      job={job}
      headline={
        <FittedAmount variant="display" color={level === "belowBreakEven" ? "danger" : "text"}>
          {formatMoney(job.quotedPrice)}
        </FittedAmount>
      }
      statusText={{
        text: t(figures.profit < 0 ? "job.plannedLoss" : "job.plannedProfit", {
          amount: formatUnsignedMoney(figures.profit),
        }),
        color: PRICE_LEVEL_TONES[level],
      }}
      details={[
        level === "atTarget"
          ? t("job.margin", { margin })
          : t("job.marginAndTarget", { margin, target: formatDecimal(job.targetMarginPercent) }),
        t("job.paidTime", { duration: formatDuration(paidHours), count: workerCount }),
      ]}
    >
      {job.status === "quote" && (
        <Button
          label={t("job.markAsPlanned")}
          icon="calendar"
          variant="tinted"
          size="small"
          onPress={markAsPlanned}
          style={styles.button}
        />
      )}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.sm },
});
