import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Button } from "@/components/Button";
import { MessageView } from "@/components/MessageView";
import { Screen } from "@/components/Screen";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePickBackup } from "@/hooks/usePickBackup";
import { useTheme } from "@/hooks/useTheme";
import type { ScreenProps } from "@/types/navigation";

import { RestoreConfirmation } from "./RestoreConfirmation";
import { useBackupToRestore, type RestoreRefusal } from "./useBackupToRestore";

export function RestoreScreen({ route: { params } }: ScreenProps<"Restore">) {
  const result = useBackupToRestore(params);
  if (result?.ok) {
    const undoSnapshotId = params.source === "undo" ? params.snapshotId : undefined;
    return <RestoreConfirmation backup={result.value} undoSnapshotId={undoSnapshotId} />;
  }
  return <Screen>{result ? <RefusalMessage cause={result.error} /> : <CheckingMessage />}</Screen>;
}

function CheckingMessage() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <MessageView
      subject="file"
      title={t("restore.checkingTitle")}
      message={t("restore.checkingMessage")}
    >
      <ActivityIndicator aria-label={t("restore.checkingTitle")} color={colors.accent} />
    </MessageView>
  );
}

function RefusalMessage({ cause }: { cause: RestoreRefusal }) {
  const { t } = useTranslation();
  const pickBackup = usePickBackup();
  const title = t(`restore.refusal.${cause}.title`);
  useAnnouncement(title);
  return (
    <MessageView
      subject="file-minus"
      tone="danger"
      title={title}
      message={`${t(`restore.refusal.${cause}.message`)} ${t("restore.nothingChanged")}`}
    >
      <Button label={t("restore.chooseAnother")} onPress={pickBackup.runAction} />
    </MessageView>
  );
}
