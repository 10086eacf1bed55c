import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { InfoRow } from "@/components/InfoRow";
import { Logo } from "@/components/Logo";
import { Notice } from "@/components/Notice";
import { RowCard } from "@/components/RowCard";
import { Screen } from "@/components/Screen";
import { spacing } from "@/constants/theme";
import { FREE_MONTHLY_JOB_LIMIT } from "@/domain/entitlement";
import { useIsPro } from "@/hooks/queries";
import { useLayout } from "@/hooks/useLayout";
import { useSuccessFeedback } from "@/hooks/useSuccessFeedback";
import type { ScreenProps } from "@/types/navigation";

import { SubscribeControls } from "./SubscribeControls";
import { UpgradeLinks } from "./UpgradeLinks";

const BENEFITS = [
  { key: "jobs", icon: "layers", tone: "accent" },
  { key: "insights", icon: "bar-chart-2", tone: "success" },
  { key: "pdf", icon: "file-text", tone: "warning" },
] as const;

export function UpgradeScreen({ navigation, route }: ScreenProps<"Upgrade">) {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const isFocused = useIsFocused();
  const { isLargeText, hasTallViewport } = useLayout();
  const reportSuccess = useSuccessFeedback();
  const keptNickname = route.params?.keptNickname;
  const limit = FREE_MONTHLY_JOB_LIMIT;

  const resumePreviousTask = useEffectEvent(() => {
    if (keptNickname === undefined) navigation.goBack();
    else navigation.popTo("NewQuote", { isCalculator: false });
    reportSuccess(t("upgrade.nowPro"));
  });

  // Watching the entitlement also covers a restore, and a purchase that outlasts the timeout.
  useEffect(() => {
    if (isPro && isFocused) resumePreviousTask();
  }, [isPro, isFocused]);

  return (
    <Screen
      navigationBar="none"
      pinnedContent={
        <View style={styles.closeButton}>
          <IconButton
            label={t("common.close")}
            icon="x"
            iconSize={24}
            onPress={() => navigation.goBack()}
          />
        </View>
      }
      footer={
        <>
          <SubscribeControls />
          {!isLargeText && <UpgradeLinks />}
        </>
      }
    >
      <View style={styles.heading}>
        {hasTallViewport && <Logo size={68} />}
        <AppText accessibilityRole="header" variant="title" align="center">
          {t("plan.pro")}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t("upgrade.subtitle")}
        </AppText>
      </View>
      {keptNickname !== undefined && (
        <Notice
          tone="accent"
          icon="info"
          title={t("upgrade.draftKept", { nickname: keptNickname })}
          message={t("upgrade.limitReached", { limit })}
        />
      )}
      <RowCard>
        {BENEFITS.map(({ key, icon, tone }) => (
          <InfoRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`upgrade.benefits.${key}.title`)}
            caption={t(`upgrade.benefits.${key}.caption`)}
          />
        ))}
      </RowCard>
      <AppText variant="caption" color="textSecondary" align="center" style={styles.freePlanNote}>
        {t("upgrade.staysFree", { limit })}
      </AppText>
      {isLargeText && <UpgradeLinks />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  closeButton: { marginLeft: -10, marginTop: spacing.xs, marginBottom: -spacing.sm },
  // The two automatic margins center the offer in the free height.
  heading: { alignItems: "center", gap: spacing.sm, marginTop: "auto", marginBottom: spacing.sm },
  freePlanNote: { marginBottom: "auto" },
});
