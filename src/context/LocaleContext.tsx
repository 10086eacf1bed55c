import { useLocales } from "expo-localization";
import { useMemo, type PropsWithChildren } from "react";
import { I18nextProvider } from "react-i18next";

import { createI18n, selectLanguage } from "@/i18n/i18n";

import { createRequiredContext } from "./createRequiredContext";

type DeviceLocale = {
  regionCode: string | null;
  currencyCode: string | null;
  decimalSeparator: string;
  numberLocale: string;
  /** Uses the app's language, so that month names match the text around them. */
  dateLocale: string;
};

const [LocaleContext, useDeviceLocale] = createRequiredContext<DeviceLocale>("LocaleContext");

export { useDeviceLocale };

export function LocaleProvider({ children }: PropsWithChildren) {
  const locales = useLocales();
  const language = selectLanguage(locales.map((locale) => locale.languageCode));
  const i18n = useMemo(() => createI18n(language), [language]);

  const deviceLocale = useMemo(() => {
    const [{ languageCode, regionCode, currencyCode, decimalSeparator }] = locales;
    // On iOS the region setting is independent of the region in languageTag.
    const regionSuffix = regionCode ? `-${regionCode}` : "";
    return {
      regionCode,
      currencyCode,
      decimalSeparator: decimalSeparator ?? ".",
      numberLocale: (languageCode ?? language) + regionSuffix,
      dateLocale: language + regionSuffix,
    };
  }, [locales, language]);

  return (
    <LocaleContext value={deviceLocale}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LocaleContext>
  );
}
