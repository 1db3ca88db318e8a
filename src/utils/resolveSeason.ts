import type { Season, SeasonalTheme } from '../types/settings';

/** Regions where most people live south of the equator. */
const SOUTHERN_REGION_CODES = new Set(
  (
    'AO AQ AR AS AU BI BO BR BW CC CD CG CK CL CX EC FJ FK GS ID KM LS MG MU MW MZ NA NC NF NR ' +
    'NU NZ PE PF PG PN PY RE RW SB SC SH SZ TF TK TL TO TV TZ UY VU WF WS YT ZA ZM ZW'
  ).split(' '),
);

/** Meteorological seasons. `monthIndex` is 0 for January. */
function getNorthernSeason(monthIndex: number): Season {
  if (monthIndex < 2 || monthIndex === 11) return 'winter';
  if (monthIndex < 5) return 'spring';
  if (monthIndex < 8) return 'summer';
  return 'autumn';
}

/** Returns null when the seasonal look is off. */
export function resolveSeason(
  seasonalTheme: SeasonalTheme,
  regionCode: string | null,
  nowMs: number,
): Season | null {
  if (seasonalTheme === 'off') return null;
  if (seasonalTheme !== 'auto') return seasonalTheme;

  const monthOffset = regionCode !== null && SOUTHERN_REGION_CODES.has(regionCode) ? 6 : 0;
  return getNorthernSeason((new Date(nowMs).getMonth() + monthOffset) % 12);
}
