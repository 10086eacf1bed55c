import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { MessageView } from "@/components/MessageView";
import { Screen } from "@/components/Screen";
import { useFormatters } from "@/context/FormatContext";
import { createBusinessForm } from "@/domain/forms/businessForm";
import { addCrewMember } from "@/domain/forms/businessFormChanges";
import { useBusiness } from "@/hooks/queries";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import type { ScreenProps } from "@/types/navigation";

import { BusinessFormFooter } from "./BusinessFormFooter";
import { CrewSection } from "./CrewSection";
import { useBusinessForm } from "./useBusinessForm";

/** The crew section of the business form, by itself. */
export function CrewScreen({ route }: ScreenProps<"Crew">) {
  const { t } = useTranslation();
  const business = useBusiness();
  const { fieldFormat } = useFormatters();
  const form = useBusinessForm(() => {
    const values = createBusinessForm(business, fieldFormat);
    return route.params?.startsWithNewMember ? addCrewMember(values) : values;
  });
  const closeScreen = useUnsavedChangesGuard(form.hasChanges);

  if (form.values.crew.length === 0 && !form.hasChanges) {
    return (
      <Screen>
        <MessageView subject="users" title={t("crew.emptyTitle")} message={t("crew.emptyMessage")}>
          <Button
            label={t("crew.add")}
            icon="user-plus"
            onPress={() => form.changeValues(addCrewMember(form.values))}
          />
        </MessageView>
      </Screen>
    );
  }
  return (
    <Screen
      footer={<BusinessFormFooter form={form} label={t("common.save")} onSaved={closeScreen} />}
    >
      <CrewSection form={form} title={t("crew.payRates")} />
    </Screen>
  );
}
