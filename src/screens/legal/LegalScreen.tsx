import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { RowCard } from "@/components/RowCard";
import { Screen } from "@/components/Screen";
import { spacing } from "@/constants/theme";
import type { ScreenProps } from "@/types/navigation";

export function LegalScreen({ route }: ScreenProps<"Legal">) {
  const { t } = useTranslation();
  const sections = t(`legal.${route.params.document}.sections`, { returnObjects: true });
  return (
    <Screen>
      <RowCard>
        {sections.map(({ heading, text }) => (
          <View key={heading} style={styles.section}>
            <AppText accessibilityRole="header" weight="semibold">
              {heading}
            </AppText>
            <AppText color="textSecondary">{text}</AppText>
          </View>
        ))}
      </RowCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, paddingVertical: spacing.lg },
});
