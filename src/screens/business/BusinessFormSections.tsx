import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import { FeeAndMarginFields } from "@/components/fields/FeeAndMarginFields";
import { MoneyField } from "@/components/fields/MoneyField";
import { TextField } from "@/components/fields/TextField";
import { Section } from "@/components/Section";
import { FormatProvider } from "@/context/FormatContext";

import { CrewSection } from "./CrewSection";
import { CurrencyField } from "./CurrencyField";
import { TravelSection } from "./TravelSection";
import type { BusinessFormController } from "./useBusinessForm";
import { UsualCostsSection } from "./UsualCostsSection";

type BusinessFormSectionsProps = { form: BusinessFormController; focusesBusinessName?: boolean };

export function BusinessFormSections({ form, focusesBusinessName }: BusinessFormSectionsProps) {
  const { t } = useTranslation();
  return (
    // The fields show the currency that is being chosen, before it is saved.
    <FormatProvider currency={form.values.currency}>
      <Section title={t("business.yourBusiness")}>
        <Card>
          <TextField
            {...form.bindField("businessName")}
            label={t("field.businessName")}
            placeholder={t("business.namePlaceholder")}
            autoCapitalize="words"
            autoCorrect={false}
            autoFocus={focusesBusinessName}
          />
          <Columns minColumnWidth={130}>
            <MoneyField {...form.bindField("ownerRate")} label={t("field.ownerRate")} unit="/ h" />
            <CurrencyField form={form} />
          </Columns>
          <AppText variant="caption" color="textSecondary">
            {t("business.ownerRateHelp")}
          </AppText>
        </Card>
      </Section>
      <CrewSection form={form} title={t("crew.title")} />
      <UsualCostsSection form={form} />
      <TravelSection form={form} />
      <Section title={t("editor.feesAndMargin")}>
        <Card>
          <FeeAndMarginFields
            feePercent={form.bindField("feePercent")}
            fixedFee={form.bindField("fixedFee")}
            targetMargin={form.bindField("targetMarginPercent")}
          />
          <AppText variant="caption" color="textSecondary">
            {t("business.feesAndMarginHelp")}
          </AppText>
        </Card>
      </Section>
    </FormatProvider>
  );
}
