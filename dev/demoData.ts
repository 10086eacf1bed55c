import { addDays } from "date-fns/addDays";

import { saveBusiness } from "@/db/businessRepository";
import type { Database } from "@/db/database";
import { insertJob, logJob } from "@/db/jobRepository";
import type { Business } from "@/domain/business";
import { createActualsForm, evaluateActualsForm } from "@/domain/forms/actualsForm";
import { createBlankQuoteForm, evaluateQuoteForm } from "@/domain/forms/quoteForm";
import type { Job } from "@/domain/job";
import { getCalendarDate } from "@/lib/calendar";
import { createId } from "@/lib/id";

import { DEMO_CLIENTS, type DemoClient } from "./demoClients";

export const FIELD_FORMAT = { decimalSeparator: ".", currencyDigits: 2 };

export function createDemoBusiness(): Business {
  return {
    settings: {
      businessName: "Bright Side Cleaning",
      currency: "USD",
      distanceUnit: "mi",
      suppliesPerJob: 1000,
      mileageRate: "50",
      overheadPerJob: 500,
      driveHoursPerJob: "0",
      payrollBurdenPercent: "12.5",
      feePercent: "3",
      fixedFee: 30,
      targetMarginPercent: "20",
      disclaimerSeen: true,
    },
    workers: [
      { id: createId(), name: "Owner", hourlyRate: 3000, isOwner: true, archived: false },
      { id: createId(), name: "Weekday crew", hourlyRate: 1850, isOwner: false, archived: false },
      { id: createId(), name: "Weekend crew", hourlyRate: 1700, isOwner: false, archived: false },
    ],
  };
}

function saveVisit(database: Database, business: Business, client: DemoClient, time: Date): Job {
  const form = {
    ...createBlankQuoteForm(business, getCalendarDate(time), FIELD_FORMAT),
    ...client.quote,
    laborLines: business.workers.flatMap(({ id }, index) => {
      const hours = client.planHours[index];
      return hours ? [{ workerId: id, hours }] : [];
    }),
  };
  const result = insertJob(
    database,
    evaluateQuoteForm(form, business, null, FIELD_FORMAT),
    time,
    null,
  );
  if (!result.ok) throw new Error(`insertJob failed with ${result.error}`);
  return result.value;
}

function logVisit(
  database: Database,
  business: Business,
  job: Job,
  { ownerHours, ...changes }: DemoClient["deviations"][number],
): void {
  const form = { ...createActualsForm(job, business.settings, FIELD_FORMAT), ...changes };
  const laborLines = form.laborLines.map((line, index) =>
    index === 0 && ownerHours ? { ...line, hours: ownerHours } : line,
  );
  const { actuals } = evaluateActualsForm({ ...form, laborLines }, job, business, FIELD_FORMAT);
  logJob(database, job.id, actuals, new Date(job.createdAt));
}

/** Fills an empty database with six months of jobs that end at now, through the app's own forms. */
export function writeDemoData(database: Database, now: Date, clients = DEMO_CLIENTS): void {
  const business = createDemoBusiness();
  saveBusiness(database, business, now);

  for (const client of clients) {
    const { newestDayOffset, intervalDays, visitCount, deviations } = client;
    const jobs = Array.from({ length: visitCount }, (_, index) =>
      saveVisit(database, business, client, addDays(now, newestDayOffset - index * intervalDays)),
    );
    jobs
      .filter((job) => job.date < getCalendarDate(now))
      .forEach((job, index) =>
        logVisit(database, business, job, deviations[index % deviations.length] ?? {}),
      );
  }
}
