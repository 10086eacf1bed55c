import { screen } from "@testing-library/react-native";

import { listClients } from "@/db/clientRepository";
import { listAllJobs } from "@/db/jobRepository";

import { chooseMenuItem, fillFields, getButton, openRow, pressButton } from "./support/actions";
import { buildBusiness, buildLaborLine, CREW_MEMBER, OWNER } from "./support/builders";
import { LOCALES } from "./support/device";
import { renderApp } from "./support/renderApp";

const BUSINESS_AFTER_RAISE = buildBusiness({
  workers: [{ ...OWNER, hourlyRate: 3400 }, CREW_MEMBER],
  mileageRate: "70",
});

async function openJob(job = {}, options = {}) {
  const app = await renderApp({ jobs: [job], ...options });
  await openRow();
  return app;
}

it.each([
  [{ hours: ["3.75"] }, "Took 45 min longer"],
  [{ actualSupplies: 1400 }, "$14.00 instead of $10.00"],
  [{ actualDistance: "31.5" }, "31.5 mi instead of 20 mi"],
  [{ amountReceived: 0, actualFee: 0 }, "$0.00 instead of $149.75"],
  [{ actualSupplies: 1100, actualOther: 100 }, "They added up to the shortfall"],
])("explains actuals of %j as: %s", async (actuals, expected) => {
  await openJob({ actuals });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

describe("status", () => {
  it("marks a quote as planned", async () => {
    const { database } = await openJob({ status: "quote" });

    await pressButton("Mark as planned");

    expect(listAllJobs(database)[0].status).toBe("planned");
  });

  it("marks a planned job as a quote", async () => {
    const { database } = await openJob();

    await chooseMenuItem("Mark as quote");

    expect(listAllJobs(database)[0].status).toBe("quote");
  });

  it("returns to the earlier status when Went as planned is undone", async () => {
    const { database } = await openJob({ status: "quote" });
    await pressButton("Went as planned");

    await pressButton("Undo");

    expect(listAllJobs(database)).toMatchObject([{ status: "quote", amountReceived: null }]);
  });

  it("keeps a worker without hours when Went as planned is undone", async () => {
    const { database } = await openJob({
      laborLines: [buildLaborLine(OWNER, "0"), buildLaborLine(CREW_MEMBER, "2")],
    });
    await pressButton("Went as planned");

    await pressButton("Undo");

    expect(listAllJobs(database)[0].laborLines).toHaveLength(2);
  });

  it("returns to Planned when the actuals are cleared", async () => {
    const { database } = await openJob({ status: "quote", actuals: {} });

    await chooseMenuItem("Clear actuals");

    expect(listAllJobs(database)).toMatchObject([
      { status: "planned", loggedAt: null, laborLines: [{ actualHours: null }] },
    ]);
  });
});

describe("deleting", () => {
  it("removes the job after confirmation", async () => {
    await openJob();

    await chooseMenuItem("Delete job");

    expect(screen.getByText("No jobs yet — price your first clean.")).toBeOnTheScreen();
  });

  it("keeps the job when cancelled", async () => {
    const { database, dialogs } = await openJob();
    dialogs.confirm.mockResolvedValue(false);

    await chooseMenuItem("Delete job");

    expect(listAllJobs(database)).toHaveLength(1);
  });
});

describe("Repeat job", () => {
  it("creates one job on a double tap", async () => {
    const { database } = await openJob();

    await pressButton("Repeat job");
    await pressButton("Repeat job");

    expect(listAllJobs(database)).toHaveLength(2);
  });

  it("deletes the copy and shows the original on Undo", async () => {
    const { database } = await openJob();
    await pressButton("Repeat job");

    await pressButton("Undo");

    expect(listAllJobs(database)).toHaveLength(1);
    expect(screen.getByText("Wednesday, January 20")).toBeOnTheScreen();
  });

  it("uses today's rates, and says so", async () => {
    const { database } = await openJob({}, { business: BUSINESS_AFTER_RAISE });

    await pressButton("Repeat job");

    expect(listAllJobs(database)[0]).toMatchObject({
      quotedPrice: 14975,
      mileageRate: "70",
      laborLines: [{ rateSnapshot: 3400 }],
    });
    expect(screen.getByText(/This copy uses today’s rates/)).toBeOnTheScreen();
  });

  it("keeps an archived worker on the copy", async () => {
    const business = buildBusiness({ workers: [OWNER, { ...CREW_MEMBER, archived: true }] });
    const { database } = await openJob(
      { laborLines: [buildLaborLine(CREW_MEMBER, "3")] },
      { business },
    );

    await pressButton("Repeat job");

    expect(listAllJobs(database)[0]).toMatchObject({
      status: "quote",
      laborLines: [{ workerId: CREW_MEMBER.id }],
    });
  });

  it("leaves out a worker who was not planned", async () => {
    const { database } = await openJob({
      laborLines: [buildLaborLine(OWNER, "3"), buildLaborLine(CREW_MEMBER, "0")],
      actuals: { hours: ["2", "2"] },
    });

    await pressButton("Repeat job");

    expect(listAllJobs(database)[0].laborLines).toMatchObject([{ workerId: OWNER.id }]);
  });

  it("points out a newer job's price", async () => {
    await renderApp({ jobs: [{ date: "2027-01-06" }, { quotedPrice: 18000 }] });
    await pressButton(/January 6/);

    await pressButton("Repeat job");

    expect(screen.getByText("A newer job for this client is priced at $180.00.")).toBeOnTheScreen();
  });
});

describe("Edit", () => {
  it("applies today's rates on request", async () => {
    const { database } = await openJob({}, { business: BUSINESS_AFTER_RAISE });
    await pressButton("Edit");

    await pressButton("Use today’s rates");
    await pressButton("Save");

    expect(listAllJobs(database)).toMatchObject([
      { mileageRate: "70", laborLines: [{ rateSnapshot: 3400 }] },
    ]);
  });

  it("can remove only the workers who have no logged hours", async () => {
    await openJob({
      laborLines: [buildLaborLine(OWNER, "2"), buildLaborLine(CREW_MEMBER, "2")],
      actuals: { hours: ["0", "4"] },
    });
    await pressButton("Edit");

    await pressButton("Remove");

    expect(getButton(/^(You|Weekday crew)$/)).toHaveAccessibleName("You");
  });

  it.each(["Maple Ave", "MAPLE ST"])(
    "leaves one client after the nickname is corrected to %s",
    async (nickname) => {
      const { database } = await openJob();
      await pressButton("Edit");

      await fillFields({ "Client nickname, on the quote": nickname });
      await pressButton("Save");

      expect(listClients(database)).toMatchObject([{ nickname }]);
    },
  );
});

describe.each(["unitedStates", "germany"])("saving unchanged with the locale %s", (localeName) => {
  const job = {
    quotedPrice: 123456,
    mileageRate: "72.5",
    feePercent: "2.9",
    planDistance: "1200",
    planDriveHours: "0.33",
    laborLines: [buildLaborLine(OWNER, "2.25"), buildLaborLine(CREW_MEMBER, "1.5")],
    actuals: { hours: ["2.33", "0"], actualSupplies: 100000, actualFee: 317, tipAmount: 550 },
  };

  it.each(["Edit", "Edit actuals"])("changes no figure in %s", async (buttonName) => {
    const { database } = await openJob(job, {
      locale: LOCALES[localeName],
      business: BUSINESS_AFTER_RAISE,
    });
    const [jobBefore] = listAllJobs(database);

    await pressButton(buttonName);
    await pressButton("Save");

    expect(listAllJobs(database)).toEqual([
      { ...jobBefore, updatedAt: expect.not.stringMatching(jobBefore.updatedAt) },
    ]);
  });
});

it("texts the five facts of a quote, and not the private note", async () => {
  const { sharing } = await openJob({ notes: "Oven included", privateNotes: "Gate code 4821" });

  await pressButton("Text quote");

  expect(sharing.shareText).toHaveBeenCalledWith(
    "Cleaning quote for Maple St\nDate: January 20, 2027\nPrice: $149.75\n\nOven included\n\nBright Side Cleaning",
  );
});

it("texts the quote in Spanish on a Spanish phone", async () => {
  const { sharing } = await openJob({}, { locale: LOCALES.spanishInUnitedStates });

  await pressButton("Mensaje");

  expect(sharing.shareText).toHaveBeenCalledWith(
    "Cotización de limpieza para Maple St\nFecha: 20 de enero de 2027\nPrecio: $149.75\n\nBright Side Cleaning",
  );
});

it("texts a nickname that looks like a placeholder as typed", async () => {
  const { sharing } = await renderApp({ jobs: [{ nickname: "{{price}} $& $t(tabs.Jobs)" }] });
  await pressButton(/Planned, \$149.75/);

  await pressButton("Text quote");

  expect(sharing.shareText.mock.lastCall[0]).toContain(
    "for {{price}} $& $t(tabs.Jobs)\nDate: January 20, 2027\nPrice: $149.75",
  );
});
