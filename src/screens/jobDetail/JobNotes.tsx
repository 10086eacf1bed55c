import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { RowCard } from "@/components/RowCard";
import { Section } from "@/components/Section";
import { NOTE_FIELDS, type Job } from "@/domain/job";

export function JobNotes({ job }: { job: Job }) {
  const { t } = useTranslation();
  const filledFields = NOTE_FIELDS.filter((field) => job[field] !== "");
  if (filledFields.length === 0) return null;

  return (
    <Section title={t("editor.notes")}>
      <RowCard>
        {filledFields.map((field) => (
          <View key={field} style={styles.note}>
            <AppText variant="caption" color="textSecondary">
              {t(`field.${field}`)}
            </AppText>
            <AppText variant="small" selectable>
              {job[field]}
            </AppText>
          </View>
        ))}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  note: { gap: 2, paddingVertical: 12 },
});
