import type { QuoteEvaluation, QuoteField, QuoteForm } from "@/domain/forms/quoteForm";
import type { FormController } from "@/hooks/useFormController";

export type QuoteFormController = FormController<QuoteForm, QuoteField>;

export type EditorSectionProps = { form: QuoteFormController; evaluation: QuoteEvaluation };
