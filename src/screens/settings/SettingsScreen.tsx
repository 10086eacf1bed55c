import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { MenuRow } from "@/components/MenuRow";
import { RowCard } from "@/components/RowCard";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { TabTitle } from "@/components/TabTitle";
import { useFormatters } from "@/context/FormatContext";
import { countActiveCrew, getOwner } from "@/domain/business";
import { useBusiness } from "@/hooks/queries";

import { AboutSection } from "./AboutSection";
import { DataSection } from "./DataSection";
import { PlanCard } from "./PlanCard";

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const business = useBusiness();
  const { formatMoney, formatDecimal } = useFormatters();
  const defaultsCaption = [
    t("common.perHour", { amount: formatMoney(getOwner(business).hourlyRate) }),
    t("job.margin", { margin: `${formatDecimal(business.settings.targetMarginPercent)}%` }),
    business.settings.currency,
  ].join(" · ");

  return (
    <Screen navigationBar="tabBar" pinnedContent={<TabTitle title={t("tabs.Settings")} />}>
      <PlanCard />
      <Section title={t("settings.business")}>
        <RowCard>
          <MenuRow
            icon="briefcase"
            tone="accent"
            title={t("business.title")}
            caption={defaultsCaption}
            onPress={() => navigation.navigate("BusinessDefaults")}
          />
          <MenuRow
            icon="users"
            tone="accent"
            title={t("crew.title")}
            caption={t("crew.memberCount", { count: countActiveCrew(business.workers) })}
            onPress={() => navigation.navigate("Crew")}
          />
        </RowCard>
      </Section>
      <DataSection />
      <AboutSection />
    </Screen>
  );
}
