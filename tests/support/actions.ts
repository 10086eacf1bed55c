import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { Platform } from "react-native";

import { emitAppState } from "./device";

const FRAME_MS = 16;

/** Runs the timers and promises that fall due within durationMs. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // The renders that act flushes on exit can schedule further query notifications.
  await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
}

async function pressElement(element) {
  await userEvent
    .setup({ advanceTimers: (delayMs) => act(() => jest.advanceTimersByTimeAsync(delayMs)) })
    .press(element);
  await advanceTime(4 * FRAME_MS);
}

export function getButton(name) {
  return screen.getByRole("button", { name });
}

export function pressButton(name) {
  return pressElement(getButton(name));
}

export function selectOption(name) {
  return pressElement(screen.getByRole("radio", { name }));
}

export function toggleSwitch(name) {
  return pressElement(screen.getByRole("switch", { name }));
}

export function openTab(name) {
  return pressElement(screen.getByRole(Platform.OS === "ios" ? "button" : "tab", { name }));
}

export function getField(label) {
  return screen.getByLabelText(label);
}

export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(getField(label), text);
  }
  await advanceTime(FRAME_MS);
}

/** Opens the first job or client row whose label starts with nickname. */
export function openRow(nickname = "Maple St") {
  return pressElement(screen.getAllByRole("button", { name: new RegExp(`^${nickname},`) })[0]);
}

export async function chooseMenuItem(name) {
  await pressButton("More actions");
  await pressButton(name);
}

export async function openSettingsRow(title) {
  await openTab("Settings");
  await pressButton(new RegExp(`^${title},`));
}

/** Opens New quote and enters a 3-hour job for Maple St at 150, with textByLabel applied. */
export async function enterQuote(textByLabel = {}) {
  await pressButton("New quote");
  await fillFields({
    "Client nickname, on the quote": "Maple St",
    "Your hours": "3",
    "Your price": "150",
    ...textByLabel,
  });
}

/** Sends the event with which the native stack reports its back button or swipe. */
export async function goBack() {
  const topScreen = screen.UNSAFE_root.findAll((node) => node.props.onDismissed).at(-1);
  const { preventNativeDismiss, onNativeDismissCancelled, onDismissed, onHeaderBackButtonClicked } =
    topScreen.props;
  const onIosBack = preventNativeDismiss ? onNativeDismissCancelled : onDismissed;
  const onBack = Platform.OS === "ios" ? onIosBack : onHeaderBackButtonClicked;
  act(() => onBack({ nativeEvent: { dismissCount: 1 } }));
  await advanceTime(FRAME_MS);
}

export async function sendToBackground() {
  act(() => emitAppState("background"));
  await advanceTime(FRAME_MS);
}

export async function returnToForegroundAt(time) {
  await sendToBackground();
  jest.setSystemTime(new Date(time));
  act(() => emitAppState("active"));
  await advanceTime(FRAME_MS);
}

export function listJobRowLabels() {
  return screen
    .queryAllByRole("button", { name: /, (Quote|Planned|Logged), / })
    .map((row) => row.props.accessibilityLabel);
}

/** Makes the next use of the fake documentPicker return a file that holds text. */
export function stubPickedFile(documentPicker, text, byteCount = text.length) {
  documentPicker.pickDocument.mockResolvedValue({ uri: "file:///picked", byteCount });
  documentPicker.readText.mockResolvedValue(text);
}
