import { useToastActions } from "@/context/ToastContext";

import { playSuccessHaptic } from "./haptics";

export function useSuccessFeedback() {
  const { showToast } = useToastActions();

  return function reportSuccess(message: string, onUndo?: () => void): void {
    playSuccessHaptic();
    showToast({ message, kind: "success", onUndo });
  };
}
