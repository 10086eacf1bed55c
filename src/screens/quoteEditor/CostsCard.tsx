import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import type { FieldCaption } from "@/components/fields/FieldFrame";
import { MoneyField } from "@/components/fields/MoneyField";
import { NumberField } from "@/components/fields/NumberField";
import { memoByValue } from "@/components/memoByValue";
import type { Mileage } from "@/domain/distance";
import type { FieldBinding } from "@/hooks/useFormController";

type CostsCardProps = Record<"supplies" | "distance" | "overhead" | "otherCosts", FieldBinding> & {
  mileage: Mileage;
  travelCaption?: FieldCaption;
  /** A typed distance comes with its mileage, so that it keeps its unit if the default changes. */
  onDistanceChange: (changes: { distance: string; mileage: Mileage }) => void;
};

export const CostsCard = memoByValue(function CostsCard({
  mileage,
  travelCaption,
  onDistanceChange,
  ...bindings
}: CostsCardProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <Columns>
        <MoneyField {...bindings.supplies} label={t("field.supplies")} />
        <NumberField
          {...bindings.distance}
          onChangeText={(distance) => onDistanceChange({ distance, mileage })}
          label={t(`distanceUnit.${mileage.distanceUnit}`)}
          placeholder={t("editor.roundTrip")}
          caption={travelCaption}
        />
        <MoneyField {...bindings.overhead} label={t("field.overhead")} />
        <MoneyField {...bindings.otherCosts} label={t("field.otherCosts")} />
      </Columns>
    </Card>
  );
});
