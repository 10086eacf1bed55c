import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useTranslation } from "react-i18next";

import { typography } from "@/constants/theme";
import { FormatProvider } from "@/context/FormatContext";
import { useOptionalBusiness } from "@/hooks/queries";
import { useDraftPersistence } from "@/hooks/useDraftPersistence";
import { useTheme } from "@/hooks/useTheme";
import { useUndoSnapshotExpiry } from "@/hooks/useUndoSnapshotExpiry";
import { DEFAULT_CURRENCY } from "@/lib/currencies";
import { BusinessDefaultsScreen } from "@/screens/business/BusinessDefaultsScreen";
import { CrewScreen } from "@/screens/business/CrewScreen";
import { FirstRunScreen } from "@/screens/business/FirstRunScreen";
import { ClientDetailScreen } from "@/screens/clientDetail/ClientDetailScreen";
import { RenameClientScreen } from "@/screens/clientDetail/RenameClientScreen";
import { JobDetailScreen } from "@/screens/jobDetail/JobDetailScreen";
import { LegalScreen } from "@/screens/legal/LegalScreen";
import { LogActualsScreen } from "@/screens/logActuals/LogActualsScreen";
import { EditJobScreen } from "@/screens/quoteEditor/EditJobScreen";
import { NewQuoteScreen } from "@/screens/quoteEditor/NewQuoteScreen";
import { RestoreScreen } from "@/screens/restore/RestoreScreen";
import { UpgradeScreen } from "@/screens/upgrade/UpgradeScreen";
import type { StackParamList } from "@/types/navigation";

import { TabNavigator } from "./TabNavigator";
import { useNavigationTheme } from "./useNavigationTheme";

const Stack = createNativeStackNavigator<StackParamList>();

const NO_HEADER = { headerShown: false };

/** With inline requires, getComponent defers a screen's modules until the screen is opened. */
export function RootNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigationTheme = useNavigationTheme();
  const business = useOptionalBusiness();
  const storeDraft = useDraftPersistence();
  useUndoSnapshotExpiry();

  return (
    <FormatProvider currency={business?.settings.currency ?? DEFAULT_CURRENCY}>
      <NavigationContainer theme={navigationTheme} onStateChange={storeDraft}>
        <Stack.Navigator
          screenOptions={{
            headerShadowVisible: false,
            headerBackButtonDisplayMode: "minimal",
            // The iOS back menu can close several screens at once, past a form's confirmation.
            headerBackButtonMenuEnabled: false,
            headerBackTitle: t("common.back"),
            headerTintColor: colors.accent,
            headerTitleAlign: "center",
            // The weight is part of the font file. Android replaces a font that lacks the weight.
            headerTitleStyle: {
              fontFamily: typography.heading.fontFamily,
              fontSize: typography.heading.fontSize,
              fontWeight: "normal",
              color: colors.text,
            },
          }}
        >
          {business ? (
            <>
              <Stack.Screen name="Tabs" getComponent={() => TabNavigator} options={NO_HEADER} />
              <Stack.Screen
                name="NewQuote"
                getComponent={() => NewQuoteScreen}
                options={({ route }) => ({
                  title: t(route.params.isCalculator ? "editor.calculator" : "editor.newQuote"),
                })}
              />
              <Stack.Screen
                name="EditJob"
                getComponent={() => EditJobScreen}
                options={{ title: t("editor.editJob") }}
              />
              <Stack.Screen name="JobDetail" getComponent={() => JobDetailScreen} />
              <Stack.Screen
                name="LogActuals"
                getComponent={() => LogActualsScreen}
                options={{ title: t("job.logActuals") }}
              />
              <Stack.Screen name="ClientDetail" getComponent={() => ClientDetailScreen} />
              <Stack.Screen
                name="RenameClient"
                getComponent={() => RenameClientScreen}
                options={{ title: t("client.rename") }}
              />
              <Stack.Screen
                name="BusinessDefaults"
                getComponent={() => BusinessDefaultsScreen}
                options={{ title: t("business.title") }}
              />
              <Stack.Screen
                name="Crew"
                getComponent={() => CrewScreen}
                options={{ title: t("crew.title") }}
              />
              <Stack.Screen
                name="Upgrade"
                getComponent={() => UpgradeScreen}
                options={{ ...NO_HEADER, animation: "slide_from_bottom" }}
              />
              <Stack.Screen
                name="Legal"
                getComponent={() => LegalScreen}
                options={({ route }) => ({ title: t(`legal.${route.params.document}.title`) })}
              />
            </>
          ) : (
            <Stack.Screen name="FirstRun" getComponent={() => FirstRunScreen} options={NO_HEADER} />
          )}
          <Stack.Screen
            name="Restore"
            // A changed key closes this screen when a restore completes the first run.
            navigationKey={business ? "settings" : "firstRun"}
            getComponent={() => RestoreScreen}
            options={({ route }) => ({ title: t(`restore.${route.params.source}.title`) })}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </FormatProvider>
  );
}
