import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import type { IconName } from "@/components/Icon";
import { InfoRow } from "@/components/InfoRow";
import { RowCard } from "@/components/RowCard";
import { Section } from "@/components/Section";
import { useFormatters } from "@/context/FormatContext";
import type { LoggedJob } from "@/domain/job";
import { getActualInputs, summarizeLabor } from "@/domain/jobFigures";
import type { MinorUnits } from "@/domain/money";
import {
  calculateExtraPaidHours,
  calculateLostProfit,
  compareWithPlan,
  isBelowPlan,
  listBelowPlanReasons,
  type ReasonCategory,
} from "@/domain/variance";
import { isPositive } from "@/lib/decimal";
import { formatDuration } from "@/lib/duration";

const REASON_ICONS: Record<ReasonCategory, IconName> = {
  labor: "clock",
  supplies: "droplet",
  travel: "navigation",
  otherCosts: "shopping-bag",
  fee: "credit-card",
  revenue: "trending-down",
};

export function BelowPlanReasons({ job }: { job: LoggedJob }) {
  const { t } = useTranslation();
  const { formatMoney, formatDecimal } = useFormatters();
  const comparison = compareWithPlan(job);
  if (!isBelowPlan(comparison)) return null;

  function describeExtraLabor(): string {
    const extraHours = calculateExtraPaidHours(job);
    if (!isPositive(extraHours)) return t("reasons.higherPaidHours");
    const duration = formatDuration(extraHours);
    const { workerCount } = summarizeLabor(getActualInputs(job));
    return t(workerCount > 1 ? "reasons.crewTookLonger" : "reasons.tookLonger", {
      duration,
    });
  }

  function describeReason(category: ReasonCategory): string {
    if (category === "labor") return describeExtraLabor();
    if (category === "travel") {
      return t("reasons.insteadOf", {
        actual: `${formatDecimal(job.actualDistance)} ${job.distanceUnit}`,
        plan: `${formatDecimal(job.planDistance)} ${job.distanceUnit}`,
      });
    }
    return t("reasons.insteadOf", {
      actual: formatMoney(comparison.actual[category]),
      plan: formatMoney(comparison.plan[category]),
    });
  }

  const reasons = listBelowPlanReasons(comparison);
  return (
    <Section title={t("reasons.title")}>
      <RowCard>
        {reasons.map(({ category, lostProfit }) => (
          <ReasonRow
            key={category}
            icon={REASON_ICONS[category]}
            title={t(`reason.${category}`)}
            caption={describeReason(category)}
            lostProfit={lostProfit}
          />
        ))}
        {reasons.length === 0 && (
          <ReasonRow
            icon="layers"
            title={t("reasons.smallTitle")}
            caption={t("reasons.smallCaption")}
            lostProfit={calculateLostProfit(comparison, "profit")}
          />
        )}
      </RowCard>
    </Section>
  );
}

type ReasonRowProps = { icon: IconName; title: string; caption: string; lostProfit: MinorUnits };

function ReasonRow({ lostProfit, ...rowProps }: ReasonRowProps) {
  const { formatDeduction } = useFormatters();
  return (
    <InfoRow
      {...rowProps}
      tone="warning"
      accessory={
        <AppText weight="semibold" color="warning" isTabular>
          {formatDeduction(lostProfit)}
        </AppText>
      }
    />
  );
}
