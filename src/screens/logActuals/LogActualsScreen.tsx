import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { DateTrigger } from "@/components/fields/DateTrigger";
import { LinkButton } from "@/components/LinkButton";
import { Screen } from "@/components/Screen";
import { WrapRow } from "@/components/WrapRow";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/context/FormatContext";
import { logJob, type JobWithClient } from "@/db/jobRepository";
import { createActualsForm, evaluateActualsForm } from "@/domain/forms/actualsForm";
import { omitDeletedWorkers } from "@/domain/forms/laborFields";
import { useBusiness, useJobWithClient } from "@/hooks/queries";
import { useDatabaseWrite } from "@/hooks/useDatabaseWrite";
import { useFormController } from "@/hooks/useFormController";
import { useFormValues } from "@/hooks/useFormValues";
import { useSuccessFeedback } from "@/hooks/useSuccessFeedback";
import { useToday } from "@/hooks/useToday";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import type { ScreenProps } from "@/types/navigation";

import { ActualCostsSection } from "./ActualCostsSection";
import { ActualsFooter } from "./ActualsFooter";
import { HoursWorkedSection } from "./HoursWorkedSection";
import { PaymentSection } from "./PaymentSection";

export function LogActualsScreen({ route }: ScreenProps<"LogActuals">) {
  const jobWithClient = useJobWithClient(route.params.jobId);
  return jobWithClient && <LogActualsForm {...jobWithClient} />;
}

function LogActualsForm({ job, client }: JobWithClient) {
  const { t } = useTranslation();
  const business = useBusiness();
  const today = useToday();
  const { fieldFormat, formatDay } = useFormatters();
  const runWrite = useDatabaseWrite();
  const reportSuccess = useSuccessFeedback();
  const formValues = useFormValues(() => createActualsForm(job, business.settings, fieldFormat));
  const values = omitDeletedWorkers(formValues.values, business);
  const evaluation = evaluateActualsForm(values, job, business, fieldFormat);
  const form = useFormController({ ...formValues, values }, evaluation.errors);
  const closeScreen = useUnsavedChangesGuard(formValues.hasChanges);
  const sectionProps = { form, evaluation, job };

  function saveActuals(): void {
    if (!form.validateFields()) return;
    if (!runWrite((database, now) => logJob(database, job.id, evaluation.actuals, now)).ok) return;
    closeScreen();
    reportSuccess(t("actuals.saved"));
  }

  return (
    <Screen footer={<ActualsFooter {...sectionProps} onSave={saveActuals} />}>
      <WrapRow layout="start" style={styles.subtitle}>
        <AppText variant="small" color="textSecondary" align="center">
          {client.nickname}
        </AppText>
        <DateTrigger
          value={values.date}
          onChange={(date) => form.changeValues({ date })}
          renderTrigger={(openPicker) => (
            <LinkButton
              icon="calendar"
              label={formatDay(values.date, "fullDay", today)}
              onPress={openPicker}
            />
          )}
        />
      </WrapRow>
      <HoursWorkedSection {...sectionProps} />
      <ActualCostsSection {...sectionProps} />
      <PaymentSection {...sectionProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  subtitle: { justifyContent: "center", columnGap: spacing.md, marginBottom: -spacing.md },
});
