import { useTranslation } from "react-i18next";

import { useDeviceLocale } from "@/context/LocaleContext";
import { saveBusiness } from "@/db/businessRepository";
import type { Business } from "@/domain/business";
import {
  evaluateBusinessForm,
  type BusinessField,
  type BusinessForm,
} from "@/domain/forms/businessForm";
import { useDatabaseWrite } from "@/hooks/useDatabaseWrite";
import { useFormController, type FormController } from "@/hooks/useFormController";
import { useFormValues } from "@/hooks/useFormValues";
import { useSuccessFeedback } from "@/hooks/useSuccessFeedback";
import { getCurrencyDigits } from "@/lib/currencies";

export type BusinessFormController = FormController<BusinessForm, BusinessField> & {
  /** The parsed values. A field with an error reads as zero or empty. */
  business: Business;
  areFeesAndMarginTooHigh: boolean;
  hasChanges: boolean;
  /** Returns whether the form was saved. */
  submitForm: () => boolean;
};

export function useBusinessForm(createInitialValues: () => BusinessForm): BusinessFormController {
  const { t } = useTranslation();
  const { decimalSeparator } = useDeviceLocale();
  const runWrite = useDatabaseWrite();
  const reportSuccess = useSuccessFeedback();
  const formValues = useFormValues(createInitialValues);
  const { business, errors, areFeesAndMarginTooHigh } = evaluateBusinessForm(formValues.values, {
    decimalSeparator,
    currencyDigits: getCurrencyDigits(formValues.values.currency),
  });
  const controller = useFormController(formValues, errors);

  function submitForm(): boolean {
    if (!controller.validateFields()) return false;
    const { ok } = runWrite((database, now) => saveBusiness(database, business, now));
    if (ok) reportSuccess(t("business.saved"));
    return ok;
  }

  return {
    ...controller,
    business,
    areFeesAndMarginTooHigh,
    hasChanges: formValues.hasChanges,
    submitForm,
  };
}
