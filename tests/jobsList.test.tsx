import { screen } from "@testing-library/react-native";

import {
  fillFields,
  goBack,
  listJobRowLabels,
  openRow,
  pressButton,
  selectOption,
  toggleSwitch,
} from "./support/actions";
import { renderApp } from "./support/renderApp";

it("combines the client, month and below-plan filters", async () => {
  const actuals = { hours: ["4.5"] };
  await renderApp({
    jobs: [
      { actuals },
      { actuals: {} },
      { actuals, date: "2026-12-16" },
      { actuals, nickname: "Oak Ave" },
    ],
  });

  await pressButton("Client");
  await selectOption("Maple St");
  await pressButton("Month");
  await selectOption("January 2027");
  await toggleSwitch("Below plan");

  expect(listJobRowLabels()).toEqual([
    "Maple St, Wednesday, January 20, Logged, $149.75, $15.04 loss, Below plan",
  ]);
});

it("shows every job again after Clear filters", async () => {
  await renderApp({ jobs: [{}] });
  await selectOption("Logged");
  await fillFields({ "Search nicknames and notes": "zzz" });

  await pressButton("Clear filters");

  expect(listJobRowLabels()).toHaveLength(1);
});

it("clears a filter that would hide a repeated job", async () => {
  await renderApp({ jobs: [{ actuals: {} }] });
  await selectOption("Logged");

  await openRow();
  await pressButton("Repeat job");
  await goBack();

  expect(listJobRowLabels()).toHaveLength(2);
});

it("groups jobs by month, newest first", async () => {
  await renderApp({ jobs: [{ date: "2026-12-16" }, {}] });

  expect(screen.getAllByRole("header").map((header) => header.props.children)).toEqual([
    "Jobs",
    "January 2027",
    "December 2026",
  ]);
});

it("shows a job's profit on returning from logging it", async () => {
  await renderApp({ jobs: [{}] });

  await openRow();
  await pressButton("Went as planned");
  await goBack();

  expect(listJobRowLabels()).toEqual([
    "Maple St, Wednesday, January 20, Logged, $149.75, $29.96 profit",
  ]);
});
