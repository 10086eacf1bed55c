import type { ActualsForm } from "@/domain/forms/actualsForm";
import type { QuoteForm } from "@/domain/forms/quoteForm";

export type DemoClient = {
  /** The fields that differ from a blank quote. */
  quote: Partial<QuoteForm>;
  /** The planned hours of the owner, then of each crew member. */
  planHours: string[];
  /** Days from today to the newest visit. A visit from today onward is not logged. */
  newestDayOffset: number;
  intervalDays: number;
  visitCount: number;
  /** What differed from the plan on the latest logged visits, newest first. The list repeats. */
  deviations: (Partial<ActualsForm> & { ownerHours?: string })[];
};

export const DEMO_CLIENTS: DemoClient[] = [
  {
    quote: {
      nickname: "Maple St",
      distance: "20",
      price: "149.75",
      notes: "Kitchen, two bathrooms and all floors.",
      privateNotes: "Bring the tall ladder.",
    },
    planHours: ["3"],
    newestDayOffset: -1,
    intervalDays: 14,
    visitCount: 13,
    deviations: [
      { ownerHours: "3.75", supplies: "14" },
      { ownerHours: "3.75" },
      { ownerHours: "3.5" },
      { ownerHours: "3.25" },
      {},
      { supplies: "8" },
      {},
      {},
      {},
      {},
      {},
      {},
      {},
    ],
  },
  {
    quote: {
      nickname: "Two beagles",
      distance: "12",
      price: "135",
      privateNotes: "Pet hair on the stairs takes longest.",
    },
    planHours: ["2.75"],
    newestDayOffset: -3,
    intervalDays: 14,
    visitCount: 9,
    deviations: [
      { ownerHours: "3.75", supplies: "15.50" },
      { ownerHours: "3.5", supplies: "13" },
      { ownerHours: "3.25" },
      { ownerHours: "3" },
      {},
      {},
      {},
      {},
      {},
    ],
  },
  {
    quote: { nickname: "Hilltop condo", distance: "8", price: "120", isCash: true },
    planHours: ["2.5"],
    newestDayOffset: -2,
    intervalDays: 7,
    visitCount: 26,
    deviations: [{ supplies: "7", tip: "10" }, {}, { ownerHours: "2.25" }, { distance: "14" }, {}],
  },
  {
    quote: {
      nickname: "Blue door",
      status: "planned",
      distance: "20",
      price: "149.75",
      notes: "Whole house, with the inside of the fridge.",
    },
    planHours: ["3"],
    newestDayOffset: 0,
    intervalDays: 14,
    visitCount: 13,
    deviations: [{ ownerHours: "2.75" }, {}, { otherCosts: "6" }, { tip: "15" }],
  },
  {
    quote: {
      nickname: "Orchard Rd",
      distance: "24",
      driveHours: "0.25",
      price: "220",
      notes: "Oven included.",
    },
    planHours: ["2.5", "2.5"],
    newestDayOffset: -4,
    intervalDays: 28,
    visitCount: 7,
    deviations: [
      { supplies: "11", distance: "26" },
      { isCash: true, tip: "20" },
      { amountReceived: "0" },
      {},
      {},
      {},
      {},
    ],
  },
  {
    quote: {
      nickname: "Cedar Court",
      distance: "16",
      supplies: "28",
      price: "420",
      notes: "Move-out clean, with cabinets and windows.",
    },
    planHours: ["4", "4", "4"],
    newestDayOffset: -19,
    intervalDays: 0,
    visitCount: 1,
    deviations: [{ ownerHours: "4.5", supplies: "34" }],
  },
  {
    quote: {
      nickname: "Lake house",
      distance: "20",
      otherCosts: "25",
      price: "265",
      notes: "Deep clean before guests arrive.",
    },
    planHours: ["5"],
    newestDayOffset: 0,
    intervalDays: 0,
    visitCount: 1,
    deviations: [],
  },
];
