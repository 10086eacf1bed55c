// Hermes has no Intl.PluralRules, which i18next requires.
import "intl-pluralrules";

import { createInstance, type i18n } from "i18next";

import { en } from "./en";
import { es } from "./es";

const RESOURCES = { en: { translation: en }, es: { translation: es } };

/** Returns the first of the device's languageCodes that the app is translated into. */
export function selectLanguage(languageCodes: (string | null)[]): string {
  return languageCodes.find((code) => code !== null && code in RESOURCES) ?? "en";
}

export function createI18n(language: string): i18n {
  const instance = createInstance({
    resources: RESOURCES,
    lng: language,
    fallbackLng: "en",
    initAsync: false,
    // Text components need no escaping, and the quote template escapes its own input.
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
}
