import { Alert } from "react-native";

import { dialogs } from "./dialogs";

function openDialog(overrides = {}) {
  const alert = jest.spyOn(Alert, "alert").mockImplementation(() => {});
  const result = dialogs.confirm({
    title: "Delete job?",
    message: "This cannot be undone.",
    confirmLabel: "Delete",
    cancelLabel: "Cancel",
    ...overrides,
  });
  const [title, message, buttons, options] = alert.mock.lastCall;
  return { result, title, message, buttons, options };
}

it("shows the title, the message and two buttons with Cancel first", () => {
  expect(openDialog()).toMatchObject({
    title: "Delete job?",
    message: "This cannot be undone.",
    buttons: [
      { text: "Cancel", style: "cancel" },
      { text: "Delete", style: "default" },
    ],
  });
});

it("styles the confirm button as destructive when isDestructive is set", () => {
  expect(openDialog({ isDestructive: true }).buttons[1].style).toBe("destructive");
});

it.each([
  [true, "Delete"],
  [false, "Cancel"],
])("resolves to %p when the user presses %s", async (expected, label) => {
  const { result, buttons } = openDialog();

  buttons.find((button) => button.text === label).onPress();

  expect(await result).toBe(expected);
});

it("resolves to false when the user dismisses the dialog", async () => {
  const { result, options } = openDialog();

  options.onDismiss();

  expect(options.cancelable).toBe(true);
  expect(await result).toBe(false);
});
