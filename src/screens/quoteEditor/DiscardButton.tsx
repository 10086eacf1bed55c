import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { sizes, spacing } from "@/constants/theme";
import { useConfirm } from "@/hooks/useConfirm";
import { useQuoteDraft } from "@/hooks/useQuoteDraft";
import { clearDraft } from "@/store/quoteDraftSlice";
import { useAppDispatch } from "@/store/store";

export function DiscardButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirmAction = useConfirm();
  const { hasChanges } = useQuoteDraft();

  async function discardDraft(): Promise<void> {
    const isConfirmed =
      !hasChanges ||
      (await confirmAction({
        title: t("draft.discardTitle"),
        message: t("draft.discardMessage"),
        confirmLabel: t("common.discard"),
        cancelLabel: t("common.keepEditing"),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    dispatch(clearDraft());
    navigation.goBack();
  }

  return (
    <Touchable label={t("common.discard")} onPress={discardDraft} style={styles.button}>
      <AppText weight="medium" color="accent" maxFontSizeMultiplier={1.2}>
        {t("common.discard")}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, justifyContent: "center", paddingHorizontal: spacing.md },
});
