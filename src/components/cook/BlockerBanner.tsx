import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import BellOff from 'lucide-react-native/icons/bell-off';
import Moon from 'lucide-react-native/icons/moon';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectPermissionStatus } from '../../libs/store/slices/alarmsSlice';
import { useAppDispatch, useAppSelector } from '../../libs/store/storeHooks';
import { openBlockerSettings, requestAlarmPermission } from '../../libs/store/thunks/alarmThunks';
import type { AlarmBlocker } from '../../types/alarm';
import { Banner } from '../ui/Banner';

const BLOCKER_ICONS = {
  notificationsOff: BellOff,
  soundsOff: VolumeX,
  exactAlarmsOff: AlarmClockOff,
  doNotDisturb: Moon,
};

/** Explains a system setting that can silence the alarm, and leads to its fix. */
export function BlockerBanner({ blocker }: { blocker: AlarmBlocker }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const canRequestPermission = useAppSelector(selectPermissionStatus)?.canRequestPermission;
  const action =
    blocker === 'notificationsOff' && canRequestPermission
      ? { label: t('common.allow'), onPress: () => dispatch(requestAlarmPermission()) }
      : { label: t('common.openSettings'), onPress: () => dispatch(openBlockerSettings(blocker)) };

  return (
    <Banner
      variant={blocker === 'doNotDisturb' ? 'warning' : 'error'}
      icon={BLOCKER_ICONS[blocker]}
      message={t(`blocker.${blocker}.present`)}
      action={action}
    />
  );
}
