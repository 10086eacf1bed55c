import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { MessageView } from "@/components/MessageView";
import { Screen } from "@/components/Screen";

const CAUSE_ICONS = {
  cannotOpen: "database",
  newerVersion: "download-cloud",
  unexpected: "alert-triangle",
} as const;

export type StartupErrorCause = keyof typeof CAUSE_ICONS;

type StartupErrorScreenProps = { cause: StartupErrorCause; onRetry: () => void };

export function StartupErrorScreen({ cause, onRetry }: StartupErrorScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen navigationBar="none">
      <MessageView
        subject={CAUSE_ICONS[cause]}
        tone={cause === "newerVersion" ? "accent" : "danger"}
        title={t(`startup.${cause}.title`)}
        message={t(`startup.${cause}.message`)}
      >
        <Button label={t("common.tryAgain")} icon="refresh-cw" onPress={onRetry} />
      </MessageView>
    </Screen>
  );
}
