import type { TFunction } from 'i18next';

import { formatAddInTitle, formatEggLabels, formatReadyMessage } from './eggText';
import type { Alarm, AlarmRequest } from '../../types/alarm';
import type { Settings } from '../../types/settings';
import { getAlarmSound } from '../../utils/alarmRinging';
import { CHIME_LEAD_SECONDS } from '../../utils/alarmSchedule';

function getAlarmText(
  t: TFunction,
  { kind, eggs }: Alarm,
): Pick<AlarmRequest, 'title' | 'body' | 'stopLabel'> {
  switch (kind) {
    case 'finish':
    case 'repeat':
      return {
        title: t('done.title'),
        body: formatReadyMessage(t, eggs),
        stopLabel: t('done.stop'),
      };
    case 'addIn':
      return {
        // AlarmKit displays no body, so the title names the eggs.
        title: `${formatAddInTitle(t, eggs)}: ${formatEggLabels(t, eggs)}`,
        body: t('notification.addInBody'),
        stopLabel: t('addIn.confirm'),
      };
    case 'chime':
      return {
        title: t('notification.chimeTitle', { seconds: CHIME_LEAD_SECONDS }),
        body: t('notification.chimeBody'),
        stopLabel: null,
      };
    case 'test':
      return {
        title: t('notification.testTitle'),
        body: t('notification.testBody'),
        stopLabel: t('done.stop'),
      };
  }
}

export function createAlarmRequest(
  t: TFunction,
  alarm: Alarm,
  { alarmSound, isVibrationEnabled }: Settings,
): AlarmRequest {
  const sound = getAlarmSound(alarm.kind, alarmSound);
  const channelKey = isVibrationEnabled
    ? 'notification.channel'
    : 'notification.channelWithoutVibration';
  return {
    ...getAlarmText(t, alarm),
    id: alarm.id,
    kind: alarm.kind,
    fireAtMs: alarm.fireAtMs,
    sound,
    isVibrationEnabled,
    channelName: t(channelKey, { sound: t(`sound.${sound}`) }),
  };
}
