import { useTranslation } from "react-i18next";

import { Notice } from "@/components/Notice";
import { useFormatters } from "@/context/FormatContext";
import { findNewerPrice } from "@/db/jobRepository";
import type { MinorUnits } from "@/domain/money";
import { hasOutdatedRates } from "@/domain/rates";
import { useBusiness, useJobWithClient } from "@/hooks/queries";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";

type RepeatNoticesProps = { sourceJobId: string; copyPrice: MinorUnits };

/** Says what has changed since the job that was just repeated. */
export function RepeatNotices({ sourceJobId, copyPrice }: RepeatNoticesProps) {
  const { t } = useTranslation();
  const business = useBusiness();
  const { formatMoney } = useFormatters();
  const source = useJobWithClient(sourceJobId);
  const newerPrice = useDatabaseQuery(
    ["newerPrice", sourceJobId],
    (database) => source && findNewerPrice(database, source.job),
  );
  if (!source) return null;

  return (
    <>
      {hasOutdatedRates(source.job, business) && (
        <Notice tone="accent" icon="info" message={t("job.repeatedAtNewRates")} />
      )}
      {newerPrice !== null && newerPrice !== copyPrice && (
        <Notice
          tone="warning"
          icon="alert-circle"
          message={t("job.newerPrice", { price: formatMoney(newerPrice) })}
        />
      )}
    </>
  );
}
