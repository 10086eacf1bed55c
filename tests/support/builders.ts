import { applyActuals, createJob, getPlannedActuals } from "@/domain/jobTransitions";

export const OWNER = {
  id: "00000000-0000-4000-8000-000000000001",
  name: "Owner",
  hourlyRate: 3000,
  isOwner: true,
  archived: false,
};
export const CREW_MEMBER = {
  id: "00000000-0000-4000-8000-000000000002",
  name: "Weekday crew",
  hourlyRate: 1800,
  isOwner: false,
  archived: false,
};

export const US_FORMAT = { decimalSeparator: ".", currencyDigits: 2 };

export function buildBusiness({ workers = [OWNER, CREW_MEMBER], ...settings } = {}) {
  return {
    workers,
    settings: {
      businessName: "Bright Side Cleaning",
      currency: "USD",
      distanceUnit: "mi",
      suppliesPerJob: 1000,
      mileageRate: "50",
      overheadPerJob: 500,
      driveHoursPerJob: "0",
      payrollBurdenPercent: "0",
      feePercent: "3",
      fixedFee: 30,
      targetMarginPercent: "20",
      disclaimerSeen: true,
      ...settings,
    },
  };
}

export function buildLaborLine(worker, planHours) {
  return { workerId: worker.id, rateSnapshot: worker.hourlyRate, planHours };
}

/** The default has a cost of 115.00, a price of 149.75, a fee of 4.79 and a profit of 29.96. */
export function buildQuote(overrides = {}) {
  return {
    status: "planned",
    date: "2027-01-20",
    notes: "",
    privateNotes: "",
    sourceJobId: null,
    quotedPrice: 14975,
    laborLines: [buildLaborLine(OWNER, "3")],
    planSupplies: 1000,
    planDistance: "20",
    planDriveHours: "0",
    planOverhead: 500,
    planOther: 0,
    feePercent: "3",
    fixedFee: 30,
    targetMarginPercent: "20",
    distanceUnit: "mi",
    mileageRate: "50",
    ...overrides,
  };
}

/** Returns the planned actuals of job with changes. hours lists the actual hours by labor line. */
export function buildActuals(job, { hours = [], ...changes }) {
  const actuals = getPlannedActuals(job);
  const laborLines = actuals.laborLines.map((line, index) => ({
    ...line,
    actualHours: hours[index] ?? line.actualHours,
  }));
  return { ...actuals, laborLines, ...changes };
}

export function buildJob(overrides = {}) {
  return createJob(buildQuote(overrides), "client-id", new Date());
}

export function buildLoggedJob(actualChanges = {}, quoteOverrides = {}) {
  const job = buildJob(quoteOverrides);
  return applyActuals(job, buildActuals(job, actualChanges), new Date());
}
