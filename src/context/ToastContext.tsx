import { createContext, use, useEffect, useMemo, useState, type PropsWithChildren } from "react";
import { AccessibilityInfo } from "react-native";

import { createRequiredContext } from "./createRequiredContext";

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

export type Toast = { message: string; kind: "success" | "info" | "error"; onUndo?: () => void };

type ToastActions = { showToast: (toast: Toast) => void; dismissToast: (toast: Toast) => void };

// The actions have their own context, so that showing a toast re-renders only the toast bar.
const [ToastActionsContext, useToastActions] =
  createRequiredContext<ToastActions>("ToastActionsContext");
const CurrentToastContext = createContext<Toast | null>(null);

export { useToastActions };

export function useCurrentToast(): Toast | null {
  return use(CurrentToastContext);
}

export function ToastProvider({ children }: PropsWithChildren) {
  const [currentToast, setCurrentToast] = useState<Toast | null>(null);
  const actions = useMemo<ToastActions>(
    () => ({
      showToast: setCurrentToast,
      dismissToast: (toast) => setCurrentToast((current) => (current === toast ? null : current)),
    }),
    [],
  );

  useEffect(() => {
    if (!currentToast) return undefined;
    const { message, kind, onUndo } = currentToast;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(
      () => setCurrentToast(null),
      kind !== "success" || onUndo ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [currentToast]);

  return (
    <ToastActionsContext value={actions}>
      <CurrentToastContext value={currentToast}>{children}</CurrentToastContext>
    </ToastActionsContext>
  );
}
