import type { CookSession } from '../types/cook';
import { MAX_HISTORY_ENTRY_COUNT } from '../types/history';
import type { History, HistoryEntry } from '../types/history';

export type HistoryDay = { dayStartMs: number; entries: HistoryEntry[] };

/** Adds an entry for each egg of a finished cook. Idempotent. */
export function recordCook(history: History, cook: CookSession): History {
  const isRecorded =
    history.lastRecordedCookId === cook.id ||
    history.entries.some((entry) => entry.cookId === cook.id);
  if (isRecorded) return history;

  const newEntries = cook.eggs.map((egg): HistoryEntry => ({
    id: egg.id,
    cookId: cook.id,
    spec: egg.spec,
    altitudeM: cook.altitudeM,
    adjustmentPercent: cook.adjustmentPercent,
    cookSeconds: egg.cookSeconds,
    finishedAt: cook.endsAt,
    rating: null,
  }));
  return {
    entries: [...newEntries, ...history.entries].slice(0, MAX_HISTORY_ENTRY_COUNT),
    lastRecordedCookId: cook.id,
  };
}

/** Midnight in the device's time zone. */
export function getDayStartMs(timeMs: number): number {
  return new Date(timeMs).setHours(0, 0, 0, 0);
}

export function groupEntriesByDay(entries: HistoryEntry[]): HistoryDay[] {
  const days = new Map<number, HistoryDay>();
  for (const entry of entries) {
    const dayStartMs = getDayStartMs(Date.parse(entry.finishedAt));
    const day = days.get(dayStartMs) ?? { dayStartMs, entries: [] };
    day.entries.push(entry);
    days.set(dayStartMs, day);
  }
  return [...days.values()];
}
