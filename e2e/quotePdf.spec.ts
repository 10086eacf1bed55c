import { expect, test } from "@playwright/test";

import { buildQuoteHtml } from "@/documents/quoteHtml";
import { createI18n } from "@/i18n/i18n";
import { addPageRule } from "@/services/paper";

const NOTES_BY_SHAPE = {
  prose: '<b>&" Kitchen, two bathrooms and all floors, with the inside of the oven. '
    .repeat(7)
    .slice(0, 500),
  "short lines": "Oven\n".repeat(100).trim(),
  "wide letters after line breaks": "W\n".repeat(9) + "W".repeat(482),
};

for (const format of ["Letter", "A4"]) {
  for (const [shape, notes] of Object.entries(NOTES_BY_SHAPE)) {
    test(`the longest quote prints on one ${format} page, with ${shape} as notes`, async ({
      page,
    }, testInfo) => {
      const facts = {
        businessName:
          'Bright Side <b>&" Residential Cleaning and Move-Out Specialists of Greater Spring',
        nickname: 'The <b>&" house with the big blue door 2',
        date: "September 22, 2027",
        notes,
        price: "CA$1,234,567.89",
      };
      await page.setContent(addPageRule(buildQuoteHtml(facts, createI18n("en").t)));

      const pdf = await page.pdf({ format, path: testInfo.outputPath("quote.pdf") });

      expect(pdf.toString("latin1").match(/\/Type \/Page\b/g)).toHaveLength(1);
    });
  }
}
