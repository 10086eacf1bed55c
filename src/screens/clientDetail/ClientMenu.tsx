import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { HeaderMenu } from "@/components/HeaderMenu";
import { deleteClientWithJobs } from "@/db/clientRepository";
import type { ClientSummary } from "@/domain/clients";
import { useConfirm } from "@/hooks/useConfirm";
import { useDatabaseWrite } from "@/hooks/useDatabaseWrite";
import { useSuccessFeedback } from "@/hooks/useSuccessFeedback";

export function ClientMenu({ client }: { client: ClientSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const runWrite = useDatabaseWrite();
  const reportSuccess = useSuccessFeedback();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("client.deleteTitle", { nickname: client.nickname }),
      message: t("client.deleteMessage", { count: client.jobCount }),
      confirmLabel: t("client.deleteConfirm", { count: client.jobCount }),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (!runWrite((database) => deleteClientWithJobs(database, client.id)).ok) return;
    navigation.goBack();
    reportSuccess(t("client.deleted"));
  }

  return (
    <HeaderMenu
      title={client.nickname}
      choices={[
        {
          id: "rename",
          icon: "edit-2",
          label: t("client.rename"),
          onSelect: () => navigation.navigate("RenameClient", { clientId: client.id }),
        },
        {
          id: "delete",
          icon: "trash-2",
          label: t("client.delete"),
          isDestructive: true,
          onSelect: confirmDeletion,
        },
      ]}
    />
  );
}
