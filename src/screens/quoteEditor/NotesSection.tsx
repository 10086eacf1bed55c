import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { TextField } from "@/components/fields/TextField";
import { memoByValue } from "@/components/memoByValue";
import { Section } from "@/components/Section";
import { spacing } from "@/constants/theme";
import { NOTE_FIELDS } from "@/domain/job";
import type { FieldBinding } from "@/hooks/useFormController";

type NoteBindings = Record<"notes" | "privateNotes", FieldBinding>;

export const NotesSection = memoByValue(function NotesSection(bindings: NoteBindings) {
  const { t } = useTranslation();
  return (
    <Section title={t("editor.notes")}>
      <Card>
        {NOTE_FIELDS.map((field) => (
          <TextField
            key={field}
            {...bindings[field]}
            label={t(`field.${field}`)}
            placeholder={t(`editor.notePlaceholder.${field}`)}
            multiline
            textAlignVertical="top"
            style={styles.input}
          />
        ))}
      </Card>
    </Section>
  );
});

const styles = StyleSheet.create({
  input: { minHeight: 76, paddingTop: spacing.md, paddingBottom: spacing.md },
});
