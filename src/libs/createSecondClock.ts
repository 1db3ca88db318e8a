import type { Unsubscribe } from '../types/device';
import { floorToSecond, SECOND_MS } from '../utils/time';

export type SecondClock = { subscribe(listener: () => void): Unsubscribe };

const CLOCK_JUMP_THRESHOLD_MS = 2 * SECOND_MS;

/**
 * Notifies all listeners from one timeout at each whole second, so that React commits once.
 * `onClockJump` reports a change of the device clock, which does not move pending timeouts.
 */
export function createSecondClock({ onClockJump }: { onClockJump(): void }): SecondClock {
  const listeners = new Set<() => void>();
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick(): void {
    const nowMs = Date.now();
    const tickAtMs = floorToSecond(nowMs) + SECOND_MS;
    timeout = setTimeout(() => {
      scheduleTick();
      if (Math.abs(Date.now() - tickAtMs) > CLOCK_JUMP_THRESHOLD_MS) onClockJump();
      listeners.forEach((listener) => listener());
    }, tickAtMs - nowMs);
  }

  return {
    subscribe(listener) {
      if (listeners.size === 0) scheduleTick();
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) clearTimeout(timeout);
      };
    },
  };
}
