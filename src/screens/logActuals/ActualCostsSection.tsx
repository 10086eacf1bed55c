import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import { MoneyField } from "@/components/fields/MoneyField";
import { NumberField } from "@/components/fields/NumberField";
import { Section } from "@/components/Section";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/context/FormatContext";

import type { ActualsSectionProps } from "./sectionProps";
import { usePlanCaption } from "./usePlanCaption";

export function ActualCostsSection({ form, evaluation, job }: ActualsSectionProps) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const getPlanCaption = usePlanCaption(evaluation.comparison);
  return (
    <Section title={t("editor.costs")}>
      <Card>
        <Columns minColumnWidth={96} gap={spacing.sm}>
          <MoneyField
            {...form.bindField("supplies")}
            label={t("field.supplies")}
            caption={getPlanCaption("supplies")}
          />
          <NumberField
            {...form.bindField("distance")}
            label={t(`distanceUnit.${job.distanceUnit}`)}
            caption={getPlanCaption("travel", formatDecimal(job.planDistance))}
          />
          <MoneyField
            {...form.bindField("otherCosts")}
            label={t("field.otherCosts")}
            caption={getPlanCaption("otherCosts")}
          />
        </Columns>
      </Card>
    </Section>
  );
}
