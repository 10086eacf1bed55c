import { fireEvent, screen } from "@testing-library/react-native";

import { JobsScreen } from "@/screens/jobs/JobsScreen";

import {
  enterQuote,
  fillFields,
  getField,
  goBack,
  openRow,
  openSettingsRow,
  openTab,
  pressButton,
  returnToForegroundAt,
  selectOption,
  sendToBackground,
} from "./support/actions";
import { relaunchApp, renderApp } from "./support/renderApp";

async function startDraft(textByLabel = {}) {
  const app = await renderApp({ jobs: [{}] });
  await enterQuote({
    "Client nickname, on the quote": "Oak Ave",
    "Your price": "175",
    ...textByLabel,
  });
  return app;
}

const resumeDraft = () => pressButton("Resume your draft, Oak Ave · not saved yet");

describe("the draft", () => {
  it("is kept on going back", async () => {
    await startDraft();

    await goBack();
    await resumeDraft();

    expect(getField("Your price")).toHaveDisplayValue("175");
  });

  it("survives the system closing the app in the background", async () => {
    const { database } = await startDraft();

    await sendToBackground();
    await relaunchApp({ database });
    await resumeDraft();

    expect(getField("Your price")).toHaveDisplayValue("175");
  });

  it("is named in Calculator, which hides its nickname", async () => {
    await startDraft();
    await goBack();

    await pressButton("Calculator");

    expect(screen.getByText("These numbers are your draft for Oak Ave.")).toBeOnTheScreen();
  });

  it("reveals an invalid field that Calculator would hide", async () => {
    await startDraft({ "Private note": "x".repeat(501) });
    await goBack();

    await pressButton("Calculator");

    expect(screen.getByText("Use at most 500 characters")).toBeOnTheScreen();
  });

  it("is cleared by a confirmed Discard", async () => {
    await startDraft();

    await pressButton("Discard");
    await pressButton("New quote");

    expect(getField("Your price")).toHaveDisplayValue("");
  });

  it("stays when Discard is cancelled", async () => {
    const { dialogs } = await startDraft();
    dialogs.confirm.mockResolvedValue(false);

    await pressButton("Discard");

    expect(getField("Your price")).toHaveDisplayValue("175");
  });

  it("is not disturbed by editing a saved job", async () => {
    await startDraft();
    await goBack();

    await openRow();
    await pressButton("Edit");
    await fillFields({ "Your price": "160" });
    await pressButton("Save");
    await goBack();
    await resumeDraft();

    expect(getField("Your price")).toHaveDisplayValue("175");
  });

  it("is not replaced by a client's new quote without confirmation", async () => {
    const { dialogs } = await startDraft();
    dialogs.confirm.mockResolvedValue(false);
    await goBack();

    await openTab("Clients");
    await openRow();
    await pressButton("New quote");
    await goBack();
    await openTab("Jobs");
    await resumeDraft();

    expect(getField("Your price")).toHaveDisplayValue("175");
  });

  it("keeps a typed distance in its unit when the default unit changes", async () => {
    await startDraft({ Miles: "20" });
    await goBack();

    await openSettingsRow("Business defaults");
    await selectOption("Kilometers");
    await pressButton("Save");
    await openTab("Jobs");
    await resumeDraft();

    expect(getField("Miles")).toHaveDisplayValue("20");
  });

  it("takes the new date when it is saved on a later day", async () => {
    await startDraft();

    await returnToForegroundAt("2027-01-28T15:00:00Z");
    await pressButton("Save");

    expect(screen.getByText("Thursday, January 28")).toBeOnTheScreen();
  });
});

describe("a keystroke", () => {
  it("runs no query", async () => {
    const { onStatement } = await startDraft();
    fireEvent(getField("Client nickname, on the quote"), "focus");
    onStatement.mockClear();

    await fillFields({ "Your hours": "3.5", "Client nickname, on the quote": "Ma" });

    expect(onStatement).not.toHaveBeenCalled();
  });

  it("re-renders nothing on the screen beneath", async () => {
    await startDraft();
    const listJobsScreenProps = () =>
      screen
        .UNSAFE_getByType(JobsScreen)
        .findAll(() => true)
        .map((node) => node.props);
    const propsBefore = new Set(listJobsScreenProps());

    await fillFields({ "Your hours": "3.5" });

    expect(listJobsScreenProps().filter((props) => !propsBefore.has(props)).length).toBe(0);
  });
});
