import { createFormatters } from './createFormatters';
import type { DeviceLocale } from '../types/device';

const NOW_MS = Date.parse('2027-01-09T19:05:00Z');

const BRITISH_LOCALE: DeviceLocale = {
  language: 'en',
  formatLocale: 'en-GB',
  regionCode: 'GB',
  usesFeet: false,
  usesFahrenheit: false,
  uses24HourClock: null,
  timeZone: 'UTC',
};
const AMERICAN_LOCALE: DeviceLocale = { ...BRITISH_LOCALE, formatLocale: 'en-US' };

const british = createFormatters(BRITISH_LOCALE, 'C', 'm');
const american = createFormatters(AMERICAN_LOCALE, 'F', 'ft');
const colombian = createFormatters({ ...BRITISH_LOCALE, formatLocale: 'es-CO' }, 'C', 'm');

describe('formatAltitude', () => {
  test('rounds to whole metres and groups thousands', () => {
    expect(british.formatAltitude(1609.344)).toBe('1,609\u00A0m');
  });

  test('converts to feet', () => {
    expect(american.formatAltitude(1609.344)).toBe('5,280\u00A0ft');
  });

  test('an explicit unit overrides the setting', () => {
    expect(british.formatAltitude(6000, 'ft')).toBe('19,685\u00A0ft');
  });

  test('uses a Unicode minus below sea level', () => {
    expect(american.formatAltitude(-400)).toBe('−1,312\u00A0ft');
  });

  test('shows no sign on a negative altitude that rounds to 0', () => {
    expect(british.formatAltitude(-0.3)).toBe('0\u00A0m');
  });

  test('uses the group separator of the locale', () => {
    expect(colombian.formatAltitude(2640)).toBe('2.640\u00A0m');
  });
});

describe('formatTemperature', () => {
  test('always shows one decimal', () => {
    expect(british.formatTemperature(100)).toBe('100.0\u00A0°C');
  });

  test('converts to Fahrenheit', () => {
    expect(american.formatTemperature(100)).toBe('212.0\u00A0°F');
  });

  test('uses the decimal mark of the locale', () => {
    expect(colombian.formatTemperature(94.58)).toBe('94,6\u00A0°C');
  });
});

test.each([
  [64, '64\u00A0g'],
  [62.5, '62.5\u00A0g'],
])('formatWeight formats %d as %s', (weightG, expectedText) => {
  expect(british.formatWeight(weightG)).toBe(expectedText);
});

test.each([
  [5, '+5%'],
  [0, '0%'],
  [-15, '−15%'],
])('formatSignedPercent formats %d as %s', (percent, expectedText) => {
  expect(british.formatSignedPercent(percent)).toBe(expectedText);
});

describe('formatClockTime', () => {
  test('follows the locale when the device reports no preference', () => {
    expect(american.formatClockTime(NOW_MS)).toMatch(/^7:05\sPM$/);
  });

  test('a 12-hour preference overrides the locale', () => {
    const formatters = createFormatters({ ...BRITISH_LOCALE, uses24HourClock: false }, 'C', 'm');

    expect(formatters.formatClockTime(NOW_MS)).toMatch(/^7:05\spm$/);
  });

  test('a 24-hour preference overrides the locale, with midnight as hour 00', () => {
    const formatters = createFormatters({ ...AMERICAN_LOCALE, uses24HourClock: true }, 'F', 'ft');

    expect(formatters.formatClockTime(Date.parse('2027-01-09T00:05:00Z'))).toBe('00:05');
  });
});

describe('formatDate', () => {
  test('shows the weekday for a date in the current year', () => {
    expect(american.formatDate(Date.parse('2027-01-04'), NOW_MS)).toBe('Monday, January 4');
  });

  test('shows the year for a date in another year', () => {
    expect(american.formatDate(Date.parse('2026-12-31'), NOW_MS)).toBe('December 31, 2026');
  });

  test('capitalises a Spanish weekday', () => {
    expect(colombian.formatDate(Date.parse('2027-01-04'), NOW_MS)).toBe('Lunes, 4 de enero');
  });
});
