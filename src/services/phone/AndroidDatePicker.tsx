import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";

import { getCalendarDate, getLocalNoon } from "@/lib/calendar";

import type { DatePickerProps } from "../services";

export function AndroidDatePicker({ value, onChange, onError, renderTrigger }: DatePickerProps) {
  return renderTrigger(() =>
    DateTimePickerAndroid.open({
      mode: "date",
      value: getLocalNoon(value),
      onValueChange: (_event, date) => onChange(getCalendarDate(date)),
      onError,
    }),
  );
}
