import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { DateTrigger } from "@/components/fields/DateTrigger";
import { SelectField } from "@/components/fields/SelectField";
import { TextField } from "@/components/fields/TextField";
import { SegmentedPicker } from "@/components/SegmentedPicker";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/context/FormatContext";
import { UNLOGGED_STATUSES, type UnloggedStatus } from "@/domain/job";
import type { FieldBinding } from "@/hooks/useFormController";
import { useLayout } from "@/hooks/useLayout";
import { useToday } from "@/hooks/useToday";
import type { CalendarDate } from "@/lib/calendar";

import { ClientSuggestions } from "./ClientSuggestions";
/** The binding is that of the nickname field. */
type ClientCardProps = FieldBinding & {
  date: CalendarDate;
  /** null hides the choice, which a logged job does not have. */
  status: UnloggedStatus | null;
  onChange: (changes: { date: CalendarDate } | { status: UnloggedStatus }) => void;
};

export const ClientCard = memo(function ClientCard({
  date,
  status,
  onChange,
  ...nicknameBinding
}: ClientCardProps) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { isCompact } = useLayout();
  const today = useToday();
  // Suggestions stay after a blur, so that the form does not shift under the next tap.
  const [showsSuggestions, setShowsSuggestions] = useState(false);

  const suggestions = showsSuggestions && (
    <ClientSuggestions
      typedText={nicknameBinding.value}
      onSelect={(selectedNickname) => {
        nicknameBinding.onChangeText(selectedNickname);
        setShowsSuggestions(false);
      }}
    />
  );

  return (
    <Card>
      <View style={[styles.fields, !isCompact && styles.row]}>
        <View style={!isCompact && styles.nickname}>
          <TextField
            {...nicknameBinding}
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
          onChange={(newDate) => onChange({ date: newDate })}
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
      {status !== null && (
        <SegmentedPicker
          label={t("editor.saveAs")}
          options={UNLOGGED_STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
          value={status}
          onChange={(newStatus) => onChange({ status: newStatus })}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  row: { flexDirection: "row", flexWrap: "wrap" },
  nickname: { flexGrow: 1, flexBasis: 186 },
});
