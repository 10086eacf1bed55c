import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { LocaleProvider } from "@/context/LocaleContext";
import { ServicesContext } from "@/context/ServicesContext";
import { useAppFonts } from "@/hooks/useAppFonts";
import { useTheme } from "@/hooks/useTheme";
import { AppContent } from "@/navigation/AppContent";
import { StartupErrorScreen } from "@/screens/startup/StartupErrorScreen";
import type { Services } from "@/services/services";

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const areFontsReady = useAppFonts();
  const { colors, isDark } = useTheme();

  useEffect(() => {
    if (areFontsReady) SplashScreen.hide();
  }, [areFontsReady]);

  // The root view shows behind screen transitions and the keyboard.
  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  if (!areFontsReady) return null;

  return (
    <GestureHandlerRootView>
      <StatusBar style={isDark ? "light" : "dark"} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <LocaleProvider>
              <ErrorBoundary
                fallbackRender={({ resetErrorBoundary }) => (
                  <StartupErrorScreen cause="unexpected" onRetry={resetErrorBoundary} />
                )}
              >
                <AppContent />
              </ErrorBoundary>
            </LocaleProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
