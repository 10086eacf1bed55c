import { createTestDatabase } from "@tests/support/testDatabase";

import { runTransaction, upsertRows } from "./database";

it("refuses an asynchronous transaction", async () => {
  const database = await createTestDatabase();

  expect(() => runTransaction(database, async () => undefined)).toThrow("task must be synchronous");
});

it("refuses to store NaN", async () => {
  const database = await createTestDatabase();

  expect(() =>
    upsertRows(database, "settings", ["id", "fixedFee"], [{ id: 1, fixedFee: NaN }]),
  ).toThrow("fixedFee must be a safe integer, received NaN");
});
