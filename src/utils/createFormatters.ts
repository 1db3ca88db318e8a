import { convertFromCelsius, convertFromMetres } from './units';
import type { DeviceLocale } from '../types/device';
import type { AltitudeUnit, TemperatureUnit } from '../types/settings';

export type Formatters = {
  formatNumber(value: number): string;
  /** Without the unit symbol. */
  formatAltitudeValue(altitudeM: number, unit: AltitudeUnit): string;
  formatAltitude(altitudeM: number, unit?: AltitudeUnit): string;
  formatTemperature(temperatureC: number): string;
  formatWeight(weightG: number): string;
  formatSignedPercent(percent: number): string;
  formatClockTime(timeMs: number): string;
  /** Includes the year only when it differs from that of `nowMs`. */
  formatDate(timeMs: number, nowMs: number): string;
};

/** Intl constructors are slow in Hermes, so each format is created on first use and reused. */
function createLazyValue<Value>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}

function getHourCycle({ uses24HourClock }: DeviceLocale): Intl.DateTimeFormatOptions['hourCycle'] {
  if (uses24HourClock === null) return undefined;
  return uses24HourClock ? 'h23' : 'h12';
}

export function createFormatters(
  locale: DeviceLocale,
  temperatureUnit: TemperatureUnit,
  altitudeUnit: AltitudeUnit,
): Formatters {
  function createNumberFormatter(options: Intl.NumberFormatOptions): (value: number) => string {
    const getFormat = createLazyValue(() => new Intl.NumberFormat(locale.formatLocale, options));
    return (value) => (value < 0 ? '−' : '') + getFormat().format(Math.abs(value));
  }

  function createDateFormatter(options: Intl.DateTimeFormatOptions): (timeMs: number) => string {
    const getFormat = createLazyValue(() => new Intl.DateTimeFormat(locale.formatLocale, options));
    return (timeMs) => getFormat().format(timeMs);
  }

  const formatNumber = createNumberFormatter({ maximumFractionDigits: 1 });
  const formatTenths = createNumberFormatter({
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const formatRatio = createNumberFormatter({ style: 'percent' });
  const formatWeekdayDate = createDateFormatter({ weekday: 'long', day: 'numeric', month: 'long' });
  const formatYearDate = createDateFormatter({ day: 'numeric', month: 'long', year: 'numeric' });

  function formatAltitudeValue(altitudeM: number, unit: AltitudeUnit): string {
    return formatNumber(Math.round(convertFromMetres(altitudeM, unit)));
  }

  return {
    formatNumber,
    formatAltitudeValue,
    formatAltitude: (altitudeM, unit = altitudeUnit) =>
      `${formatAltitudeValue(altitudeM, unit)}\u00A0${unit}`,
    formatTemperature: (temperatureC) =>
      `${formatTenths(convertFromCelsius(temperatureC, temperatureUnit))}\u00A0°${temperatureUnit}`,
    formatWeight: (weightG) => `${formatNumber(weightG)}\u00A0g`,
    formatSignedPercent: (percent) => (percent > 0 ? '+' : '') + formatRatio(percent / 100),
    formatClockTime: createDateFormatter({
      hour: 'numeric',
      minute: '2-digit',
      hourCycle: getHourCycle(locale),
    }),
    formatDate(timeMs, nowMs) {
      const isCurrentYear = new Date(timeMs).getFullYear() === new Date(nowMs).getFullYear();
      const text = isCurrentYear ? formatWeekdayDate(timeMs) : formatYearDate(timeMs);
      return text.charAt(0).toUpperCase() + text.slice(1);
    },
  };
}
