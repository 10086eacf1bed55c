import { useTranslation } from "react-i18next";

import { ChoiceSheet } from "@/components/sheet/ChoiceSheet";
import { listClients } from "@/db/clientRepository";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import type { SheetState } from "@/hooks/useSheetState";

type ClientFilterSheetProps = {
  state: SheetState;
  clientId: string | null;
  onChange: (clientId: string | null) => void;
};

export function ClientFilterSheet({ state, clientId, onChange }: ClientFilterSheetProps) {
  const { t } = useTranslation();
  const clients = useDatabaseQuery(["clients"], listClients);
  const choices = [{ id: null, nickname: t("jobs.allClients") }, ...clients].map(
    ({ id, nickname }) => ({
      id: id ?? "all",
      label: nickname,
      isSelected: id === clientId,
      onSelect: () => onChange(id),
    }),
  );
  return (
    <ChoiceSheet
      title={t("jobs.client")}
      searchLabel={t("clients.search")}
      choices={choices}
      state={state}
    />
  );
}
