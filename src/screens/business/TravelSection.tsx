import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import { MoneyField } from "@/components/fields/MoneyField";
import { NumberField } from "@/components/fields/NumberField";
import { Section } from "@/components/Section";
import { SegmentedPicker } from "@/components/SegmentedPicker";
import { useFormatters } from "@/context/FormatContext";
import { DISTANCE_UNITS } from "@/domain/distance";
import { changeDistanceUnit } from "@/domain/forms/businessFormChanges";
import { isPositive } from "@/lib/decimal";
import { formatDuration } from "@/lib/duration";

import type { BusinessFormController } from "./useBusinessForm";

export function TravelSection({ form }: { form: BusinessFormController }) {
  const { t } = useTranslation();
  const { fieldFormat } = useFormatters();
  const { distanceUnit, driveHoursPerJob } = form.business.settings;
  return (
    <Section title={t("category.travel")}>
      <Card>
        <SegmentedPicker
          label={t("business.distanceUnit")}
          options={DISTANCE_UNITS.map((unit) => ({
            value: unit,
            label: t(`distanceUnit.${unit}`),
          }))}
          value={distanceUnit}
          onChange={(unit) => form.changeValues(changeDistanceUnit(form.values, unit, fieldFormat))}
        />
        <Columns minColumnWidth={148}>
          <MoneyField
            {...form.bindField("mileageRate")}
            label={t("field.mileageRate")}
            unit={`/ ${distanceUnit}`}
          />
          <NumberField
            {...form.bindField("driveHours")}
            label={t("field.driveHours")}
            unit="h"
            caption={
              isPositive(driveHoursPerJob) ? { text: formatDuration(driveHoursPerJob) } : undefined
            }
          />
        </Columns>
        <AppText variant="caption" color="textSecondary">
          {t("business.travelHelp")}
        </AppText>
      </Card>
    </Section>
  );
}
