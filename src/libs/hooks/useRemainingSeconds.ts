import { useIsFocused } from '@react-navigation/native';

import { useClockValue } from './useClockValue';
import type { CookSession } from '../../types/cook';
import { getRemainingSeconds } from '../../utils/cookProgress';

/** Ticks only while the cook is running and the screen is focused. */
export function useRemainingSeconds(cook: CookSession): number {
  const isFocused = useIsFocused();
  return useClockValue(
    (nowMs) => getRemainingSeconds(cook, nowMs),
    isFocused && cook.state === 'running',
  );
}
