import DateTimePicker from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { Button } from "react-native";

import { createI18n } from "@/i18n/i18n";

import { IosDatePicker } from "./IosDatePicker";

jest.mock("@react-native-community/datetimepicker", () => jest.fn(() => null));

function openPicker() {
  const onChange = jest.fn();
  render(
    <I18nextProvider i18n={createI18n("en")}>
      <IosDatePicker
        value="2027-03-01"
        onChange={onChange}
        renderTrigger={(onPress) => <Button title="Date" onPress={onPress} />}
      />
    </I18nextProvider>,
  );
  fireEvent.press(screen.getByRole("button"));
  return { onChange, calendarProps: DateTimePicker.mock.lastCall[0] };
}

function queryDoneButton() {
  return screen.queryByRole("button", { name: "Done" });
}

it.each([
  ["Asia/Hong_Kong", "2027-03-01T04:00:00.000Z"],
  ["America/Los_Angeles", "2027-03-01T20:00:00.000Z"],
])("opens at local noon of value in %s", (timeZone, expectedTimestamp) => {
  setTimeZone(timeZone);

  const { calendarProps } = openPicker();

  expect(calendarProps.value.toISOString()).toBe(expectedTimestamp);
});

it.each([
  ["Asia/Hong_Kong", "2027-03-04T16:30:00Z"],
  ["America/Los_Angeles", "2027-03-06T07:30:00Z"],
])("reports the local day of the picked instant in %s", (timeZone, pickedTimestamp) => {
  setTimeZone(timeZone);
  const { calendarProps, onChange } = openPicker();

  calendarProps.onValueChange({}, new Date(pickedTimestamp));

  expect(onChange).toHaveBeenCalledWith("2027-03-05");
});

it("stays open after a change", () => {
  const { calendarProps } = openPicker();

  act(() => calendarProps.onValueChange({}, new Date("2027-04-01T17:00:00Z")));

  expect(queryDoneButton()).toBeOnTheScreen();
});

it("closes when the user presses Done", () => {
  openPicker();

  fireEvent.press(queryDoneButton());

  expect(queryDoneButton()).toBeNull();
});

it("closes on the VoiceOver escape gesture", () => {
  openPicker();

  fireEvent(queryDoneButton(), "accessibilityEscape");

  expect(queryDoneButton()).toBeNull();
});
