import { useTranslation } from "react-i18next";

import { PillButton } from "@/components/PillButton";
import { ChoiceSheet } from "@/components/sheet/ChoiceSheet";
import { listClients } from "@/db/clientRepository";
import { useClient } from "@/hooks/queries";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useSheetState } from "@/hooks/useSheetState";

type ClientFilterProps = { clientId: string | null; onChange: (clientId: string | null) => void };

export function ClientFilter({ clientId, onChange }: ClientFilterProps) {
  const { t } = useTranslation();
  const sheet = useSheetState();
  const selectedClient = useClient(clientId);
  const clients = useDatabaseQuery(["clientChoices", sheet.wasOpened], (database) =>
    sheet.wasOpened ? listClients(database) : [],
  );
  const choices = [{ id: null, nickname: t("jobs.allClients") }, ...clients].map(
    ({ id, nickname }) => ({
      id: id ?? "all",
      label: nickname,
      isSelected: id === clientId,
      onSelect: () => onChange(id),
    }),
  );

  return (
    <>
      <PillButton
        label={selectedClient?.nickname ?? t("jobs.client")}
        trailingIcon="chevron-down"
        isActive={clientId !== null}
        onPress={sheet.open}
      />
      <ChoiceSheet
        title={t("jobs.client")}
        searchLabel={t("clients.search")}
        choices={choices}
        state={sheet}
      />
    </>
  );
}
