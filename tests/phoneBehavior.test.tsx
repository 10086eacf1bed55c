import { act, screen, within } from "@testing-library/react-native";
import { AccessibilityInfo, BackHandler, ScrollView, StatusBar, StyleSheet } from "react-native";

import {
  chooseMenuItem,
  enterQuote,
  fillFields,
  getButton,
  getField,
  goBack,
  openRow,
  openSettingsRow,
  openTab,
  pressButton,
} from "./support/actions";
import { buildBusiness } from "./support/builders";
import { LOCALES } from "./support/device";
import { renderApp } from "./support/renderApp";

/** Returns the sum of styleProperty over the host ancestors of element. */
function sumAncestorStyle(element, styleProperty) {
  if (!element.parent) return 0;
  const { type, props } = element.parent;
  const value = typeof type === "string" ? StyleSheet.flatten(props.style)?.[styleProperty] : 0;
  return (value ?? 0) + sumAncestorStyle(element.parent, styleProperty);
}

function isInScrollingContent(text) {
  return within(screen.UNSAFE_getAllByType(ScrollView).at(-1)).queryByText(text) !== null;
}

describe("with a font scale of 2, a top inset of 47 and a bottom inset of 34", () => {
  const options = { fontScale: 2, jobs: [{}] };

  it("keeps the Jobs title and the tabs inside the safe area", async () => {
    await renderApp(options);

    expect(sumAncestorStyle(screen.getByRole("header", { name: "Jobs" }), "paddingTop")).toBe(47);
    expect(sumAncestorStyle(screen.getByLabelText("Settings"), "paddingBottom")).toBe(34);
  });

  it("keeps the editor's Save above the home bar", async () => {
    await renderApp(options);

    await enterQuote();

    expect(sumAncestorStyle(getButton("Save"), "paddingBottom")).toBe(46);
  });

  it("repeats the target price in the editor's footer", async () => {
    await renderApp(options);
    await enterQuote({ Miles: "20", "Your price": "" });

    await pressButton("Use it");

    expect(getField("Your price")).toHaveDisplayValue("149.75");
  });

  it("stacks each row of the Job detail table", async () => {
    await renderApp(options);

    await openRow();

    expect(screen.getByLabelText(/^Revenue:/)).toHaveTextContent(
      "RevenuePlan$149.75Actual–Variance–",
    );
  });
});

it.each([
  [{}, false],
  [{ fontScale: 2 }, true],
  [{ width: 375, height: 667 }, true],
])("on a device with %j, the price panel scrolls: %s", async (device, expected) => {
  await renderApp(device);

  await pressButton("Calculator");

  expect(isInScrollingContent("Break-even")).toBe(expected);
});

async function openRenameForm() {
  await openTab("Clients");
  await openRow();
  await chooseMenuItem("Rename client");
}

describe.each([
  ["Edit job", "Supplies", () => openRow().then(() => pressButton("Edit"))],
  ["Log actuals", "Supplies", () => openRow().then(() => pressButton("Log actuals"))],
  ["Business defaults", "Supplies", () => openSettingsRow("Business defaults")],
  ["Crew", "Payroll costs on top of wages", () => openSettingsRow("Crew")],
  ["Rename client", "Client nickname", openRenameForm],
])("going back from %s", (_name, label, openForm) => {
  it("keeps changed text when the user declines", async () => {
    const { dialogs } = await renderApp({ jobs: [{}] });
    dialogs.confirm.mockResolvedValue(false);
    await openForm();
    await fillFields({ [label]: "14" });

    await goBack();

    expect(getField(label)).toHaveDisplayValue("14");
  });

  it("leaves when the user confirms", async () => {
    await renderApp({ jobs: [{}] });
    await openForm();
    await fillFields({ [label]: "14" });

    await goBack();

    expect(screen.queryByLabelText(label)).toBeNull();
  });

  it("does not ask when nothing changed", async () => {
    const { dialogs } = await renderApp({ jobs: [{}] });
    await openForm();

    await goBack();

    expect(dialogs.confirm).not.toHaveBeenCalled();
  });
});

it("asks before the hardware Back button leaves a changed form", async () => {
  const addBackListener = jest.spyOn(BackHandler, "addEventListener");
  const { dialogs } = await renderApp();
  await openSettingsRow("Business defaults");
  await fillFields({ Supplies: "14" });
  const [, onHardwareBack] = addBackListener.mock.lastCall;

  await act(async () => onHardwareBack());

  expect(dialogs.confirm.mock.lastCall[0].title).toBe("Discard your changes?");
});

describe("a screen reader", () => {
  it("hears a field's error", async () => {
    await renderApp();

    await enterQuote({ Supplies: "ten" });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Supplies: Use numbers only",
    );
  });

  it("hears the result of a save", async () => {
    await renderApp();
    await enterQuote();

    await pressButton("Save");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Job saved");
  });
});

it.each([
  ["dark", "light-content"],
  ["light", "dark-content"],
])("gives the status bar of the %s theme %s", async (colorScheme, expected) => {
  await renderApp({ colorScheme });

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(expected);
});

it("follows the phone's language and region", async () => {
  await renderApp({
    locale: LOCALES.spain,
    business: buildBusiness({ currency: "EUR" }),
    jobs: [{}],
  });

  expect(getButton("Maple St, miércoles, 20 de enero, Agendado, 149,75 €")).toBeOnTheScreen();
});
