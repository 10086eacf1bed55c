import { Platform } from "react-native";

import { AndroidDatePicker } from "./AndroidDatePicker";
import { IosDatePicker } from "./IosDatePicker";
import { phoneServices } from "./phoneServices";

jest.mock("expo-sqlite", () => ({}));
jest.mock("@react-native-community/datetimepicker", () => ({}));

it("provides the date picker of the platform", () => {
  expect(phoneServices.DatePicker).toBe(
    Platform.select({ ios: IosDatePicker, android: AndroidDatePicker }),
  );
});
