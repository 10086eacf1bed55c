import { useEffect, type ReactNode } from "react";

import { Screen } from "@/components/Screen";
import { useFormatters } from "@/context/FormatContext";
import type { ClientQuote } from "@/db/jobRepository";
import { formatRequiredAmountField } from "@/domain/forms/fieldText";
import { evaluateQuoteForm, type QuoteForm } from "@/domain/forms/quoteForm";
import { NOTE_FIELDS, type LoggedJob } from "@/domain/job";
import type { MinorUnits } from "@/domain/money";
import type { RateSnapshots } from "@/domain/rates";
import { playTapHaptic } from "@/hooks/haptics";
import { useBusiness } from "@/hooks/queries";
import { useFormController } from "@/hooks/useFormController";
import type { FormValues } from "@/hooks/useFormValues";
import { useLayout } from "@/hooks/useLayout";

import { ClientCard } from "./ClientCard";
import { CostsSection } from "./CostsSection";
import { FeesSection } from "./FeesSection";
import { LaborSection } from "./LaborSection";
import { NotesSection } from "./NotesSection";
import { PriceBreakdown } from "./PriceBreakdown";
import { PriceFooter } from "./PriceFooter";
import { PricePanel } from "./PricePanel";

const HIDDEN_IN_CALCULATOR = ["nickname", ...NOTE_FIELDS];

type QuoteEditorProps = {
  formValues: FormValues<QuoteForm>;
  onSave: (clientQuote: ClientQuote) => void;
  /** When set, client, date and notes are hidden, and Save calls this to reveal them. */
  onLeaveCalculator?: () => void;
  /** The rates of the saved job that is being edited. The default is today's rates. */
  snapshots?: RateSnapshots | null;
  /** The job that is being edited, if it is logged. */
  loggedJob?: LoggedJob;
  notice?: ReactNode;
};

export function QuoteEditor({
  formValues,
  onSave,
  onLeaveCalculator,
  snapshots = null,
  loggedJob,
  notice,
}: QuoteEditorProps) {
  const business = useBusiness();
  const { fieldFormat } = useFormatters();
  const { hasTallViewport } = useLayout();
  const evaluation = evaluateQuoteForm(formValues.values, business, snapshots, fieldFormat);
  const form = useFormController(formValues, evaluation.errors);
  const { date, status, isCash } = form.values;
  const isCalculator = onLeaveCalculator !== undefined;

  // A resumed draft can hold invalid text in a field that Calculator hides.
  const hasHiddenError = HIDDEN_IN_CALCULATOR.some((field) => field === form.invalidField);
  useEffect(() => {
    if (hasHiddenError) onLeaveCalculator?.();
  }, [hasHiddenError, onLeaveCalculator]);

  function selectPrice(price: MinorUnits): void {
    playTapHaptic();
    form.changeValues({ price: formatRequiredAmountField(price, fieldFormat) });
  }

  function submitForm(): void {
    const isValid = form.validateFields();
    if (isCalculator) onLeaveCalculator();
    else if (isValid) onSave({ nickname: evaluation.nickname, quote: evaluation.quote });
  }

  const pricePanel = <PricePanel evaluation={evaluation} onSelectPrice={selectPrice} />;
  return (
    <Screen
      pinnedContent={hasTallViewport && pricePanel}
      footer={
        <PriceFooter
          form={form}
          evaluation={evaluation}
          onSelectPrice={selectPrice}
          onSave={submitForm}
        />
      }
    >
      {!hasTallViewport && pricePanel}
      {notice}
      {!isCalculator && (
        <ClientCard
          {...form.bindField("nickname")}
          date={date}
          status={loggedJob ? null : status}
          onChange={form.changeValues}
        />
      )}
      <LaborSection
        form={form}
        evaluation={evaluation}
        loggedJob={loggedJob}
        focusesHours={isCalculator}
      />
      <CostsSection form={form} evaluation={evaluation} />
      <FeesSection
        isCash={isCash}
        onChange={form.changeValues}
        feePercent={form.bindField("feePercent")}
        fixedFee={form.bindField("fixedFee")}
        targetMargin={form.bindField("targetMarginPercent")}
      />
      <PriceBreakdown evaluation={evaluation} />
      {!isCalculator && (
        <NotesSection
          notes={form.bindField("notes")}
          privateNotes={form.bindField("privateNotes")}
        />
      )}
    </Screen>
  );
}
