import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { NumberField } from "@/components/fields/NumberField";
import { LinkButton } from "@/components/LinkButton";
import { RowCard } from "@/components/RowCard";
import { Section } from "@/components/Section";
import { spacing } from "@/constants/theme";
import { listWorkerIdsOnJobs } from "@/db/businessRepository";
import type { CrewMemberText } from "@/domain/forms/businessForm";
import { addCrewMember } from "@/domain/forms/businessFormChanges";
import { findLaborLine } from "@/domain/job";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useAppSelector } from "@/store/store";

import { CrewMemberRow } from "./CrewMemberRow";
import type { BusinessFormController } from "./useBusinessForm";

export function CrewSection({ form, title }: { form: BusinessFormController; title: string }) {
  const { t } = useTranslation();
  const workerIdsOnJobs = useDatabaseQuery(["workerIdsOnJobs"], listWorkerIdsOnJobs);
  const draftLines = useAppSelector((state) => state.quoteDraft.laborLines);
  const { crew } = form.values;
  const archivedMembers = crew.filter((member) => member.archived);

  function changeMember(id: string, changes: Partial<CrewMemberText>): void {
    form.changeValues({
      crew: crew.map((member) => (member.id === id ? { ...member, ...changes } : member)),
    });
  }

  function removeMember(id: string): void {
    const isInUse = workerIdsOnJobs.includes(id) || findLaborLine(draftLines ?? [], id);
    if (isInUse) changeMember(id, { archived: true });
    else form.changeValues({ crew: crew.filter((member) => member.id !== id) });
  }

  function renderMember(member: CrewMemberText) {
    return (
      <CrewMemberRow
        key={member.id}
        form={form}
        member={member}
        onChange={(changes) => changeMember(member.id, changes)}
        onRemove={() => removeMember(member.id)}
      />
    );
  }

  return (
    <>
      <Section title={title}>
        <RowCard>
          {crew.filter((member) => !member.archived).map(renderMember)}
          <LinkButton
            label={t("crew.add")}
            icon="user-plus"
            onPress={() => form.changeValues(addCrewMember(form.values))}
          />
          {(crew.length > 0 || form.errors.payrollBurdenPercent) && (
            <View style={styles.burdenField}>
              <NumberField
                {...form.bindField("payrollBurdenPercent")}
                label={t("field.payrollBurdenPercent")}
                unit="%"
                caption={{ text: t("crew.burdenHelp") }}
              />
            </View>
          )}
        </RowCard>
      </Section>
      {archivedMembers.length > 0 && (
        <Section title={t("crew.archived")}>
          <RowCard>{archivedMembers.map(renderMember)}</RowCard>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  burdenField: { paddingTop: spacing.md, paddingBottom: spacing.lg },
});
