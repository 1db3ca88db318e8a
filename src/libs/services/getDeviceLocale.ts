import { getCalendars, getLocales } from 'expo-localization';

import { type DeviceLocale, type Language, LANGUAGES } from '../../types/device';

const COUNTRY_CODE_PATTERN = /^[A-Z]{2}$/;
/** A country code, or a numeric area code such as 419 (Latin America). */
const REGION_SUBTAG_PATTERN = /^([A-Z]{2}|\d{3})$/;

function isSupportedLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [calendar] = getCalendars();
  const language = locales.map((locale) => locale.languageCode).find(isSupportedLanguage) ?? 'en';
  // Android lists a per-app language first, and it can lack a region.
  const regionalLocale = locales.find((locale) => locale.regionCode) ?? locales[0];
  // Xiaomi phones report a vendor property here, which need not be a valid subtag.
  const region = regionalLocale.regionCode?.toUpperCase() ?? '';

  return {
    language,
    formatLocale: REGION_SUBTAG_PATTERN.test(region) ? `${language}-${region}` : language,
    regionCode: COUNTRY_CODE_PATTERN.test(region) ? region : null,
    // The `uk` system has miles for distances, but metres for altitudes.
    usesFeet: regionalLocale.measurementSystem === 'us',
    usesFahrenheit: regionalLocale.temperatureUnit === 'fahrenheit',
    uses24HourClock: calendar.uses24hourClock,
    timeZone: calendar.timeZone,
  };
}
