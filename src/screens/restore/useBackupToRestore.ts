import { useQuery } from "@tanstack/react-query";

import { useDatabase } from "@/context/DatabaseContext";
import { useServices } from "@/context/ServicesContext";
import { getUndoSnapshot } from "@/db/undoSnapshotRepository";
import { parseBackupFile, type BackupError } from "@/documents/parseBackupFile";
import { MAX_BACKUP_BYTES, type BackupFile } from "@/domain/backup";
import { waitForPaint } from "@/hooks/waitForPaint";
import type { Result } from "@/lib/result";
import type { DocumentPicker, PickedDocument } from "@/services/services";
import type { StackParamList } from "@/types/navigation";

export type RestoreRefusal = BackupError | "unreadable";

type BackupResult = Result<BackupFile, RestoreRefusal>;

async function readBackupFile(
  documentPicker: DocumentPicker,
  { uri, byteCount }: PickedDocument,
): Promise<BackupResult> {
  try {
    if (byteCount > MAX_BACKUP_BYTES) return { ok: false, error: "tooLarge" };
    return parseBackupFile(await documentPicker.readText(uri));
  } finally {
    documentPicker.releaseDocument(uri);
  }
}

/** Reads and validates the backup that params names. Returns undefined until that has ended. */
export function useBackupToRestore(params: StackParamList["Restore"]): BackupResult | undefined {
  const database = useDatabase();
  const { documentPicker } = useServices();
  const { data, isError } = useQuery({
    queryKey: ["backupToRestore", params],
    queryFn: async (): Promise<BackupResult> => {
      await waitForPaint();
      if (params.source === "file") return readBackupFile(documentPicker, params);
      return { ok: true, value: getUndoSnapshot(database, params.snapshotId) };
    },
    gcTime: 0,
  });
  return isError ? { ok: false, error: "unreadable" } : data;
}
