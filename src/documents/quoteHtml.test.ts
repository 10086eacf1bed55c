import { createI18n } from "@/i18n/i18n";

import { buildQuoteHtml } from "./quoteHtml";

const FACTS = {
  businessName: "Bright Side",
  nickname: "Maple St",
  date: "January 20, 2027",
  notes: "",
  price: "$149.75",
};

const { t } = createI18n("en");

it.each(["businessName", "nickname", "notes"])("escapes markup in %s", (field) => {
  expect(buildQuoteHtml({ ...FACTS, [field]: '<b>&"' }, t)).toContain("&lt;b&gt;&amp;&quot;");
});

it("omits the notes heading when there are no notes", () => {
  expect(buildQuoteHtml(FACTS, t)).not.toContain("Notes");
});

it("keeps the line breaks of short notes", () => {
  expect(buildQuoteHtml({ ...FACTS, notes: "Oven\nFridge" }, t)).toContain("Oven\nFridge");
});
