import { useTranslation } from "react-i18next";

import type { FieldCaption } from "@/components/fields/FieldFrame";
import { Section } from "@/components/Section";
import { useFormatters } from "@/context/FormatContext";
import { isPositive } from "@/lib/decimal";

import { CostsCard } from "./CostsCard";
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
      <CostsCard
        supplies={form.bindField("supplies")}
        distance={form.bindField("distance")}
        overhead={form.bindField("overhead")}
        otherCosts={form.bindField("otherCosts")}
        mileage={form.values.mileage}
        travelCaption={getTravelCaption()}
        onDistanceChange={form.changeValues}
      />
    </Section>
  );
}
