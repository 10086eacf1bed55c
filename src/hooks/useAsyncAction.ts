import { useRef, useState } from "react";

import { useToastActions } from "@/context/ToastContext";

import { waitForPaint } from "./waitForPaint";

/**
 * Runs action once at a time and shows failureMessage if it throws. isBusy is painted before
 * action starts, because action can block the JavaScript thread.
 */
export function useAsyncAction(action: () => Promise<void> | void, failureMessage: string) {
  const { showToast } = useToastActions();
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  async function runAction(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    try {
      await waitForPaint();
      await action();
    } catch {
      showToast({ message: failureMessage, kind: "error" });
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return { runAction, isBusy };
}
