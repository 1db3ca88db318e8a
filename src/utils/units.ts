import type { AltitudeUnit, TemperatureUnit } from '../types/settings';

const METRES_PER_UNIT: Record<AltitudeUnit, number> = { m: 1, ft: 0.3048 };

export function convertToMetres(altitude: number, unit: AltitudeUnit): number {
  return altitude * METRES_PER_UNIT[unit];
}

export function convertFromMetres(altitudeM: number, unit: AltitudeUnit): number {
  return altitudeM / METRES_PER_UNIT[unit];
}

export function convertFromCelsius(temperatureC: number, unit: TemperatureUnit): number {
  return unit === 'F' ? (temperatureC * 9) / 5 + 32 : temperatureC;
}
