import { useLocales } from "expo-localization";
import { AppState, Dimensions, useColorScheme } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export const LOCALES = {
  unitedStates: {
    languageCode: "en",
    regionCode: "US",
    currencyCode: "USD",
    decimalSeparator: ".",
  },
  germany: { languageCode: "de", regionCode: "DE", currencyCode: "EUR", decimalSeparator: "," },
  spain: { languageCode: "es", regionCode: "ES", currencyCode: "EUR", decimalSeparator: "," },
  spanishInUnitedStates: {
    languageCode: "es",
    regionCode: "US",
    currencyCode: "USD",
    decimalSeparator: ".",
  },
};

const appStateListeners = new Set();

export function configureDevice({
  locale = LOCALES.unitedStates,
  colorScheme = "light",
  fontScale = 1,
  width = 390,
  height = 844,
}) {
  useLocales.mockReturnValue([locale]);
  useColorScheme.mockReturnValue(colorScheme);
  useSafeAreaInsets.mockReturnValue({ top: 47, right: 0, bottom: 34, left: 0 });
  Dimensions.set({ window: { width, height, fontScale, scale: 3 } });
  AppState.addEventListener.mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}

export function emitAppState(state) {
  for (const listener of [...appStateListeners]) listener(state);
}
