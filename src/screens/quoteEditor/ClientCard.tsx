import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { DateTrigger } from "@/components/fields/DateTrigger";
import { SelectField } from "@/components/fields/SelectField";
import { TextField } from "@/components/fields/TextField";
import { SegmentedPicker } from "@/components/SegmentedPicker";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/context/FormatContext";
import { UNLOGGED_STATUSES } from "@/domain/job";
import { useLayout } from "@/hooks/useLayout";
import { useToday } from "@/hooks/useToday";

import { ClientSuggestions } from "./ClientSuggestions";
import type { QuoteFormController } from "./editorProps";

type ClientCardProps = { form: QuoteFormController; showsStatus: boolean };

export function ClientCard({ form, showsStatus }: ClientCardProps) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { isCompact } = useLayout();
  const today = useToday();
  // Suggestions stay after a blur, so that the form does not shift under the next tap.
  const [showsSuggestions, setShowsSuggestions] = useState(false);
  const { nickname, date, status } = form.values;

  const suggestions = showsSuggestions && (
    <ClientSuggestions
      typedText={nickname}
      onSelect={(selectedNickname) => {
        form.changeValues({ nickname: selectedNickname });
        setShowsSuggestions(false);
      }}
    />
  );

  return (
    <Card>
      <View style={[styles.fields, !isCompact && styles.row]}>
        <View style={!isCompact && styles.nickname}>
          <TextField
            {...form.bindField("nickname")}
            label={t("editor.nicknameLabel")}
            placeholder={t("editor.nicknamePlaceholder")}
            autoCapitalize="words"
            autoCorrect={false}
            onFocus={() => setShowsSuggestions(true)}
            onChange={() => setShowsSuggestions(true)}
          />
        </View>
        {isCompact && suggestions}
        <DateTrigger
          value={date}
          onChange={(newDate) => form.changeValues({ date: newDate })}
          renderTrigger={(openPicker) => (
            <SelectField
              label={t("editor.date")}
              leadingIcon="calendar"
              value={date === today ? t("common.today") : formatDay(date, "shortDay", today)}
              onPress={openPicker}
            />
          )}
        />
      </View>
      {!isCompact && suggestions}
      {showsStatus && (
        <SegmentedPicker
          label={t("editor.saveAs")}
          options={UNLOGGED_STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
          value={status}
          onChange={(newStatus) => form.changeValues({ status: newStatus })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  row: { flexDirection: "row", flexWrap: "wrap" },
  nickname: { flexGrow: 1, flexBasis: 186 },
});
