import { CURRENCIES } from "@/lib/currencies";

import { CURRENCY_NAMES } from "./currencyNames";
import { en } from "./en";
import { es } from "./es";
import { selectLanguage } from "./i18n";

function extractPlaceholders(translations) {
  const listPlaceholders = (_key, value) =>
    typeof value === "string" ? (value.match(/{{\w+}}|<\/?b>/g) ?? []).sort().join() : value;
  return JSON.parse(JSON.stringify(translations, listPlaceholders));
}

it("has the same placeholders in Spanish as in English", () => {
  expect(extractPlaceholders(es)).toEqual(extractPlaceholders(en));
});

it("names every currency", () => {
  expect(Object.keys(CURRENCY_NAMES)).toEqual(CURRENCIES.map(({ code }) => code));
});

it.each([
  [["es"], "es"],
  [["ca", "es", "en"], "es"],
  [["de", null], "en"],
])("selects for device languages %j the language %s", (languageCodes, expected) => {
  expect(selectLanguage(languageCodes)).toBe(expected);
});
