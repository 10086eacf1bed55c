import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Columns } from "@/components/Columns";
import { MoneyField } from "@/components/fields/MoneyField";
import { TextField } from "@/components/fields/TextField";
import { InfoRow } from "@/components/InfoRow";
import { LinkButton } from "@/components/LinkButton";
import { MenuRow } from "@/components/MenuRow";
import { WrapRow } from "@/components/WrapRow";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/context/FormatContext";
import { getWorker } from "@/domain/business";
import { isBlankCrewMember, type CrewMemberText } from "@/domain/forms/businessForm";
import { getCurrentRate } from "@/domain/rates";

import type { BusinessFormController } from "./useBusinessForm";

type CrewMemberRowProps = {
  form: BusinessFormController;
  member: CrewMemberText;
  onChange: (changes: Partial<CrewMemberText>) => void;
  onRemove: () => void;
};

export function CrewMemberRow({ form, member, onChange, onRemove }: CrewMemberRowProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isNew = isBlankCrewMember(member);
  const [isEditing, setIsEditing] = useState(isNew);
  const isValid =
    !isNew &&
    form.isFieldValid(`crewName.${member.id}`) &&
    form.isFieldValid(`crewRate.${member.id}`);

  function describePay(): string {
    const wage = getWorker(form.business, member.id).hourlyRate;
    const cost = getCurrentRate(form.business, member.id);
    const wageText = t("common.perHour", { amount: formatMoney(wage) });
    return cost === wage
      ? wageText
      : `${wageText} · ${t("crew.costsYou", { amount: formatMoney(cost) })}`;
  }

  if (isValid && !isEditing) {
    return member.archived ? (
      <InfoRow
        icon="archive"
        tone="neutral"
        title={member.name}
        caption={t("crew.keptOnJobs")}
        accessory={
          <LinkButton label={t("crew.bringBack")} onPress={() => onChange({ archived: false })} />
        }
      />
    ) : (
      <MenuRow
        icon="user"
        tone="accent"
        title={member.name}
        caption={describePay()}
        onPress={() => setIsEditing(true)}
      />
    );
  }

  return (
    <View style={styles.editor}>
      <Columns minColumnWidth={130}>
        <TextField
          {...form.bindInput(`crewName.${member.id}`)}
          label={t("crew.name")}
          value={member.name}
          onChangeText={(name) => onChange({ name })}
          onFocus={() => setIsEditing(true)}
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus={isNew}
        />
        <MoneyField
          {...form.bindInput(`crewRate.${member.id}`)}
          label={t("crew.hourlyPay")}
          unit="/ h"
          value={member.hourlyRate}
          onChangeText={(hourlyRate) => onChange({ hourlyRate })}
          onFocus={() => setIsEditing(true)}
        />
      </Columns>
      <WrapRow>
        <LinkButton label={t("crew.remove")} icon="user-x" color="danger" onPress={onRemove} />
        {isValid && (
          <LinkButton label={t("common.done")} icon="check" onPress={() => setIsEditing(false)} />
        )}
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
