import { createBackup } from "@/db/backupRepository";
import { createId } from "@/lib/id";

import { DEMO_CLIENTS } from "../../dev/demoClients";
import { writeDemoData } from "../../dev/demoData";
import { createMemoryDatabase } from "../../dev/memoryDatabase";

export const START_TIME = new Date("2027-01-26T15:41:00Z");

/** Turns a price of 149.75 into about 1,234,500. */
export const LONGEST_AMOUNT_FACTOR = 8244;

const AMOUNT_KEY =
  /(Price|Supplies|Overhead|Other|Fee|Received|Amount|PerJob|hourlyRate|Snapshot)$/;
const NAME_SUFFIX =
  " Residencial Los Álamos del Valle, torre norte, limpieza profesional y de mudanzas";
const MAX_LENGTH_BY_KEY = { nickname: 40, name: 40, businessName: 80 };

/** Returns a client whose weekly 3-hour visits, priced at 149.75, had deviations, newest first. */
export function buildClient(nickname, deviations, overrides = {}) {
  return {
    planHours: ["3"],
    newestDayOffset: -2,
    intervalDays: 7,
    visitCount: deviations.length,
    deviations,
    ...overrides,
    quote: { nickname, distance: "20", price: "149.75", ...overrides.quote },
  };
}

/** Returns a backup of clients, with one archived crew member and one client who has no jobs. */
export async function buildBackup(clients = DEMO_CLIENTS) {
  const database = await createMemoryDatabase();
  writeDemoData(database, START_TIME, clients);
  const backup = createBackup(database, START_TIME);
  backup.workers.push({
    id: createId(),
    name: "Summer crew",
    hourlyRate: 1600,
    isOwner: false,
    archived: true,
  });
  backup.clients.push({ id: createId(), nickname: "Corner flat", createdAt: backup.exportedAt });
  return backup;
}

/** A JSON.stringify replacer that gives a backup the longest names, amounts and currency prefix. */
export function replaceWithLongestValue(key, value) {
  if (key === "currency") return "CAD";
  if (key === "mileageRate") return String(Number(value) * LONGEST_AMOUNT_FACTOR);
  if (key in MAX_LENGTH_BY_KEY) {
    return (value + NAME_SUFFIX).slice(0, MAX_LENGTH_BY_KEY[key]).trim();
  }
  return typeof value === "number" && AMOUNT_KEY.test(key) ? value * LONGEST_AMOUNT_FACTOR : value;
}
