import type { ActualsEvaluation, ActualsField, ActualsForm } from "@/domain/forms/actualsForm";
import type { Job } from "@/domain/job";
import type { FormController } from "@/hooks/useFormController";

export type ActualsSectionProps = {
  form: FormController<ActualsForm, ActualsField>;
  evaluation: ActualsEvaluation;
  job: Job;
};
