import type { Season, SeasonalTheme } from '../../types/settings';
import { resolveSeason } from '../../utils/resolveSeason';
import { selectAdvancedAtMs, selectLocale } from '../store/slices/deviceSlice';
import { selectSettings } from '../store/slices/settingsSlice';
import { useAppSelector } from '../store/storeHooks';

/** The season that `seasonalTheme` displays today. Defaults to the user's setting. */
export function useSeason(seasonalTheme?: SeasonalTheme): Season | null {
  return useAppSelector((state) =>
    resolveSeason(
      seasonalTheme ?? selectSettings(state).seasonalTheme,
      selectLocale(state).regionCode,
      selectAdvancedAtMs(state),
    ),
  );
}
