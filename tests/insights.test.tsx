import { screen } from "@testing-library/react-native";

import { getButton, listJobRowLabels, openTab, pressButton, selectOption } from "./support/actions";
import { PRO_ENTITLEMENT, renderApp } from "./support/renderApp";
import { createDatabaseFromBackup } from "./support/testDatabase";

async function openInsights(options) {
  await renderApp({ entitlement: PRO_ENTITLEMENT, ...options });
  await openTab("Insights");
}

it("shows a free user example figures, and none of their own", async () => {
  await openInsights({ entitlement: null, jobs: [{ actuals: {} }] });

  expect(screen.getByText("Example figures")).toBeOnTheScreen();
  expect(screen.queryByText("$149.75")).toBeNull();
});

it("returns to unlocked Insights after a purchase", async () => {
  await openInsights({ entitlement: null, jobs: [{ actuals: {} }] });

  await pressButton("Unlock with Pro");
  await pressButton("Subscribe");

  expect(screen.getByText("Profit estimate · 1 logged job")).toBeOnTheScreen();
});

it("charts the six months up to the picked one", async () => {
  await openInsights({ database: await createDatabaseFromBackup() });

  await pressButton("Month, January 2027");
  await selectOption("December 2026");

  expect(screen.getByRole("img")).toHaveAccessibleName(
    "Profit, last 6 months: Jul $0.00, Aug $0.00, Sep $0.00, Oct $31.96, Nov $52.42, Dec −$92.00",
  );
});

it("shows an empty month without zeros, and with its unlogged count", async () => {
  await openInsights({ jobs: [{}] });

  expect(screen.getByText("Nothing logged in January")).toBeOnTheScreen();
  expect(screen.queryByText("$0.00")).toBeNull();
  expect(getButton("1 planned job is not logged yet")).toBeOnTheScreen();
});

it("opens exactly the month's planned jobs up to today", async () => {
  await openInsights({
    jobs: [
      { date: "2027-01-26" },
      { date: "2027-01-27" },
      { date: "2026-12-30" },
      { status: "quote" },
    ],
  });

  await pressButton("1 planned job is not logged yet");

  expect(listJobRowLabels()).toEqual(["Maple St, Tuesday, January 26, Planned, $149.75"]);
});
