import { screen } from "@testing-library/react-native";

import { createBackup } from "@/db/backupRepository";

import {
  advanceTime,
  chooseMenuItem,
  enterQuote,
  fillFields,
  getField,
  openRow,
  openSettingsRow,
  openTab,
  pressButton,
  stubPickedFile,
} from "./support/actions";
import { renderApp } from "./support/renderApp";
import { createTestDatabase, dumpTables } from "./support/testDatabase";

const WRITES = [
  {
    name: "saving a quote",
    statementCount: 8,
    prepareWrite: () => enterQuote({ "Client nickname, on the quote": "Oak Ave" }),
    submitWrite: () => pressButton("Save"),
  },
  {
    name: "logging actuals",
    statementCount: 7,
    async prepareWrite() {
      await openRow();
      await pressButton("Log actuals");
    },
    submitWrite: () => pressButton("Save"),
  },
  {
    name: "deleting a client",
    statementCount: 4,
    async prepareWrite() {
      await openTab("Clients");
      await openRow();
    },
    submitWrite: () => chooseMenuItem("Delete client"),
  },
  {
    name: "restoring a backup",
    statementCount: 24,
    async prepareWrite({ documentPicker }) {
      const backup = createBackup(
        await createTestDatabase({ jobs: [{ nickname: "Oak Ave" }] }),
        new Date(),
      );
      stubPickedFile(documentPicker, JSON.stringify(backup));
      await openSettingsRow("Restore a backup");
    },
    submitWrite: () => pressButton("Replace with this backup"),
  },
];

/** Fails the statement at failingIndex, counted from the next BEGIN, and records its source. */
function failStatement(onStatement, failingIndex, failedSources = []) {
  const sources = [];
  onStatement.mockImplementation((source) => {
    sources.push(source);
    const beginIndex = sources.indexOf("BEGIN");
    if (beginIndex === -1 || sources.length - 1 !== beginIndex + failingIndex) return;
    failedSources.push(source);
    throw new Error("database or disk is full");
  });
}

it.each(WRITES)(
  "changes nothing and reports the error when any statement of $name fails",
  async ({ statementCount, prepareWrite, submitWrite }) => {
    const app = await renderApp({ jobs: [{}] });
    await prepareWrite(app);
    const tablesBefore = dumpTables(app.database);
    const failedSources = [];

    for (let failingIndex = 0; failingIndex < statementCount; failingIndex += 1) {
      failStatement(app.onStatement, failingIndex, failedSources);
      await submitWrite();

      expect(screen.getByText("Could not save")).toBeOnTheScreen();
      expect(dumpTables(app.database)).toEqual(tablesBefore);
      await advanceTime(10_000);
    }
    expect(failedSources.at(-1)).toBe("COMMIT");
  },
);

it.each(WRITES.slice(0, 2))(
  "keeps the typed text when $name fails",
  async ({ prepareWrite, submitWrite }) => {
    const app = await renderApp({ jobs: [{}] });
    await prepareWrite(app);
    await fillFields({ Supplies: "14,5" });
    failStatement(app.onStatement, 3);

    await submitWrite();

    expect(getField("Supplies")).toHaveDisplayValue("14,5");
  },
);
