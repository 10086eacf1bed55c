import { screen } from "@testing-library/react-native";

import { observeStatements } from "../dev/observeStatements";
import { getButton, pressButton } from "./support/actions";
import { renderApp } from "./support/renderApp";
import { createTestDatabase } from "./support/testDatabase";

function throwDiskError() {
  throw new Error("disk I/O error");
}

it("explains a database that cannot open", async () => {
  await renderApp({ services: { openDatabase: throwDiskError } });

  expect(screen.getByRole("header", { name: "Could not open your records" })).toBeOnTheScreen();
});

it("opens the same records on Try again", async () => {
  const database = await createTestDatabase({ jobs: [{}] });
  await renderApp({
    services: { openDatabase: jest.fn(() => database).mockImplementationOnce(throwDiskError) },
  });

  await pressButton("Try again");

  expect(getButton(/^Maple St,/)).toBeOnTheScreen();
});

it("only reads the version of a database from a newer app", async () => {
  const database = await createTestDatabase();
  database.execSync("PRAGMA user_version = 2");

  const { onStatement } = await renderApp({ database });

  expect(screen.getByRole("header", { name: "Update Cleanworth" })).toBeOnTheScreen();
  expect(onStatement.mock.calls).toEqual([["PRAGMA user_version"]]);
});

it("recovers from an unexpected error on Try again", async () => {
  // React logs every error that a boundary catches.
  console.error.mockImplementation(() => undefined);
  const onStatement = jest.fn((source) => source.includes("FROM jobs") && throwDiskError());
  const database = observeStatements(await createTestDatabase({ jobs: [{}] }), onStatement);
  await renderApp({ database });
  expect(screen.getByRole("header", { name: "Something went wrong" })).toBeOnTheScreen();

  onStatement.mockReset();
  await pressButton("Try again");

  expect(getButton(/^Maple St,/)).toBeOnTheScreen();
});
