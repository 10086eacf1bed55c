import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { LinkButton } from "@/components/LinkButton";
import { WrapRow } from "@/components/WrapRow";
import { spacing } from "@/constants/theme";
import { useRestorePurchases } from "@/hooks/useRestorePurchases";

export function UpgradeLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const restorePurchases = useRestorePurchases();
  return (
    <WrapRow style={styles.links}>
      <LinkButton
        label={t(restorePurchases.isBusy ? "upgrade.restoring" : "upgrade.restorePurchases")}
        onPress={restorePurchases.runAction}
      />
      <LinkButton
        label={t("legal.terms.title")}
        onPress={() => navigation.navigate("Legal", { document: "terms" })}
      />
      <LinkButton
        label={t("legal.privacy.title")}
        onPress={() => navigation.navigate("Legal", { document: "privacy" })}
      />
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: "space-evenly", rowGap: 0, marginVertical: -spacing.sm },
});
