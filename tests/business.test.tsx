import { screen } from "@testing-library/react-native";

import { findBusiness } from "@/db/businessRepository";

import {
  fillFields,
  getButton,
  getField,
  goBack,
  openSettingsRow,
  pressButton,
  selectOption,
} from "./support/actions";
import { buildBusiness, buildLaborLine, CREW_MEMBER, OWNER } from "./support/builders";
import { LOCALES } from "./support/device";
import { renderApp } from "./support/renderApp";

async function selectCurrency(code) {
  await pressButton(/^Currency,/);
  await fillFields({ "Search currencies": code });
  await selectOption(new RegExp(`^${code},`));
}

describe("first run", () => {
  it("requires the owner's hourly pay", async () => {
    const { database } = await renderApp({ business: null });

    await pressButton("Save and start");

    expect(screen.getByText("Fill this in to save")).toBeOnTheScreen();
    expect(findBusiness(database)).toBeNull();
  });

  it("suggests the currency and distance unit of the region", async () => {
    const { database } = await renderApp({ business: null, locale: LOCALES.germany });

    await fillFields({ "Your hourly pay": "22,50" });
    await pressButton("Save and start");

    expect(findBusiness(database)).toMatchObject({
      settings: { currency: "EUR", distanceUnit: "km", targetMarginPercent: "20" },
      workers: [{ hourlyRate: 2250 }],
    });
  });

  it("names an invalid field in the footer and disables saving", async () => {
    await renderApp({ business: null });

    await fillFields({ "Mileage rate": "70¢" });

    expect(screen.getByText("Check “Mileage rate” to save")).toBeOnTheScreen();
    expect(getButton("Save and start")).toBeDisabled();
  });

  it("leaves out a crew row that was never filled in", async () => {
    const { database } = await renderApp({ business: null });
    await fillFields({ "Your hourly pay": "30" });

    await pressButton("Add crew member");
    await pressButton("Save and start");

    expect(findBusiness(database).workers).toHaveLength(1);
  });

  it("fills the overhead from the worksheet, rounded up", async () => {
    await renderApp({ business: null });

    await pressButton("Work it out");
    await fillFields({ "Monthly bills": "310", "Jobs a month": "42" });

    expect(getField("Overhead")).toHaveDisplayValue("7.39");
  });
});

it("converts the mileage rate in view when the unit changes", async () => {
  await renderApp();
  await openSettingsRow("Business defaults");

  await selectOption("Kilometers");

  expect(getField("Mileage rate")).toHaveDisplayValue("0.3107");
});

it("restores the typed mileage rate when the unit is switched back", async () => {
  await renderApp({ business: buildBusiness({ mileageRate: "70" }) });
  await openSettingsRow("Business defaults");

  await selectOption("Kilometers");
  await selectOption("Miles");

  expect(getField("Mileage rate")).toHaveDisplayValue("0.70");
});

it("shows the disclaimer from Settings", async () => {
  await renderApp();

  await openSettingsRow("Disclaimer");

  expect(screen.getByRole("header", { name: "Results are estimates" })).toBeOnTheScreen();
});

describe("changing the currency", () => {
  it("keeps the typed values before any job exists", async () => {
    const { database } = await renderApp({ business: buildBusiness({ fixedFee: 0 }) });
    await openSettingsRow("Business defaults");

    await selectCurrency("JPY");
    await pressButton("Save");

    expect(findBusiness(database).workers).toMatchObject([{ hourlyRate: 30 }, { hourlyRate: 18 }]);
  });

  it("confirms that saved amounts are not converted", async () => {
    const { dialogs } = await renderApp({ jobs: [{}] });
    await openSettingsRow("Business defaults");

    await selectCurrency("CAD");

    expect(dialogs.confirm.mock.lastCall[0].message).toMatch(/^Amounts are not converted/);
    expect(getButton("Currency, CAD")).toBeOnTheScreen();
  });

  it("refuses other digits once a job exists", async () => {
    await renderApp({ jobs: [{}] });
    await openSettingsRow("Business defaults");

    await selectCurrency("JPY");

    expect(screen.getByText(/different number of decimals/)).toBeOnTheScreen();
    expect(getButton("Currency, USD")).toBeOnTheScreen();
  });
});

describe("crew", () => {
  async function removeCrewMember() {
    await openSettingsRow("Crew");
    await pressButton(/^Weekday crew,/);
    await pressButton("Remove");
    await pressButton("Save");
  }

  it("edits a member's pay", async () => {
    const { database } = await renderApp();
    await openSettingsRow("Crew");

    await pressButton(/^Weekday crew,/);
    await fillFields({ "Hourly pay": "19.25" });
    await pressButton("Save");

    expect(findBusiness(database).workers[1].hourlyRate).toBe(1925);
  });

  it("does not delete a saved member whose fields are cleared", async () => {
    await renderApp();
    await openSettingsRow("Crew");
    await pressButton(/^Weekday crew,/);

    await fillFields({ Name: "", "Hourly pay": "" });
    await pressButton("Save");

    expect(screen.getAllByText("Fill this in to save")).toHaveLength(2);
  });

  it("deletes a removed member who is on no job", async () => {
    const { database } = await renderApp();

    await removeCrewMember();

    expect(findBusiness(database).workers).toEqual([OWNER]);
  });

  it("archives a removed member who is on a job", async () => {
    const { database } = await renderApp({
      jobs: [{ laborLines: [buildLaborLine(CREW_MEMBER, "2")] }],
    });

    await removeCrewMember();

    expect(findBusiness(database).workers[1].archived).toBe(true);
  });

  it("archives a removed member who is on the draft", async () => {
    const { database } = await renderApp();
    await pressButton("New quote");
    await pressButton("Add crew member");
    await pressButton(/^Weekday crew,/);
    await goBack();

    await removeCrewMember();

    expect(findBusiness(database).workers[1].archived).toBe(true);
  });

  it("brings back an archived member", async () => {
    const { database } = await renderApp({
      business: buildBusiness({ workers: [OWNER, { ...CREW_MEMBER, archived: true }] }),
    });
    await openSettingsRow("Crew");

    await pressButton("Bring back");
    await pressButton("Save");

    expect(findBusiness(database).workers[1].archived).toBe(false);
  });
});
