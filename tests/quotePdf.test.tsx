import { screen } from "@testing-library/react-native";

import { getField, openRow, pressButton } from "./support/actions";
import { buildBusiness } from "./support/builders";
import { LOCALES } from "./support/device";
import { PRO_ENTITLEMENT, renderApp } from "./support/renderApp";

async function openJob(options = {}) {
  const app = await renderApp({
    jobs: [{ nickname: "Apt 4/B" }],
    entitlement: PRO_ENTITLEMENT,
    ...options,
  });
  await openRow("Apt 4/B");
  return app;
}

it("opens Upgrade for a free user", async () => {
  await openJob({ entitlement: null });

  await pressButton("Quote PDF, needs Pro");

  expect(screen.getByRole("header", { name: "Cleanworth Pro" })).toBeOnTheScreen();
});

it("shares the PDF under a readable name", async () => {
  const { sharing } = await openJob();

  await pressButton("Quote PDF");

  expect(sharing.shareFile).toHaveBeenCalledWith({
    name: "Quote Apt 4 B 2027-01-20.pdf",
    mimeType: "application/pdf",
    content: "JVBERi0=",
    encoding: "base64",
  });
});

it.each([
  ["unitedStates", "letter"],
  ["germany", "a4"],
])("prints for the locale %s on %s paper", async (localeName, expected) => {
  const { pdfPrinter } = await openJob({ locale: LOCALES[localeName] });

  await pressButton("Quote PDF");

  expect(pdfPrinter.printHtml.mock.lastCall[1]).toBe(expected);
});

it("asks for the business name first", async () => {
  const { pdfPrinter } = await openJob({ business: buildBusiness({ businessName: "" }) });

  await pressButton("Quote PDF");

  expect(getField("Business name")).toBeOnTheScreen();
  expect(pdfPrinter.printHtml).not.toHaveBeenCalled();
});

it("shows an error and shares nothing when printing fails", async () => {
  const { pdfPrinter, sharing } = await openJob();
  pdfPrinter.printHtml.mockRejectedValue(new Error("Rendering failed"));

  await pressButton("Quote PDF");

  expect(screen.getByText("Could not make the PDF. Try again.")).toBeOnTheScreen();
  expect(sharing.shareFile).not.toHaveBeenCalled();
});

it("prints in Spanish on a Spanish phone", async () => {
  const { pdfPrinter } = await openJob({ locale: LOCALES.spanishInUnitedStates });

  await pressButton("Enviar PDF");

  expect(pdfPrinter.printHtml.mock.lastCall[0]).toContain(
    "<h2>Fecha del trabajo</h2><p>20 de enero de 2027</p>",
  );
});
