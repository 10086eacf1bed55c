import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import { MoneyField } from "@/components/fields/MoneyField";
import { LinkButton } from "@/components/LinkButton";
import { Section } from "@/components/Section";

import { OverheadWorksheet } from "./OverheadWorksheet";
import type { BusinessFormController } from "./useBusinessForm";

export function UsualCostsSection({ form }: { form: BusinessFormController }) {
  const { t } = useTranslation();
  const [isWorksheetOpen, setIsWorksheetOpen] = useState(false);

  return (
    <Section title={t("business.usualCosts")}>
      <Card>
        <Columns minColumnWidth={148}>
          <MoneyField {...form.bindField("supplies")} label={t("field.supplies")} />
          <MoneyField
            {...form.bindField("overhead")}
            label={t("field.overhead")}
            labelAction={
              <LinkButton
                isInline
                label={t(isWorksheetOpen ? "common.done" : "overhead.open")}
                onPress={() => setIsWorksheetOpen(!isWorksheetOpen)}
              />
            }
          />
        </Columns>
        {isWorksheetOpen && (
          <OverheadWorksheet onResult={(overhead) => form.changeValues({ overhead })} />
        )}
      </Card>
    </Section>
  );
}
