import { screen } from "@testing-library/react-native";

import { findEntitlement } from "@/db/entitlementRepository";
import { listAllJobs } from "@/db/jobRepository";

import { createBillingFake } from "../dev/billingFake";
import {
  advanceTime,
  chooseMenuItem,
  enterQuote,
  fillFields,
  getButton,
  getField,
  goBack,
  openRow,
  openSettingsRow,
  openTab,
  pressButton,
  returnToForegroundAt,
} from "./support/actions";
import { PRO_ENTITLEMENT, renderApp } from "./support/renderApp";

const JOBS_AT_LIMIT = Array(20).fill({});
const STORE_UNAVAILABLE = "Store unavailable, try again online.";

describe("the free limit", () => {
  it("restarts when the month rolls over in the background", async () => {
    await renderApp({ jobs: JOBS_AT_LIMIT, billingMode: "offline" });
    expect(screen.getByText("20 of 20 saved this month")).toBeOnTheScreen();

    await returnToForegroundAt("2027-02-01T00:00:00-06:00");

    expect(screen.getByText("0 of 20 saved this month")).toBeOnTheScreen();
  });

  it("frees a slot when a job is deleted", async () => {
    await renderApp({ jobs: JOBS_AT_LIMIT });
    await openRow();
    await chooseMenuItem("Delete job");

    await enterQuote();
    await pressButton("Save");

    expect(screen.getByText("Job saved")).toBeOnTheScreen();
  });

  it("returns to the draft after a purchase, ready to save", async () => {
    const { database } = await renderApp({ jobs: JOBS_AT_LIMIT });
    await enterQuote();
    await pressButton("Save");

    await pressButton("Subscribe");
    await pressButton("Save");

    expect(listAllJobs(database)).toHaveLength(21);
  });

  it("keeps a repeat as the draft", async () => {
    await renderApp({ jobs: JOBS_AT_LIMIT });
    await openRow();

    await pressButton("Repeat job");
    await pressButton("Subscribe");

    expect(getField("Your price")).toHaveDisplayValue("149.75");
  });

  it("leaves jobs editable after Pro has expired", async () => {
    await renderApp({
      jobs: Array(25).fill({}),
      entitlement: { ...PRO_ENTITLEMENT, expiresAt: "2027-01-10T00:00:00.000Z" },
    });
    await openRow();

    await pressButton("Edit");
    await fillFields({ "Your price": "160" });
    await pressButton("Save");

    expect(screen.getByLabelText(/^Revenue: Plan \$160.00/)).toBeOnTheScreen();
  });
});

describe("the cached entitlement", () => {
  const entitlement = { ...PRO_ENTITLEMENT, expiresAt: "2027-01-27T12:00:00.000Z" };

  it.each([
    ["2027-01-30T12:00:00.000Z", "Cleanworth Pro"],
    ["2027-01-30T12:00:00.001Z", "Free plan"],
  ])("is read offline at %s as %s", async (time, expected) => {
    await renderApp({ entitlement, billingMode: "offline" });
    await openTab("Settings");

    await returnToForegroundAt(time);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it("is replaced by the store's answer at launch", async () => {
    const { database } = await renderApp({
      entitlement,
      services: { billing: createBillingFake(null) },
    });

    expect(findEntitlement(database).isPro).toBe(false);
  });

  it("is replaced by the store's answer on foreground", async () => {
    const { database, billing } = await renderApp();
    await billing.purchase("cleanworth_pro_monthly");

    await returnToForegroundAt("2027-01-27T12:00:00Z");

    expect(findEntitlement(database).isPro).toBe(true);
  });
});

describe("Upgrade", () => {
  async function openUpgrade(billingMode) {
    const app = await renderApp({ billingMode });
    await openTab("Settings");
    await pressButton("Go Pro");
    return app;
  }

  it("shows the store's price", async () => {
    await openUpgrade("succeed");

    expect(screen.getByText("$4.99")).toBeOnTheScreen();
  });

  it("changes nothing when the purchase is cancelled", async () => {
    const { database } = await openUpgrade("refuse");

    await pressButton("Subscribe");

    expect(findEntitlement(database).isPro).toBe(false);
    expect(getButton("Subscribe")).toBeEnabled();
    expect(screen.queryByText(STORE_UNAVAILABLE)).toBeNull();
  });

  it("treats 10 seconds without an answer as offline", async () => {
    await openUpgrade("slow");

    await pressButton("Subscribe");
    await advanceTime(9500);
    expect(getButton("Subscribe")).toBeBusy();
    await advanceTime(500);

    expect(screen.getByText(STORE_UNAVAILABLE)).toBeOnTheScreen();
  });

  it("closes on return from Terms when a late purchase succeeded meanwhile", async () => {
    await openUpgrade("slow");
    await pressButton("Subscribe");
    await pressButton("Terms");

    await advanceTime(15_000);
    await goBack();

    expect(screen.getByText("Unlimited jobs, insights and quote PDFs")).toBeOnTheScreen();
  });

  it("applies a purchase that succeeds after the timeout", async () => {
    await openUpgrade("slow");

    await pressButton("Subscribe");
    await advanceTime(15_000);

    expect(screen.getByText("Unlimited jobs, insights and quote PDFs")).toBeOnTheScreen();
    expect(screen.queryByText(STORE_UNAVAILABLE)).toBeNull();
  });
});

describe("Settings", () => {
  it("restores a purchase", async () => {
    const { billing } = await renderApp();
    await billing.purchase("cleanworth_pro_monthly");

    await openSettingsRow("Restore purchases");

    expect(screen.getByText("Cleanworth Pro")).toBeOnTheScreen();
  });

  it.each([
    ["succeed", "No purchase to restore on this store account."],
    ["offline", STORE_UNAVAILABLE],
  ])("explains a restore without a result in %s mode", async (billingMode, message) => {
    await renderApp({ billingMode });

    await openSettingsRow("Restore purchases");

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it("opens the store's subscription page", async () => {
    const { openSubscriptionSettings } = await renderApp();

    await openSettingsRow("Manage subscription");

    expect(openSubscriptionSettings).toHaveBeenCalledTimes(1);
  });
});
