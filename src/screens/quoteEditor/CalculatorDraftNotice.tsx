import { useTranslation } from "react-i18next";

import { LinkButton } from "@/components/LinkButton";
import { Notice } from "@/components/Notice";
import { parseTextField } from "@/domain/forms/fieldReader";
import { useReplaceDraft } from "@/hooks/useQuoteDraft";

/** Calculator hides the nickname, so this says when its numbers belong to a client's draft. */
export function CalculatorDraftNotice({ nicknameText }: { nicknameText: string }) {
  const { t } = useTranslation();
  const replaceDraft = useReplaceDraft();
  const nickname = parseTextField(nicknameText, "nickname");
  if (!nickname.ok) return null;

  return (
    <Notice
      tone="accent"
      icon="edit-3"
      message={t("draft.inCalculator", { nickname: nickname.value })}
      action={
        <LinkButton isInline label={t("draft.startBlank")} onPress={() => replaceDraft({})} />
      }
    />
  );
}
