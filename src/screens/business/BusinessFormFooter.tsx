import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { StatusLine } from "@/components/StatusLine";
import { isCrewField } from "@/domain/forms/businessForm";

import type { BusinessFormController } from "./useBusinessForm";

type BusinessFormFooterProps = {
  form: BusinessFormController;
  label: string;
  onSaved?: () => void;
};

export function BusinessFormFooter({ form, label, onSaved }: BusinessFormFooterProps) {
  const { t } = useTranslation();

  function describeError(): string | null {
    const { invalidField, areFeesAndMarginTooHigh } = form;
    if (invalidField) {
      const field = isCrewField(invalidField) ? t("crew.title") : t(`field.${invalidField}`);
      return t("common.checkField", { field });
    }
    return areFeesAndMarginTooHigh ? t("planError.feesAndMarginTooHigh") : null;
  }

  function saveForm(): void {
    if (form.submitForm()) onSaved?.();
  }

  const errorText = describeError();
  return (
    <>
      {errorText !== null && (
        <StatusLine
          tone="danger"
          message={errorText}
          refersToField={form.invalidField !== undefined}
        />
      )}
      <Button label={label} isDisabled={errorText !== null} onPress={saveForm} />
    </>
  );
}
