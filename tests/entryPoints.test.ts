import { readFileSync } from "node:fs";
import { join } from "node:path";

import { registerRootComponent } from "expo";

import { Unavailable } from "@/services/billing";

import "../index";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-sqlite", () => ({}));
jest.mock("@react-native-community/datetimepicker", () => ({}));

// Read during import, because mock calls are cleared before each test.
const [ReleaseRoot] = registerRootComponent.mock.lastCall;

it.each(["index.ts", "dev/index.tsx"])("imports the crypto polyfill first in %s", (path) => {
  const lines = readFileSync(join(__dirname, "..", path), "utf8").split(/\r?\n/);

  expect(lines.find((line) => line.startsWith("import "))).toBe(
    'import "react-native-get-random-values";',
  );
});

it.each(["getProduct", "purchase", "restore", "refresh"])(
  "rejects billing.%s with Unavailable in the release",
  async (method) => {
    const { billing } = ReleaseRoot().props.services;

    await expect(billing[method]()).rejects.toBeInstanceOf(Unavailable);
  },
);
