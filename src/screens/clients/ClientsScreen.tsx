import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { SearchField } from "@/components/fields/SearchField";
import { GroupedList } from "@/components/GroupedList";
import { MessageView } from "@/components/MessageView";
import { NoMatchesView } from "@/components/NoMatchesView";
import { Screen } from "@/components/Screen";
import { TabTitle } from "@/components/TabTitle";
import { listClientSummaries } from "@/db/clientQueries";
import { searchClients } from "@/domain/clients";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { setClientSearch } from "@/store/clientSearchSlice";
import { useAppDispatch, useAppSelector } from "@/store/store";

import { ClientRow } from "./ClientRow";

export function ClientsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clients = useDatabaseQuery(["clientSummaries"], listClientSummaries);
  const dispatch = useAppDispatch();
  const searchText = useAppSelector((state) => state.clientSearch);
  const setSearchText = (text: string) => dispatch(setClientSearch(text));
  const title = <TabTitle title={t("tabs.Clients")} />;

  if (clients.length === 0) {
    return (
      <Screen navigationBar="tabBar" pinnedContent={title}>
        <MessageView
          subject="users"
          title={t("clients.emptyTitle")}
          message={t("clients.emptyMessage")}
        >
          <Button
            label={t("editor.newQuote")}
            icon="plus"
            onPress={() => navigation.navigate("NewQuote", { isCalculator: false })}
          />
        </MessageView>
      </Screen>
    );
  }

  const matchingClients = searchClients(clients, searchText);
  const underpricedClients = matchingClients.filter((client) => client.isUnderpriced);
  const groups = [
    { key: "underpriced", title: t("clients.needsNewPrice"), data: underpricedClients },
    {
      key: "others",
      title: t(underpricedClients.length > 0 ? "clients.everyoneElse" : "clients.yourClients"),
      data: matchingClients.filter((client) => !client.isUnderpriced),
    },
  ]
    .filter((group) => group.data.length > 0)
    .map((group, index) =>
      index === 0 ? { ...group, detail: t("clients.profitPerHour") } : group,
    );

  return (
    <Screen navigationBar="tabBar" pinnedContent={title} isScrollable={false}>
      <GroupedList
        groups={groups}
        renderRow={(client) => <ClientRow client={client} />}
        header={
          <SearchField
            label={t("clients.search")}
            value={searchText}
            onChangeText={setSearchText}
          />
        }
        emptyView={
          <NoMatchesView
            title={t("clients.noMatchesTitle")}
            message={t("clients.noMatchesMessage")}
            clearLabel={t("clients.showAll")}
            onClear={() => setSearchText("")}
          />
        }
      />
    </Screen>
  );
}
