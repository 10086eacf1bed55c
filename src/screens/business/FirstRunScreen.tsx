import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { LinkButton } from "@/components/LinkButton";
import { Logo } from "@/components/Logo";
import { Screen } from "@/components/Screen";
import { WrapRow } from "@/components/WrapRow";
import { spacing } from "@/constants/theme";
import { useDeviceLocale } from "@/context/LocaleContext";
import { createFirstRunForm } from "@/domain/forms/businessForm";
import { useLayout } from "@/hooks/useLayout";
import { usePickBackup } from "@/hooks/usePickBackup";

import { BusinessFormFooter } from "./BusinessFormFooter";
import { BusinessFormSections } from "./BusinessFormSections";
import { useBusinessForm } from "./useBusinessForm";

export function FirstRunScreen() {
  const { t } = useTranslation();
  const deviceLocale = useDeviceLocale();
  const { hasTallViewport } = useLayout();
  const pickBackup = usePickBackup();
  const form = useBusinessForm(() => createFirstRunForm(deviceLocale));

  const disclaimer = (
    <AppText variant="caption" color="textSecondary" align={hasTallViewport ? "center" : undefined}>
      {t("firstRun.disclaimer")}
    </AppText>
  );

  return (
    <Screen
      navigationBar="none"
      footer={
        <>
          {hasTallViewport && disclaimer}
          <BusinessFormFooter form={form} label={t("firstRun.start")} />
        </>
      }
    >
      <WrapRow style={styles.topRow}>
        <Logo size={52} />
        <LinkButton label={t("restore.file.title")} onPress={pickBackup.runAction} />
      </WrapRow>
      <View style={styles.introduction}>
        <AppText accessibilityRole="header" variant="title" style={hasTallViewport && styles.title}>
          {t("firstRun.title")}
        </AppText>
        <AppText color="textSecondary">{t("firstRun.subtitle")}</AppText>
        {!hasTallViewport && disclaimer}
      </View>
      <BusinessFormSections form={form} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  topRow: { marginTop: spacing.sm },
  title: { maxWidth: 290 },
  introduction: { gap: 6 },
});
