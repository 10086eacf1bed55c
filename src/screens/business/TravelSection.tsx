import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import { MoneyField } from "@/components/fields/MoneyField";
import { NumberField } from "@/components/fields/NumberField";
import { Section } from "@/components/Section";
import { SegmentedPicker } from "@/components/SegmentedPicker";
import { useFormatters } from "@/context/FormatContext";
import { DISTANCE_UNITS, type DistanceUnit } from "@/domain/distance";
import { convertMileageRateField } from "@/domain/forms/businessFormChanges";
import { isPositive } from "@/lib/decimal";
import { formatDuration } from "@/lib/duration";

import type { BusinessFormController } from "./useBusinessForm";

export function TravelSection({ form }: { form: BusinessFormController }) {
  const { t } = useTranslation();
  const { fieldFormat } = useFormatters();
  const { distanceUnit, driveHoursPerJob } = form.business.settings;
  const lastConversion = useRef<{ sourceText: string; resultText: string } | null>(null);

  function selectUnit(unit: DistanceUnit): void {
    const sourceText = form.values.mileageRate;
    // Switching back restores the earlier text: converting twice turns 0.70 into 0.7001.
    const resultText =
      lastConversion.current?.resultText === sourceText
        ? lastConversion.current.sourceText
        : convertMileageRateField(form.values, unit, fieldFormat);
    lastConversion.current = { sourceText, resultText };
    form.changeValues({ distanceUnit: unit, mileageRate: resultText });
  }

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
          onChange={selectUnit}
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
