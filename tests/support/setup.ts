import { format } from "node:util";

let consoleMessages = [];

beforeEach(() => {
  setTimeZone("America/Chicago");
  jest.useFakeTimers({ now: new Date("2027-01-26T15:41:00Z") });
  jest.clearAllMocks();

  consoleMessages = [];
  for (const level of ["warn", "error"]) {
    jest
      .spyOn(console, level)
      .mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
});

// A test fails when the code under test logs a warning or an error.
afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
