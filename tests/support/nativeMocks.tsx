import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-font", () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock("expo-haptics");
jest.mock("expo-localization", () => ({ useLocales: jest.fn() }));

// The preset's Modal never calls onDismiss, which iOS does when a modal has closed.
jest.mock("react-native/Libraries/Modal/Modal", () => {
  const { useEffect, useEffectEvent } = jest.requireActual("react");
  const { Platform } = jest.requireActual("react-native");

  function Modal({ visible, onDismiss, children }) {
    const notifyDismissal = useEffectEvent(() => Platform.OS === "ios" && onDismiss?.());
    useEffect(() => (visible ? () => void notifyDismissal() : undefined), [visible]);
    return visible ? children : null;
  }

  return { __esModule: true, default: Modal };
});
