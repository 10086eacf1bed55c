import { screen } from "@testing-library/react-native";

import { listAllJobs } from "@/db/jobRepository";

import {
  chooseMenuItem,
  fillFields,
  getButton,
  getField,
  openRow,
  pressButton,
  selectOption,
} from "./support/actions";
import { CREW_MEMBER, OWNER } from "./support/builders";
import { renderApp } from "./support/renderApp";

async function openLogActuals() {
  const app = await renderApp({ jobs: [{}] });
  await openRow();
  await pressButton("Log actuals");
  return app;
}

async function logUnplannedWorker() {
  await pressButton("Add crew member");
  await pressButton(/^Weekday crew,/);
  await fillFields({ "Hours for Weekday crew": "1,5" });
  await pressButton("Save");
}

it("shows the profit against the plan while the hours are stepped", async () => {
  await openLogActuals();

  await pressButton("Your hours: add 15 minutes");

  expect(screen.getByText("$22.46")).toBeOnTheScreen();
  expect(screen.getByText("$7.50 below plan")).toBeOnTheScreen();
});

describe("the fee", () => {
  it("follows the amount received", async () => {
    await openLogActuals();

    await fillFields({ "Amount received": "100" });

    expect(getField("Payment fee")).toHaveDisplayValue("3.30");
  });

  it("stops following once it is edited", async () => {
    await openLogActuals();

    await fillFields({ "Payment fee": "2", "Amount received": "100" });

    expect(getField("Payment fee")).toHaveDisplayValue("2");
  });

  it("is 0 for cash", async () => {
    const { database } = await openLogActuals();

    await selectOption("Cash, no fee");
    await pressButton("Save");

    expect(listAllJobs(database)[0].actualFee).toBe(0);
  });
});

it("moves an overpayment to the tip in one tap", async () => {
  const { database } = await openLogActuals();
  await fillFields({ "Amount received": "170" });

  await pressButton("Count $20.25 as a tip");
  await pressButton("Save");

  expect(listAllJobs(database)).toMatchObject([{ amountReceived: 14975, tipAmount: 2025 }]);
});

it("adds an unplanned worker with 0 planned hours at today's rate", async () => {
  const { database } = await openLogActuals();

  await logUnplannedWorker();

  expect(listAllJobs(database)[0].laborLines[1]).toMatchObject({
    workerId: CREW_MEMBER.id,
    rateSnapshot: 1800,
    planHours: "0",
    actualHours: "1.5",
  });
});

it("drops an unplanned worker when the actuals are cleared", async () => {
  const { database } = await openLogActuals();
  await logUnplannedWorker();

  await chooseMenuItem("Clear actuals");

  expect(listAllJobs(database)[0].laborLines).toMatchObject([{ workerId: OWNER.id }]);
});

it("does not read a blank amount received as nothing received", async () => {
  const { database } = await openLogActuals();
  await fillFields({ "Amount received": "" });

  await pressButton("Save");

  expect(screen.getByText("Enter the amount received, or 0")).toBeOnTheScreen();
  expect(listAllJobs(database)[0].status).toBe("planned");
});

it("changes the job's date", async () => {
  const { database, pickDate } = await openLogActuals();
  pickDate.mockReturnValue("2027-01-21");

  await pressButton("Wednesday, January 20");
  await pressButton("Save");

  expect(listAllJobs(database)[0].date).toBe("2027-01-21");
});

it.each([
  [{ "Amount received": "15o" }, "Use numbers only"],
  [{ "Your hours": "0" }, "Enter the hours worked to save"],
])("disables Save for %j", async (textByLabel, message) => {
  await openLogActuals();

  await fillFields(textByLabel);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getButton("Save")).toBeDisabled();
});
