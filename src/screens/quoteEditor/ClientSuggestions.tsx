import { ScrollView, StyleSheet } from "react-native";

import { PillButton } from "@/components/PillButton";
import { spacing } from "@/constants/theme";
import { listRecentClients } from "@/db/clientRepository";
import { suggestClients } from "@/domain/clients";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";

type ClientSuggestionsProps = { typedText: string; onSelect: (nickname: string) => void };

export function ClientSuggestions({ typedText, onSelect }: ClientSuggestionsProps) {
  // All clients are read once, so that a keystroke runs no query.
  const clients = useDatabaseQuery(["recentClients"], listRecentClients);
  const suggestions = suggestClients(clients, typedText);
  if (suggestions.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {suggestions.map(({ nickname }) => (
        <PillButton
          key={nickname}
          label={nickname}
          leadingIcon="user"
          onPress={() => onSelect(nickname)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
