import type { TFunction } from 'i18next';

import { formatDoneness, joinDetails } from './eggText';
import type { CookStatus } from '../../types/alarm';
import type { CookSession } from '../../types/cook';
import type { Formatters } from '../../utils/createFormatters';
import { formatDuration } from '../../utils/duration';

export function createCookStatus(
  t: TFunction,
  formatters: Formatters,
  cook: CookSession,
): CookStatus {
  const channelName = t('notification.statusChannel');
  if (cook.pausedRemainingSeconds !== null) {
    return {
      title: t('notification.pausedTitle', {
        duration: formatDuration(cook.pausedRemainingSeconds),
      }),
      body: t('cook.pausedHint'),
      channelName,
    };
  }
  return {
    title: t('notification.runningTitle', {
      time: formatters.formatClockTime(Date.parse(cook.endsAt)),
    }),
    body: joinDetails(...cook.eggs.map((egg) => formatDoneness(t, egg.spec))),
    channelName,
  };
}
