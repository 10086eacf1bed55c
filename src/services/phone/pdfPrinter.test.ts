import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";

import { pdfPrinter } from "./pdfPrinter";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));

const HTML = "<head></head>";
const temporaryFile = new File(Paths.cache, "printed.pdf");

beforeEach(() => {
  printToFileAsync.mockResolvedValue({ uri: temporaryFile.uri, base64: "JVBERi0=" });
});

it("resolves to the PDF in base64", async () => {
  expect(await pdfPrinter.printHtml(HTML, "letter")).toBe("JVBERi0=");
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ base64: true }));
});

it.each([
  ["letter", 612, 792],
  ["a4", 595, 842],
])("prints %s at %i by %i points", async (paperSize, width, height) => {
  await pdfPrinter.printHtml(HTML, paperSize);

  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width, height }));
});

it("sets the margins once: as an option on iOS and as CSS on Android", async () => {
  await pdfPrinter.printHtml(HTML, "letter");

  const [{ html, margins }] = printToFileAsync.mock.lastCall;
  expect({ html, margins }).toEqual(
    Platform.select({
      ios: { html: "<head></head>", margins: { top: 54, right: 54, bottom: 54, left: 54 } },
      android: { html: "<head><style>@page { margin: 54pt; }</style></head>" },
    }),
  );
});

it("deletes the temporary file of expo-print", async () => {
  temporaryFile.write("%PDF-");

  await pdfPrinter.printHtml(HTML, "letter");

  expect(temporaryFile.exists).toBe(false);
});

it("rejects when the result has no base64", async () => {
  printToFileAsync.mockResolvedValue({ uri: temporaryFile.uri });

  await expect(pdfPrinter.printHtml(HTML, "letter")).rejects.toThrow("returned no base64");
});

it("times out after 20 seconds", async () => {
  printToFileAsync.mockReturnValue(new Promise(() => {}));
  const result = pdfPrinter.printHtml(HTML, "letter");

  jest.advanceTimersByTime(20_000);

  await expect(result).rejects.toThrow("timeoutMs 20000");
});
