import { useTranslation } from "react-i18next";

import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { useFormatters } from "@/context/FormatContext";
import { createBusinessForm } from "@/domain/forms/businessForm";
import { useBusiness } from "@/hooks/queries";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import type { ScreenProps } from "@/types/navigation";

import { BusinessFormFooter } from "./BusinessFormFooter";
import { BusinessFormSections } from "./BusinessFormSections";
import { useBusinessForm } from "./useBusinessForm";

export function BusinessDefaultsScreen({ route }: ScreenProps<"BusinessDefaults">) {
  const { t } = useTranslation();
  const business = useBusiness();
  const { fieldFormat } = useFormatters();
  const form = useBusinessForm(() => createBusinessForm(business, fieldFormat));
  const closeScreen = useUnsavedChangesGuard(form.hasChanges);

  return (
    <Screen
      footer={<BusinessFormFooter form={form} label={t("common.save")} onSaved={closeScreen} />}
    >
      <BusinessFormSections form={form} focusesBusinessName={route.params?.focusesBusinessName} />
      <Notice tone="accent" icon="info" message={t("business.appliesToNewQuotes")} />
    </Screen>
  );
}
