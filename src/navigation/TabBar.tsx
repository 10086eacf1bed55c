import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { SlidingIndicator } from "@/components/SlidingIndicator";
import { Touchable } from "@/components/Touchable";
import { radii, shadows, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import type { TabParamList } from "@/types/navigation";

const PILL_HEIGHT = 30;

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Jobs: "clipboard",
  Clients: "users",
  Insights: "bar-chart-2",
  Settings: "settings",
};

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        <SlidingIndicator selectedIndex={state.index} columnCount={state.routes.length}>
          <View style={[styles.pill, { backgroundColor: colors.accentTint }]} />
        </SlidingIndicator>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isSelected = index === state.index;
          const color = isSelected ? "accent" : "textSecondary";
          return (
            <Touchable
              key={name}
              // The tab role maps to no VoiceOver trait.
              role={Platform.OS === "ios" ? "button" : "tab"}
              aria-selected={isSelected}
              label={t(`tabs.${name}`)}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={styles.icon}>
                <Icon name={TAB_ICONS[name]} color={color} size={21} />
              </View>
              <AppText
                variant="micro"
                weight={isSelected ? "semibold" : "medium"}
                color={color}
                maxFontSizeMultiplier={1.4}
              >
                {t(`tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radii.gradientCard,
    borderTopRightRadius: radii.gradientCard,
    boxShadow: shadows.bar,
  },
  tabs: { flexDirection: "row" },
  tab: { flex: 1, alignItems: "center", gap: 3, paddingVertical: spacing.sm },
  icon: { height: PILL_HEIGHT, justifyContent: "center" },
  pill: {
    width: 56,
    height: PILL_HEIGHT,
    alignSelf: "center",
    marginTop: spacing.sm,
    borderRadius: radii.full,
  },
});
