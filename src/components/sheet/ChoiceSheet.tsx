import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Platform, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { spacing } from "@/constants/theme";
import type { SheetState } from "@/hooks/useSheetState";
import { createSearchKey } from "@/lib/textKeys";

import { AppText } from "../AppText";
import { Divider } from "../Divider";
import { ChoiceRow, type Choice } from "./ChoiceRow";
import { Sheet } from "./Sheet";
import { SearchField } from "../fields/SearchField";

type ChoiceSheetProps = {
  title: string;
  choices: Choice[];
  state: SheetState;
  /** Adds a search field with this label. */
  searchLabel?: string;
};

/** A menu or a picker. The chosen onSelect runs after the sheet has closed. */
export function ChoiceSheet({ title, choices, state, searchLabel }: ChoiceSheetProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const pendingChoice = useRef<Choice | null>(null);
  if (!state.wasOpened) return null;

  const searchKey = createSearchKey(searchText);
  const matchingChoices = searchKey
    ? choices.filter(({ label, detail = "" }) =>
        createSearchKey(`${label} ${detail}`).includes(searchKey),
      )
    : choices;

  function closeSheet(): void {
    setSearchText("");
    state.closeSheet();
  }

  function runPendingChoice(): void {
    pendingChoice.current?.onSelect();
    pendingChoice.current = null;
  }

  function selectChoice(choice: Choice): void {
    pendingChoice.current = choice;
    closeSheet();
    // On iOS, navigating or presenting a dialog while a Modal closes freezes the app.
    if (Platform.OS !== "ios") runPendingChoice();
  }

  return (
    <Sheet
      title={title}
      isOpen={state.isOpen}
      isFullHeight={searchLabel !== undefined}
      onClose={closeSheet}
      onDismiss={runPendingChoice}
    >
      {searchLabel !== undefined && (
        <View style={styles.inset}>
          <SearchField label={searchLabel} value={searchText} onChangeText={setSearchText} />
        </View>
      )}
      <FlatList
        data={matchingChoices}
        renderItem={({ item }) => <ChoiceRow choice={item} onPress={() => selectChoice(item)} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <AppText color="textSecondary" align="center" style={styles.emptyText}>
            {t("common.noMatches")}
          </AppText>
        }
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListFooterComponent={searchLabel === undefined ? null : KeyboardSpacer}
        contentContainerStyle={styles.inset}
      />
    </Sheet>
  );
}

/** Lets the last choice scroll above the keyboard, which does not resize a Modal on Android. */
function KeyboardSpacer() {
  const height = useKeyboardState((keyboard) => keyboard.height);
  return <View style={{ height }} />;
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  emptyText: { paddingVertical: spacing.xxl },
});
