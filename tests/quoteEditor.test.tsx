import { act, fireEvent, screen } from "@testing-library/react-native";
import { TextInput } from "react-native";

import { listAllJobs } from "@/db/jobRepository";

import {
  advanceTime,
  enterQuote,
  fillFields,
  getButton,
  getField,
  goBack,
  listJobRowLabels,
  pressButton,
  selectOption,
} from "./support/actions";
import { buildBusiness, CREW_MEMBER, OWNER } from "./support/builders";
import { relaunchApp, renderApp } from "./support/renderApp";

describe("the price", () => {
  it("stays when the hours change after Use target", async () => {
    await renderApp();
    await enterQuote({ Miles: "20" });
    await pressButton("Use target");

    await fillFields({ "Your hours": "3.5" });

    expect(getField("Your price")).toHaveDisplayValue("149.75");
    expect(screen.getByText("Below target: $14.96 profit · 10.0%")).toBeOnTheScreen();
  });

  it.each([
    ["Use break-even", "118.87"],
    ["Round up to $150", "150.00"],
  ])("is filled by %s", async (buttonName, expected) => {
    await renderApp();
    await enterQuote({ Miles: "20", "Your price": "149.75" });

    await pressButton(buttonName);

    expect(getField("Your price")).toHaveDisplayValue(expected);
  });

  it("can be saved below break-even, with a warning", async () => {
    await renderApp();

    await enterQuote({ Miles: "20", "Your price": "110" });

    expect(screen.getByText("Below break-even: $8.60 loss · −7.8%")).toBeOnTheScreen();
    expect(getButton("Save")).toBeEnabled();
  });

  it("shows what the owner keeps", async () => {
    await renderApp();

    await enterQuote({ Miles: "20", "Your price": "149.75" });

    expect(
      screen.getByText("You keep $119.96 in pay and profit. That is $39.99 an hour, before tax."),
    ).toBeOnTheScreen();
  });

  it("says when it counts only labor", async () => {
    await renderApp();

    await enterQuote({ Supplies: "", Overhead: "" });

    expect(screen.getByText("No supplies, travel or overhead counted")).toBeOnTheScreen();
  });

  it("has no fee for cash", async () => {
    await renderApp();
    await enterQuote({ Miles: "20" });

    await selectOption("Cash, no fee");

    expect(screen.getByText("$143.75")).toBeOnTheScreen();
  });

  it("gets its typed fee back after cash", async () => {
    await renderApp();
    await enterQuote({ Fee: "2.9" });

    await selectOption("Cash, no fee");
    await selectOption("Card or platform");

    expect(getField("Fee")).toHaveDisplayValue("2.9");
  });
});

describe("validation", () => {
  it.each([
    ["Supplies", "12abc3", "Use numbers only"],
    ["Overhead", "-3", "Can’t be negative"],
    ["Other costs", "1.200", "Use at most 2 decimals"],
    ["Your hours", "2:30", "Use decimals: 2 h 30 min is 2.5"],
    ["Your hours", "25", "Can’t be more than 24"],
  ])("rejects %s of %s, and names the field", async (label, text, message) => {
    await renderApp();

    await enterQuote({ [label]: text });

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByText(`Check “${label}” to save`)).toBeOnTheScreen();
    expect(getButton("Save")).toBeDisabled();
  });

  it("shows 2.30 hours as 2 h 18 min", async () => {
    await renderApp();

    await enterQuote({ "Your hours": "2.30" });

    expect(screen.getByText("2 h 18 min at $30.00")).toBeOnTheScreen();
  });

  it("saves nothing without a price", async () => {
    const { database } = await renderApp();
    await enterQuote({ "Your price": "" });

    await pressButton("Save");

    expect(screen.getByText("Tap Use target, or type your price")).toHaveStyle({
      color: "#C01F1F",
    });
    expect(listAllJobs(database)).toEqual([]);
  });

  it.each(["Client nickname, on the quote", "Your price"])(
    "focuses a missing %s on Save",
    async (label) => {
      await renderApp();
      await enterQuote({ [label]: "" });

      await pressButton("Save");

      expect(
        TextInput.prototype.focus.mock.contexts.map((input) => input.props.accessibilityLabel),
      ).toEqual([label]);
    },
  );

  it("reveals the client fields on Save in Calculator", async () => {
    await renderApp();
    await pressButton("Calculator");
    await fillFields({ "Your hours": "3" });
    expect(screen.queryByLabelText("Client nickname, on the quote")).toBeNull();

    await pressButton("Save");

    expect(getField("Client nickname, on the quote")).toHaveProp(
      "accessibilityHint",
      "Fill this in to save",
    );
  });
});

describe("workers", () => {
  it("prices a job that only a crew member works", async () => {
    const { database } = await renderApp({
      business: buildBusiness({ payrollBurdenPercent: "10" }),
    });
    await enterQuote();

    await pressButton("Add crew member");
    await pressButton("Weekday crew, $19.80 an hour");
    await pressButton("Remove");
    await pressButton("You");
    await pressButton("Save");

    expect(listAllJobs(database)[0].laborLines).toMatchObject([
      { workerId: CREW_MEMBER.id, rateSnapshot: 1980, planHours: "3" },
    ]);
  });

  it("adds a crew member who is created from the editor", async () => {
    await renderApp({ business: buildBusiness({ workers: [OWNER] }) });
    await enterQuote();

    await pressButton("Add crew member");
    await fillFields({ Name: "Saturday crew", "Hourly pay": "17" });
    await pressButton("Save");

    expect(getField("Hours for Saturday crew")).toHaveDisplayValue("3");
  });
});

describe("saving", () => {
  it("lists a planned job on its picked date after a restart", async () => {
    const { database, pickDate } = await renderApp();
    pickDate.mockReturnValue("2027-02-03");
    await enterQuote();
    await pressButton("Date, Today");
    await selectOption("Planned");
    await pressButton("Save");

    await relaunchApp({ database });

    expect(listJobRowLabels()).toEqual(["Maple St, Wednesday, February 3, Planned, $150.00"]);
  });

  it("clears the draft", async () => {
    await renderApp();
    await enterQuote();

    await pressButton("Save");
    await goBack();

    expect(getButton(/^Maple St,/)).toBeOnTheScreen();
    expect(screen.queryByText("Resume your draft")).toBeNull();
  });

  it("creates one job on a double tap", async () => {
    const { database } = await renderApp();
    await enterQuote();

    act(() => {
      fireEvent.press(getButton("Save"));
      fireEvent.press(getButton("Save"));
    });
    await advanceTime(100);

    expect(listAllJobs(database)).toHaveLength(1);
  });

  it.each([
    ["Asia/Hong_Kong", "2027-03-01T07:30:00+08:00"],
    ["America/Los_Angeles", "2027-03-01T20:30:00-08:00"],
  ])("uses the local date in %s", async (timeZone, time) => {
    setTimeZone(timeZone);
    jest.setSystemTime(new Date(time));
    const { database } = await renderApp();

    await enterQuote();
    await pressButton("Save");

    expect(listAllJobs(database)[0].date).toBe("2027-03-01");
    expect(screen.getByText("Monday, March 1")).toBeOnTheScreen();
  });
});

it("completes a nickname from a suggestion", async () => {
  await renderApp({ jobs: [{ nickname: "Peñón flat" }] });
  await enterQuote({ "Client nickname, on the quote": "peno" });
  fireEvent(getField("Client nickname, on the quote"), "focus");

  await pressButton("Peñón flat");

  expect(getField("Client nickname, on the quote")).toHaveDisplayValue("Peñón flat");
});
