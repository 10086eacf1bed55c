import { screen } from "@testing-library/react-native";

import { listClients } from "@/db/clientRepository";
import { listAllJobs } from "@/db/jobRepository";

import {
  enterQuote,
  fillFields,
  getButton,
  getField,
  goBack,
  listJobRowLabels,
  openRow,
  openSettingsRow,
  openTab,
  pressButton,
  selectOption,
  stubPickedFile,
} from "./support/actions";
import { PRO_ENTITLEMENT, relaunchApp, renderApp } from "./support/renderApp";
import { createDatabaseFromBackup } from "./support/testDatabase";

describe("1. a fresh install", () => {
  it("opens the settings form, with the disclaimer", async () => {
    await renderApp({ business: null });

    expect(getField("Your hourly pay")).toBeOnTheScreen();
    expect(screen.getByText(/^Results are estimates/)).toBeOnTheScreen();
  });

  it("shows the empty Jobs list after the form is saved", async () => {
    await renderApp({ business: null });

    await fillFields({ "Your hourly pay": "30" });
    await pressButton("Save and start");

    expect(screen.getByText("No jobs yet — price your first clean.")).toBeOnTheScreen();
  });
});

it("2. prices a job from the owner's own numbers", async () => {
  await renderApp({ business: null });
  await fillFields({
    "Your hourly pay": "30",
    Supplies: "10",
    Overhead: "5",
    "Mileage rate": "0.5",
    Fee: "3",
    "Fixed fee": "0.30",
    "Target margin": "20",
  });
  await pressButton("Save and start");

  await pressButton("Calculator");
  await fillFields({ "Your hours": "3", Miles: "20" });

  expect(screen.getByText("$115.00")).toBeOnTheScreen();
  expect(screen.getByText("$118.87")).toBeOnTheScreen();
  // (115 + 0.30) / (1 - 0.03 - 0.20) = 149.7403, rounded up.
  expect(screen.getByText("$149.75")).toBeOnTheScreen();
});

it("3. disables Save when the fee and the margin reach 100%", async () => {
  await renderApp();

  await enterQuote({ Fee: "30", "Target margin": "75" });

  expect(screen.getByText("Fees and margin leave nothing to cover costs")).toBeOnTheScreen();
  expect(getButton("Save")).toBeDisabled();
});

it("4. copies the target price into the quote", async () => {
  await renderApp();
  await enterQuote({ Miles: "20" });

  await pressButton("Use target");

  expect(getField("Your price")).toHaveDisplayValue("149.75");
});

describe("5. a free user's 21st save in a month", () => {
  async function saveOverLimit() {
    const app = await renderApp({ jobs: Array(20).fill({}) });
    await enterQuote();
    await pressButton("Save");
    return app;
  }

  it("opens Upgrade instead of saving", async () => {
    const { database } = await saveOverLimit();

    expect(screen.getByRole("header", { name: "Cleanworth Pro" })).toBeOnTheScreen();
    expect(listAllJobs(database)).toHaveLength(20);
  });

  it("keeps the draft", async () => {
    await saveOverLimit();

    await pressButton("Close");

    expect(getField("Your price")).toHaveDisplayValue("150");
  });

  it("leaves the calculator working", async () => {
    await saveOverLimit();
    await pressButton("Close");
    await goBack();

    await pressButton("Calculator");
    await fillFields({ Miles: "20" });

    expect(screen.getByText("$149.75")).toBeOnTheScreen();
  });
});

it("6. explains a job that took 4 hours instead of 3 by extra labor", async () => {
  await renderApp({ jobs: [{}] });
  await openRow();

  await pressButton("Log actuals");
  await fillFields({ "Your hours": "4" });
  await pressButton("Save");

  expect(screen.getByText("Logged")).toBeOnTheScreen();
  expect(screen.getByText("Extra labor")).toBeOnTheScreen();
  expect(
    screen.getByLabelText("Profit: Plan $29.96, Actual −$0.04, Variance −$30.00"),
  ).toBeOnTheScreen();
});

it("7. repeats a logged job as a quote dated today, and leaves the original", async () => {
  const { database } = await renderApp({ jobs: [{ actuals: { hours: ["4"] } }] });
  const [original] = listAllJobs(database);

  await openRow();
  await pressButton("Repeat job");

  expect(listAllJobs(database)).toMatchObject([
    {
      status: "quote",
      date: "2027-01-26",
      clientId: original.clientId,
      sourceJobId: original.id,
      laborLines: [{ planHours: "3", actualHours: null }],
    },
    original,
  ]);
});

describe("8. searching Jobs", () => {
  const jobs = [
    { date: "2027-01-22" },
    { date: "2027-01-08", actuals: {} },
    { nickname: "Oak Ave", actuals: {} },
  ];
  const plannedRow = "Maple St, Friday, January 22, Planned, $149.75";
  const loggedRow = "Maple St, Friday, January 8, Logged, $149.75, $29.96 profit";

  it("shows only the matching client's jobs", async () => {
    await renderApp({ jobs });

    await fillFields({ "Search nicknames and notes": "Maple" });

    expect(listJobRowLabels()).toEqual([plannedRow, loggedRow]);
  });

  it("narrows further with the Logged filter", async () => {
    await renderApp({ jobs });

    await fillFields({ "Search nicknames and notes": "Maple" });
    await selectOption("Logged");

    expect(listJobRowLabels()).toEqual([loggedRow]);
  });
});

it("9. shows an average of 66.67 and a median of 60 for profits of 40, 60 and 100", async () => {
  const jobs = [15500, 17500, 21500].map((amountReceived) => ({
    actuals: { amountReceived, actualFee: 0 },
  }));
  await renderApp({ jobs, entitlement: PRO_ENTITLEMENT });

  await openTab("Insights");

  expect(screen.getByLabelText("Average profit per job, $66.67")).toBeOnTheScreen();
  expect(screen.getByLabelText("Median profit per job, $60.00")).toBeOnTheScreen();
});

it("10. prints the name, nickname, date, notes and price on the PDF, and nothing else", async () => {
  const { pdfPrinter } = await renderApp({
    jobs: [{ notes: "Oven included", privateNotes: "Gate code 4821" }],
    entitlement: PRO_ENTITLEMENT,
  });
  await openRow();

  await pressButton("Quote PDF");

  const bodyHtml = pdfPrinter.printHtml.mock.lastCall[0].split("<body>")[1];
  expect(bodyHtml.replace(/(<[^>]+>|\s)+/g, " ").trim()).toBe(
    "Bright Side Cleaning Quote Prepared for Maple St Job date January 20, 2027 Notes Oven included Price $149.75",
  );
});

it("11. restores an exported backup on a new install, with identical clients and jobs", async () => {
  const oldInstall = await renderApp({ database: await createDatabaseFromBackup() });
  await openSettingsRow("Export backup");
  const newInstall = await relaunchApp({ business: null });
  stubPickedFile(newInstall.documentPicker, oldInstall.sharing.shareFile.mock.lastCall[0].content);

  await pressButton("Restore a backup");
  await pressButton("Restore this backup");

  expect(getButton(/^Lake house,/)).toBeOnTheScreen();
  expect(listClients(newInstall.database)).toEqual(listClients(oldInstall.database));
  expect(listAllJobs(newInstall.database)).toEqual(listAllJobs(oldInstall.database));
});

describe("12. in airplane mode", () => {
  it("quotes and logs a job", async () => {
    const { database } = await renderApp({ billingMode: "offline" });

    await enterQuote();
    await pressButton("Save");
    await pressButton("Log actuals");
    await pressButton("Save");

    expect(listAllJobs(database)).toMatchObject([{ status: "logged", amountReceived: 15000 }]);
  });

  it("opens Upgrade without the offline message", async () => {
    await renderApp({ jobs: [{}], billingMode: "offline" });

    await pressButton("Go Pro");

    expect(getButton("Subscribe")).toBeEnabled();
    expect(screen.queryByText("Store unavailable, try again online.")).toBeNull();
  });

  it("shows the offline message after Subscribe", async () => {
    await renderApp({ jobs: [{}], billingMode: "offline" });
    await pressButton("Go Pro");

    await pressButton("Subscribe");

    expect(screen.getByText("Store unavailable, try again online.")).toBeOnTheScreen();
  });
});
