import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { TextField } from "@/components/fields/TextField";
import { Screen } from "@/components/Screen";
import { renameClient } from "@/db/clientRepository";
import type { Client } from "@/domain/clients";
import { parseTextField } from "@/domain/forms/fieldReader";
import type { FieldError } from "@/domain/limits";
import { useClient } from "@/hooks/queries";
import { useDatabaseWrite } from "@/hooks/useDatabaseWrite";
import { useSuccessFeedback } from "@/hooks/useSuccessFeedback";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import { renameDraftClient } from "@/store/quoteDraftSlice";
import { useAppDispatch } from "@/store/store";
import type { ScreenProps } from "@/types/navigation";

export function RenameClientScreen({ route }: ScreenProps<"RenameClient">) {
  const client = useClient(route.params.clientId);
  return client && <RenameClientForm client={client} />;
}

function RenameClientForm({ client }: { client: Client }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runWrite = useDatabaseWrite();
  const reportSuccess = useSuccessFeedback();
  const [text, setText] = useState(client.nickname);
  const [error, setError] = useState<FieldError>();
  const closeScreen = useUnsavedChangesGuard(text !== client.nickname);

  function changeText(newText: string): void {
    setText(newText);
    setError(undefined);
  }

  function saveNickname(): void {
    const nickname = parseTextField(text, "nickname");
    if (!nickname.ok) return setError(nickname.error);

    const write = runWrite((database) => renameClient(database, client.id, nickname.value));
    if (!write.ok) return;
    if (!write.value.ok) return setError({ code: write.value.error });
    dispatch(renameDraftClient({ oldNickname: client.nickname, newNickname: nickname.value }));
    closeScreen();
    reportSuccess(t("client.renamed"));
  }

  return (
    <Screen footer={<Button label={t("common.save")} onPress={saveNickname} />}>
      <Card>
        <TextField
          label={t("field.nickname")}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={saveNickname}
          error={error}
          caption={{ text: t("client.renameHelp") }}
          returnKeyType="done"
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus
        />
      </Card>
    </Screen>
  );
}
