import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Button } from "react-native";

import { AndroidDatePicker } from "./AndroidDatePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

function openPicker() {
  const callbacks = { onChange: jest.fn(), onError: jest.fn() };
  render(
    <AndroidDatePicker
      {...callbacks}
      value="2027-03-01"
      renderTrigger={(onPress) => <Button title="Date" onPress={onPress} />}
    />,
  );
  fireEvent.press(screen.getByRole("button"));
  return { ...callbacks, dialogProps: DateTimePickerAndroid.open.mock.lastCall[0] };
}

it.each([
  ["Asia/Hong_Kong", "2027-03-01T04:00:00.000Z"],
  ["America/Los_Angeles", "2027-03-01T20:00:00.000Z"],
])("opens at local noon of value in %s", (timeZone, expectedTimestamp) => {
  setTimeZone(timeZone);

  const { dialogProps } = openPicker();

  expect(dialogProps.value.toISOString()).toBe(expectedTimestamp);
});

it.each([
  ["Asia/Hong_Kong", "2027-03-04T16:30:00Z"],
  ["America/Los_Angeles", "2027-03-06T07:30:00Z"],
])("reports the local day of the picked instant in %s", (timeZone, pickedTimestamp) => {
  setTimeZone(timeZone);
  const { dialogProps, onChange } = openPicker();

  dialogProps.onValueChange({}, new Date(pickedTimestamp));

  expect(onChange).toHaveBeenCalledWith("2027-03-05");
});

it("calls onError when the dialog cannot open", () => {
  const { dialogProps, onError } = openPicker();

  dialogProps.onError(new Error("No activity"));

  expect(onError).toHaveBeenCalledTimes(1);
});
