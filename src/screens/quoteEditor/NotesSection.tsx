import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { TextField } from "@/components/fields/TextField";
import { Section } from "@/components/Section";
import { spacing } from "@/constants/theme";
import { NOTE_FIELDS } from "@/domain/job";

import type { QuoteFormController } from "./editorProps";

export function NotesSection({ form }: { form: QuoteFormController }) {
  const { t } = useTranslation();
  return (
    <Section title={t("editor.notes")}>
      <Card>
        {NOTE_FIELDS.map((field) => (
          <TextField
            key={field}
            {...form.bindField(field)}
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
}

const styles = StyleSheet.create({
  input: { minHeight: 76, paddingTop: spacing.md, paddingBottom: spacing.md },
});
