import { useEffect } from "react";

import { deleteExpiredUndoSnapshots } from "@/db/undoSnapshotRepository";

import { subscribeToBackground } from "./appState";
import { useDatabaseWrite } from "./useDatabaseWrite";

/** Deletes the expired data of "Undo restore" in the background, where it delays no screen. */
export function useUndoSnapshotExpiry(): void {
  const runWrite = useDatabaseWrite();
  useEffect(() => subscribeToBackground(() => runWrite(deleteExpiredUndoSnapshots)));
}
