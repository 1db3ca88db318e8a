import { useSyncExternalStore } from 'react';

import type { Unsubscribe } from '../../types/device';
import { floorToSecond } from '../../utils/time';
import { useRuntime } from '../RuntimeContext';

function skipSubscription(): Unsubscribe {
  return () => {};
}

/** Evaluates `getValue` at each whole second, and renders only when its result changes. */
export function useClockValue(getValue: (nowMs: number) => number, isTicking = true): number {
  const { secondClock } = useRuntime();
  return useSyncExternalStore(isTicking ? secondClock.subscribe : skipSubscription, () =>
    getValue(floorToSecond(Date.now())),
  );
}
