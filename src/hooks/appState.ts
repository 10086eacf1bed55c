import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Calls listener when the app returns to the foreground. Returns the unsubscribe function. */
export function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
  return () => subscription.remove();
}

/** Calls listener when the app leaves the foreground. */
export function useBackgroundListener(listener: () => void): void {
  const notifyListener = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") notifyListener();
    });
    return () => subscription.remove();
  }, []);
}
