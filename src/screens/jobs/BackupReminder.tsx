import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/IconButton";
import { LinkButton } from "@/components/LinkButton";
import { Notice } from "@/components/Notice";
import { restartReminderInterval } from "@/db/backupStatusRepository";
import { useBackupStatus } from "@/hooks/queries";
import { useDatabaseWrite } from "@/hooks/useDatabaseWrite";
import { useExportBackup } from "@/hooks/useExportBackup";

export function BackupReminder() {
  const { t } = useTranslation();
  const { isReminderDue } = useBackupStatus();
  const exportBackup = useExportBackup();
  const runWrite = useDatabaseWrite();
  if (!isReminderDue) return null;

  return (
    <Notice
      tone="accent"
      icon="upload"
      message={t("backup.reminder")}
      action={
        <LinkButton
          isInline
          label={t(exportBackup.isBusy ? "backup.preparing" : "backup.export")}
          onPress={exportBackup.runAction}
        />
      }
      trailing={
        <IconButton
          label={t("backup.dismissReminder")}
          icon="x"
          iconSize={18}
          onPress={() => runWrite(restartReminderInterval)}
        />
      }
    />
  );
}
