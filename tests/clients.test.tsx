import { screen } from "@testing-library/react-native";

import { listClients } from "@/db/clientRepository";
import { listAllJobs } from "@/db/jobRepository";

import {
  chooseMenuItem,
  fillFields,
  getButton,
  getField,
  goBack,
  listJobRowLabels,
  openRow,
  openTab,
  pressButton,
  selectOption,
} from "./support/actions";
import { renderApp } from "./support/renderApp";
import { createDatabaseFromBackup } from "./support/testDatabase";

async function openClients(options) {
  const app = await renderApp(options ?? { database: await createDatabaseFromBackup() });
  await openTab("Clients");
  return app;
}

async function openClient(options) {
  const app = await openClients(options);
  await openRow("Maple St");
  return app;
}

function listClientRowLabels() {
  return screen
    .queryAllByRole("button", { name: /\d jobs? · / })
    .map((row) => row.props.accessibilityLabel);
}

it("lists underpriced clients first, with their figures", async () => {
  await openClients();

  expect(listClientRowLabels()).toEqual([
    "Maple St, Underpriced, 6 jobs · $18.38 average profit, Latest profit per hour $0.92, Going down",
    "Lake house, 1 job · none logged yet",
    "Orchard Rd, 3 jobs · −$57.21 average profit, Latest profit per hour −$31.00, Going down",
  ]);
});

it("searches by nickname", async () => {
  await openClients();

  await fillFields({ "Search clients": "LAKE" });

  expect(listClientRowLabels()).toEqual(["Lake house, 1 job · none logged yet"]);
});

it("summarizes the chart for screen readers, oldest job first", async () => {
  await openClient();

  expect(screen.getByRole("img")).toHaveAccessibleName(
    "Profit per job: Oct 29 $31.96, Nov 12 $29.96, Nov 26 $22.46, Dec 10 $14.96, Dec 24 $7.46, Jan 7 $3.46",
  );
});

it("repeats the last visit", async () => {
  const { database } = await openClient();

  await pressButton("Repeat last visit");

  expect(listAllJobs(database)[0]).toMatchObject({
    date: "2027-01-26",
    sourceJobId: "8d88348a-7eed-4d14-b06d-3fef701966a0",
  });
});

it("does not take a newer, unaccepted quote for the last visit", async () => {
  const { database } = await openClient({
    jobs: [{ actuals: {} }, { status: "quote", date: "2027-01-22", quotedPrice: 40000 }],
  });

  await pressButton("Repeat last visit");

  expect(listAllJobs(database)[0].quotedPrice).toBe(14975);
});

describe("an underpriced client", () => {
  it("gets a price with its reason and yearly gain", async () => {
    await openClient();

    expect(
      screen.getByText(
        "The last 3 visits cost $136.33 on average, against a plan of $115.00. The new price adds about $787 a year.",
      ),
    ).toBeOnTheScreen();
  });

  it("opens a draft at the suggested price and the mean actuals", async () => {
    await openClient();

    await pressButton("Quote at $180");

    expect(getField("Your price")).toHaveDisplayValue("180.00");
    expect(getField("Your hours")).toHaveDisplayValue("3.67");
    expect(getField("Supplies")).toHaveDisplayValue("11.33");
  });

  it("shows that the new price is already quoted", async () => {
    await openClient();

    await pressButton("Quote at $180");
    await pressButton("Save");
    await goBack();

    expect(screen.getByText("Already quoted at $180 for January 26")).toBeOnTheScreen();
    expect(screen.queryByText("Quote at $180")).toBeNull();
  });

  it("gets a message with the new price, and no cost or nickname", async () => {
    const { sharing } = await openClient();

    await pressButton("Message client");

    const [message] = sharing.shareText.mock.lastCall;
    expect(message.match(/\$\d+(\.\d+)?|Maple/g)).toEqual(["$180"]);
  });

  it("is pointed to the two jobs when the regular price covers its costs", async () => {
    const discountedJob = { actuals: { amountReceived: 12000 } };

    await openClient({ jobs: [discountedJob, { ...discountedJob, date: "2027-01-06" }] });

    expect(screen.getByText(/^The regular price covers its costs/)).toBeOnTheScreen();
    expect(getButton("January 6, Paid less than quoted")).toBeOnTheScreen();
  });
});

it("returns to Clients when the only job of the open client moves to another nickname", async () => {
  await openClient({ jobs: [{}] });
  await openRow("3 h");
  await pressButton("Edit");
  await fillFields({ "Client nickname, on the quote": "Maple Ave" });
  await pressButton("Save");

  await goBack();

  expect(listClientRowLabels()).toEqual(["Maple Ave, 1 job · none logged yet"]);
});

describe("renaming", () => {
  async function renameClientTo(nickname) {
    const { database } = await openClient();
    await chooseMenuItem("Rename client");
    await fillFields({ "Client nickname": nickname });
    await pressButton("Save");
    return listClients(database).map((client) => client.nickname);
  }

  it("renames the client in the draft too", async () => {
    await openClient();
    await pressButton("New quote");
    await goBack();

    await chooseMenuItem("Rename client");
    await fillFields({ "Client nickname": "Maple Ave" });
    await pressButton("Save");
    await goBack();
    await openTab("Jobs");

    expect(screen.getByText("Maple Ave · not saved yet")).toBeOnTheScreen();
  });

  it("allows a change of capitals only", async () => {
    expect(await renameClientTo("MAPLE ST")).toEqual(["Lake house", "MAPLE ST", "Orchard Rd"]);
  });

  it.each([
    ["  ", "Fill this in to save"],
    ["x".repeat(41), "Use at most 40 characters"],
    ["lake  HOUSE", "Another client already has this nickname"],
  ])("refuses %j", async (nickname, message) => {
    expect(await renameClientTo(nickname)).toEqual(["Lake house", "Maple St", "Orchard Rd"]);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe("deleting", () => {
  it("states the job count, and removes the client with those jobs", async () => {
    const { database, dialogs } = await openClient();

    await chooseMenuItem("Delete client");

    expect(dialogs.confirm.mock.lastCall[0].confirmLabel).toBe("Delete client and 6 jobs");
    expect(listClientRowLabels()).toHaveLength(2);
    expect(listAllJobs(database)).toHaveLength(4);
  });

  it("is blocked when the user keeps the jobs", async () => {
    const { database, dialogs } = await openClient();
    dialogs.confirm.mockResolvedValue(false);

    await chooseMenuItem("Delete client");

    expect(listClients(database)).toHaveLength(3);
  });

  it("clears a Jobs filter on that client", async () => {
    await renderApp({ jobs: [{}, { nickname: "Oak Ave" }] });
    await pressButton("Client");
    await selectOption("Maple St");

    await openTab("Clients");
    await openRow("Maple St");
    await chooseMenuItem("Delete client");
    await openTab("Jobs");

    expect(listJobRowLabels()).toEqual(["Oak Ave, Wednesday, January 20, Planned, $149.75"]);
  });
});
