import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { NoticeLink } from "@/components/NoticeLink";
import { parseTextField } from "@/domain/forms/fieldReader";
import { useQuoteDraft } from "@/hooks/useQuoteDraft";

/** Reads the draft only while Jobs has focus, so that typing in the editor renders nothing here. */
export function DraftNotice() {
  return useIsFocused() && <ResumeDraftLink />;
}

function ResumeDraftLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { values, hasChanges } = useQuoteDraft();
  if (!hasChanges) return null;

  const nickname = parseTextField(values.nickname, "nickname");
  return (
    <NoticeLink
      icon="edit-3"
      title={t("draft.resume")}
      message={nickname.ok ? t("draft.unsavedFor", { nickname: nickname.value }) : undefined}
      onPress={() => navigation.navigate("NewQuote", { isCalculator: false })}
    />
  );
}
