import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import type { FieldCaption } from "@/components/fields/FieldFrame";
import { MoneyField } from "@/components/fields/MoneyField";
import { NumberField } from "@/components/fields/NumberField";
import { Section } from "@/components/Section";
import { useFormatters } from "@/context/FormatContext";
import { isPositive } from "@/lib/decimal";

import type { EditorSectionProps } from "./editorProps";

export function CostsSection({ form, evaluation }: EditorSectionProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { quote, subtotals } = evaluation;
  function getTravelCaption(): FieldCaption | undefined {
    if (!subtotals || !isPositive(quote.planDistance)) return undefined;
    if (!isPositive(quote.mileageRate)) {
      return { text: t("editor.noMileageRate"), color: "warning" };
    }
    return { text: t("editor.travelCost", { amount: formatMoney(subtotals.travel) }) };
  }

  return (
    <Section
      title={t("editor.costs")}
      detail={subtotals ? formatMoney(subtotals.nonLabor) : undefined}
    >
      <Card>
        <Columns>
          <MoneyField {...form.bindField("supplies")} label={t("field.supplies")} />
          <NumberField
            {...form.bindField("distance")}
            // A typed distance keeps its unit, even when the default unit is changed afterwards.
            onChangeText={(distance) =>
              form.changeValues({ distance, mileage: form.values.mileage })
            }
            label={t(`distanceUnit.${quote.distanceUnit}`)}
            placeholder={t("editor.roundTrip")}
            caption={getTravelCaption()}
          />
          <MoneyField {...form.bindField("overhead")} label={t("field.overhead")} />
          <MoneyField {...form.bindField("otherCosts")} label={t("field.otherCosts")} />
        </Columns>
      </Card>
    </Section>
  );
}
