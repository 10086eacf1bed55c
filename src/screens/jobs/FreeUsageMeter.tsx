import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { LinkButton } from "@/components/LinkButton";
import { Notice } from "@/components/Notice";
import { ProgressBar } from "@/components/ProgressBar";
import { WrapRow } from "@/components/WrapRow";
import { spacing } from "@/constants/theme";
import { useFreeUsage } from "@/hooks/useFreeUsage";

const NEAR_LIMIT_FRACTION = 0.85;

export function FreeUsageMeter() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const freeUsage = useFreeUsage();
  if (!freeUsage) return null;

  const { text, fraction } = freeUsage;
  const isNearLimit = fraction >= NEAR_LIMIT_FRACTION;
  return (
    <>
      <WrapRow style={styles.row}>
        <AppText variant="caption" color={isNearLimit ? "warning" : "textSecondary"}>
          {text}
        </AppText>
        <View style={styles.bar}>
          <ProgressBar fraction={fraction} color={isNearLimit ? "chartWarning" : "primary"} />
        </View>
        <LinkButton
          isInline
          label={t("plan.goPro")}
          onPress={() => navigation.navigate("Upgrade")}
        />
      </WrapRow>
      {fraction >= 1 && (
        <Notice tone="warning" icon="alert-circle" message={t("plan.limitReached")} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.md, paddingHorizontal: spacing.xs },
  bar: { flexGrow: 1, flexBasis: 28 },
});
