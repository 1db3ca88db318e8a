import { type Calendar, getCalendars, getLocales, type Locale } from 'expo-localization';

import { getDeviceLocale } from './getDeviceLocale';

jest.mock('expo-localization');

function setLocales(...locales: Partial<Locale>[]): void {
  jest.mocked(getLocales).mockReturnValue(locales as [Locale, ...Locale[]]);
}

beforeEach(() => {
  const calendar = { uses24hourClock: false, timeZone: 'America/Denver' } as Calendar;
  jest.mocked(getCalendars).mockReturnValue([calendar]);
});

test('reads the settings of a phone in the United States', () => {
  setLocales({
    languageCode: 'en',
    regionCode: 'US',
    measurementSystem: 'us',
    temperatureUnit: 'fahrenheit',
  });

  expect(getDeviceLocale()).toEqual({
    language: 'en',
    formatLocale: 'en-US',
    regionCode: 'US',
    usesFeet: true,
    usesFahrenheit: true,
    uses24HourClock: false,
    timeZone: 'America/Denver',
  });
});

test('selects the first supported language', () => {
  setLocales({ languageCode: 'qu' }, { languageCode: 'es' }, { languageCode: 'en' });

  expect(getDeviceLocale().language).toBe('es');
});

test('uses English with the device region when no language is supported', () => {
  setLocales({ languageCode: 'de', regionCode: 'CH' });

  expect(getDeviceLocale()).toMatchObject({ language: 'en', formatLocale: 'en-CH' });
});

test('takes the region and units from the first locale that has a region', () => {
  setLocales(
    { languageCode: 'en', regionCode: null, measurementSystem: 'us' },
    { languageCode: 'es', regionCode: 'MX', measurementSystem: 'metric' },
  );

  expect(getDeviceLocale()).toMatchObject({ formatLocale: 'en-MX', usesFeet: false });
});

test.each([
  { deviceRegion: 'CO', formatLocale: 'es-CO', regionCode: 'CO' },
  { deviceRegion: 'mx', formatLocale: 'es-MX', regionCode: 'MX' },
  { deviceRegion: '419', formatLocale: 'es-419', regionCode: null },
  { deviceRegion: 'EEA', formatLocale: 'es', regionCode: null },
  { deviceRegion: '', formatLocale: 'es', regionCode: null },
  { deviceRegion: null, formatLocale: 'es', regionCode: null },
])('formats with $formatLocale for the region "$deviceRegion"', ({ deviceRegion, ...expected }) => {
  setLocales({ languageCode: 'es', regionCode: deviceRegion });

  expect(getDeviceLocale()).toMatchObject(expected);
});

test.each(['uk', 'metric', null] as const)(
  'uses metres for the measurement system %s',
  (measurementSystem) => {
    setLocales({ measurementSystem });

    expect(getDeviceLocale().usesFeet).toBe(false);
  },
);

test.each(['celsius', null] as const)(
  'uses Celsius for the temperature unit %s',
  (temperatureUnit) => {
    setLocales({ measurementSystem: 'us', temperatureUnit });

    expect(getDeviceLocale().usesFahrenheit).toBe(false);
  },
);
