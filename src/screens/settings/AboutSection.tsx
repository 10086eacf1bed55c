import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { MenuRow } from "@/components/MenuRow";
import { RowCard } from "@/components/RowCard";
import { Section } from "@/components/Section";
import { useServices } from "@/context/ServicesContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useRestorePurchases } from "@/hooks/useRestorePurchases";

const LEGAL_DOCUMENTS = [
  { document: "disclaimer", icon: "info" },
  { document: "privacy", icon: "shield" },
  { document: "terms", icon: "file-text" },
] as const;

export function AboutSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSubscriptionSettings } = useServices();
  const manageSubscription = useAsyncAction(
    openSubscriptionSettings,
    t("upgrade.storeUnavailable"),
  );
  const restorePurchases = useRestorePurchases();

  return (
    <Section title={t("settings.about")}>
      <RowCard>
        <MenuRow
          icon="credit-card"
          tone="neutral"
          title={t("settings.manageSubscription")}
          caption={t("settings.manageSubscriptionCaption")}
          onPress={manageSubscription.runAction}
        />
        <MenuRow
          icon="refresh-cw"
          tone="neutral"
          title={t("upgrade.restorePurchases")}
          caption={t("settings.restorePurchasesCaption")}
          isBusy={restorePurchases.isBusy}
          onPress={restorePurchases.runAction}
        />
        {LEGAL_DOCUMENTS.map(({ document, icon }) => (
          <MenuRow
            key={document}
            icon={icon}
            tone="neutral"
            title={t(`legal.${document}.title`)}
            caption={t(`legal.${document}.caption`)}
            onPress={() => navigation.navigate("Legal", { document })}
          />
        ))}
      </RowCard>
    </Section>
  );
}
