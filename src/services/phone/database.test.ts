import { openDatabaseSync } from "expo-sqlite";

import { openDatabase } from "./database";

jest.mock("expo-sqlite", () => ({ openDatabaseSync: jest.fn(() => ({})) }));

it("opens one new connection and returns it from every call", () => {
  const firstDatabase = openDatabase();

  expect(openDatabase()).toBe(firstDatabase);
  expect(openDatabaseSync.mock.calls).toEqual([["cleanworth.db", { useNewConnection: true }]]);
});
