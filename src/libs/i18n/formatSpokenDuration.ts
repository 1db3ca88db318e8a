import type { TFunction } from 'i18next';

/** `7 minutes 35 seconds`. Screen readers read `07:35` as a time of day. */
export function formatSpokenDuration(t: TFunction, totalSeconds: number): string {
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  const parts: string[] = [];
  if (minutes > 0) {
    parts.push(minutes === 1 ? t('duration.oneMinute') : t('duration.minutes', { minutes }));
  }
  if (seconds > 0 || minutes === 0) {
    parts.push(seconds === 1 ? t('duration.oneSecond') : t('duration.seconds', { seconds }));
  }
  return parts.join(' ');
}
