import { AppState } from "react-native";

function subscribeToAppState(isActiveExpected: boolean, listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    if ((state === "active") === isActiveExpected) listener();
  });
  return () => subscription.remove();
}

/** Calls listener when the app returns to the foreground. Returns the unsubscribe function. */
export function subscribeToForeground(listener: () => void): () => void {
  return subscribeToAppState(true, listener);
}

/** Calls listener when the app leaves the foreground. Returns the unsubscribe function. */
export function subscribeToBackground(listener: () => void): () => void {
  return subscribeToAppState(false, listener);
}
