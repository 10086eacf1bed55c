import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { JobStatusChip } from "@/components/jobs/JobStatusChip";
import { WrapRow } from "@/components/WrapRow";
import { spacing, type ColorName } from "@/constants/theme";
import { useFormatters } from "@/context/FormatContext";
import type { Job } from "@/domain/job";
import { useToday } from "@/hooks/useToday";

type SummaryCardProps = PropsWithChildren<{
  job: Job;
  headline: ReactNode;
  statusText: { text: string; color: ColorName };
  details: string[];
}>;

export function SummaryCard({ job, headline, statusText, details, children }: SummaryCardProps) {
  const { formatDay } = useFormatters();
  const today = useToday();
  return (
    <Card style={styles.card}>
      <WrapRow>
        <AppText variant="small" color="textSecondary">
          {formatDay(job.date, "fullDay", today)}
        </AppText>
        <JobStatusChip status={job.status} />
      </WrapRow>
      <WrapRow layout="baseline">{headline}</WrapRow>
      <AppText variant="small" color="textSecondary">
        <AppText variant="small" weight="semibold" color={statusText.color}>
          {statusText.text}
        </AppText>
        {details.map((detail) => `\u00a0· ${detail}`).join("")}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
