import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { FittedAmount } from "@/components/FittedAmount";
import { MenuRow } from "@/components/MenuRow";
import { useFormatters } from "@/context/FormatContext";
import type { LoggedJob } from "@/domain/job";
import type { MinorUnits } from "@/domain/money";
import { compareWithPlan, listBelowPlanReasons } from "@/domain/variance";

type SufficientPriceProps = { price: MinorUnits; underpricedJobs: LoggedJob[] };

/** Points to the jobs that flagged a client whose regular price needs no increase. */
export function SufficientPrice({ price, underpricedJobs }: SufficientPriceProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPrice, formatDate } = useFormatters();

  function describeReasons(job: LoggedJob): string {
    const reasons = listBelowPlanReasons(compareWithPlan(job));
    if (reasons.length === 0) {
      return t("suggestion.quotedLow", { price: formatPrice(job.quotedPrice) });
    }
    return reasons.map(({ category }) => t(`reason.${category}`)).join(" · ");
  }

  return (
    <>
      <FittedAmount variant="display">{formatPrice(price)}</FittedAmount>
      <AppText variant="small" color="textSecondary">
        {t("suggestion.coversCosts")}
      </AppText>
      <View>
        {underpricedJobs.map((job) => (
          <MenuRow
            key={job.id}
            icon="trending-down"
            tone="warning"
            title={formatDate(job.date, "longDay")}
            caption={describeReasons(job)}
            onPress={() => navigation.navigate("JobDetail", { jobId: job.id })}
          />
        ))}
      </View>
    </>
  );
}
