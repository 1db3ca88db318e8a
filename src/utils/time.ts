export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function formatTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** Deadlines are whole seconds, because iOS truncates a notification's date to one. */
export function floorToSecond(timeMs: number): number {
  return Math.floor(timeMs / SECOND_MS) * SECOND_MS;
}

/** Rounds up, so that a countdown reaches 0 exactly at `deadlineMs`. Never negative. */
export function getSecondsUntil(deadlineMs: number, nowMs: number): number {
  return Math.max(0, Math.ceil((deadlineMs - nowMs) / SECOND_MS));
}

/** Never negative. */
export function getSecondsSince(timestamp: string, nowMs: number): number {
  return Math.max(0, Math.floor((nowMs - Date.parse(timestamp)) / SECOND_MS));
}
