import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getProfitTone } from "@/constants/profitTones";
import { radii, sizes } from "@/constants/theme";
import { useFormatters } from "@/context/FormatContext";
import type { JobSummary } from "@/domain/job";
import { useProfitText } from "@/hooks/useProfitText";
import { useTheme } from "@/hooks/useTheme";
import { formatDuration } from "@/lib/duration";

import { AppText } from "../AppText";
import { Chip } from "../Chip";
import { RecordRow } from "../RecordRow";
import { WrapRow } from "../WrapRow";
import { JobStatusChip } from "./JobStatusChip";

export type JobRowTitle = "nickname" | "duration";

export const JobRow = memo(function JobRow({
  job,
  titleKind,
}: {
  job: JobSummary;
  titleKind: JobRowTitle;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { formatMoney, formatDate } = useFormatters();
  const { describeProfit } = useProfitText();
  const { actualProfit, isBelowPlan } = job;
  const title =
    titleKind === "nickname"
      ? job.nickname
      : t("job.paidTime", { duration: formatDuration(job.paidHours), count: job.workerCount });

  return (
    <RecordRow
      labelParts={[
        title,
        formatDate(job.date, "fullDay"),
        t(`status.${job.status}`),
        formatMoney(job.quotedPrice),
        actualProfit !== null && describeProfit(actualProfit),
        isBelowPlan && t("jobs.belowPlan"),
      ]}
      onPress={() => navigation.navigate("JobDetail", { jobId: job.id })}
      leading={
        <View style={[styles.dateTile, { backgroundColor: colors.surfaceMuted }]}>
          <AppText
            variant="micro"
            weight="semibold"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {formatDate(job.date, "weekday")}
          </AppText>
          <AppText variant="heading" weight="bold" maxFontSizeMultiplier={1.3} style={styles.day}>
            {Number(job.date.slice(-2))}
          </AppText>
        </View>
      }
      figures={
        <>
          <AppText weight="semibold" isTabular>
            {formatMoney(job.quotedPrice)}
          </AppText>
          {actualProfit !== null && (
            <AppText
              variant="caption"
              weight="medium"
              color={getProfitTone(actualProfit, isBelowPlan)}
              align="right"
            >
              {describeProfit(actualProfit)}
            </AppText>
          )}
        </>
      }
    >
      <AppText weight="semibold">{title}</AppText>
      <WrapRow layout="start">
        <JobStatusChip status={job.status} />
        {isBelowPlan && <Chip label={t("jobs.belowPlan")} tone="warning" />}
      </WrapRow>
    </RecordRow>
  );
});

const styles = StyleSheet.create({
  dateTile: {
    width: sizes.touchTarget,
    minHeight: 48,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.input,
  },
  weekday: { textTransform: "uppercase" },
  day: { lineHeight: 20 },
});
