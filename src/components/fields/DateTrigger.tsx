import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { useServices } from "@/context/ServicesContext";
import { useToastActions } from "@/context/ToastContext";
import type { DatePickerProps } from "@/services/services";

/** Opens the platform's date picker from the control that renderTrigger returns. */
export function DateTrigger({ renderTrigger, ...pickerProps }: Omit<DatePickerProps, "onError">) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { showToast } = useToastActions();
  return (
    <DatePicker
      {...pickerProps}
      onError={() => showToast({ message: t("common.calendarFailed"), kind: "error" })}
      renderTrigger={(openPicker) =>
        renderTrigger(() => {
          Keyboard.dismiss();
          openPicker();
        })
      }
    />
  );
}
