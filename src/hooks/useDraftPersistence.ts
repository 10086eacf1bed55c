import { useRef } from "react";

import { saveQuoteDraft } from "@/db/draftRepository";
import { useAppStore } from "@/store/store";

import { useBackgroundListener } from "./appState";
import { useDatabaseWrite } from "./useDatabaseWrite";

/**
 * Stores a changed quote draft when the app leaves the foreground, where the system can close it.
 * Returns a function that stores it at once. Typing itself never writes.
 */
export function useDraftPersistence(): () => void {
  const store = useAppStore();
  const runWrite = useDatabaseWrite();
  const storedDraft = useRef(store.getState().quoteDraft);

  function storeDraft(): void {
    const draft = store.getState().quoteDraft;
    if (draft === storedDraft.current) return;
    if (runWrite((database) => saveQuoteDraft(database, draft)).ok) storedDraft.current = draft;
  }

  useBackgroundListener(storeDraft);
  return storeDraft;
}
