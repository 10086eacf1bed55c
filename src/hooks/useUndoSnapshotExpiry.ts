import { useDatabase } from "@/context/DatabaseContext";
import { deleteUndoSnapshot, listExpiredUndoSnapshotIds } from "@/db/undoSnapshotRepository";

import { useBackgroundListener } from "./appState";
import { useDatabaseWrite } from "./useDatabaseWrite";

/** Deletes the expired data of "Undo restore" in the background, where it delays no screen. */
export function useUndoSnapshotExpiry(): void {
  const database = useDatabase();
  const runWrite = useDatabaseWrite();
  useBackgroundListener(() => {
    for (const snapshotId of listExpiredUndoSnapshotIds(database, new Date())) {
      runWrite(() => deleteUndoSnapshot(database, snapshotId));
    }
  });
}
