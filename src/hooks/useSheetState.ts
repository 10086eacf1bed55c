import { useCallback, useState } from "react";
import { Keyboard } from "react-native";

export type SheetState = {
  isOpen: boolean;
  /** False until the first opening, so that a query for the sheet's content can be deferred. */
  wasOpened: boolean;
  openSheet: () => void;
  closeSheet: () => void;
};

export function useSheetState(): SheetState {
  const [status, setStatus] = useState<"neverOpened" | "open" | "closed">("neverOpened");
  const openSheet = useCallback(() => {
    Keyboard.dismiss();
    setStatus("open");
  }, []);
  return {
    isOpen: status === "open",
    wasOpened: status !== "neverOpened",
    openSheet,
    closeSheet: () => setStatus("closed"),
  };
}
