import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useConfirm } from "./useConfirm";

/**
 * Asks before the header button, Android Back or the iOS swipe leaves a form with changes.
 * Returns a function that closes the screen without asking, for use after a save.
 */
export function useUnsavedChangesGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const [isClosing, setIsClosing] = useState(false);

  usePreventRemove(hasChanges && !isClosing, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t("unsavedChanges.title"),
      message: t("unsavedChanges.message"),
      confirmLabel: t("common.discard"),
      cancelLabel: t("common.keepEditing"),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  // usePreventRemove reads the last rendered flag, so going back must wait for a render.
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  return () => setIsClosing(true);
}
