import type { TFunction } from 'i18next';

import type { Formatters } from '../../utils/createFormatters';
import { getDayStartMs } from '../../utils/history';

/** `Today`, `Yesterday` or the date. */
export function formatDay(
  t: TFunction,
  formatters: Formatters,
  timeMs: number,
  nowMs: number,
): string {
  const dayStartMs = getDayStartMs(timeMs);
  const todayStartMs = getDayStartMs(nowMs);
  if (dayStartMs === todayStartMs) return t('history.today');
  if (dayStartMs === getDayStartMs(todayStartMs - 1)) return t('history.yesterday');
  return formatters.formatDate(timeMs, nowMs);
}
