import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { GradientCard } from "@/components/GradientCard";
import { Icon } from "@/components/Icon";
import { WrapRow } from "@/components/WrapRow";
import { useFreeUsage } from "@/hooks/useFreeUsage";

export function PlanCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const freeUsage = useFreeUsage();
  return (
    <GradientCard>
      <WrapRow>
        <View accessible style={styles.text}>
          <AppText weight="semibold" color="onPrimary">
            {t(freeUsage ? "plan.free" : "plan.pro")}
          </AppText>
          <AppText variant="caption" color="onPrimaryMuted">
            {freeUsage?.text ?? t("plan.proCaption")}
          </AppText>
        </View>
        {freeUsage ? (
          <Button
            label={t("plan.goPro")}
            variant="primaryOnGradient"
            size="small"
            onPress={() => navigation.navigate("Upgrade")}
          />
        ) : (
          <Icon name="check-circle" color="onPrimary" size={24} />
        )}
      </WrapRow>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
