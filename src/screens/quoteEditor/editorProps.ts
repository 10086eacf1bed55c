import type { QuoteEvaluation, QuoteField, QuoteForm } from "@/domain/forms/quoteForm";
import type { FormController } from "@/hooks/useFormController";

export type EditorSectionProps = {
  form: FormController<QuoteForm, QuoteField>;
  evaluation: QuoteEvaluation;
};
