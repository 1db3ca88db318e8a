import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Moon from 'lucide-react-native/icons/moon';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlarmBlocker, AlarmDelivery, AlarmPermissionStatus } from '../../../types/alarm';
import { BlockerBanner } from '../../cook/BlockerBanner';
import { Banner } from '../../ui/Banner';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';

const CHECK_ICONS = {
  notificationsOff: Bell,
  soundsOff: Volume2,
  exactAlarmsOff: AlarmClock,
  doNotDisturb: Moon,
};

/** The settings that each kind of delivery depends on. */
const POSSIBLE_BLOCKERS: Record<AlarmDelivery, AlarmBlocker[]> = {
  alarmChannel: ['notificationsOff', 'soundsOff', 'exactAlarmsOff', 'doNotDisturb'],
  notification: ['notificationsOff', 'soundsOff'],
  alarmKit: [],
};

/** Lists each blocker with its fix, then the checks that passed. */
export function AlarmChecklist({
  status: { delivery, blockers },
}: {
  status: AlarmPermissionStatus;
}): ReactElement {
  const { t } = useTranslation();
  const absentBlockers = POSSIBLE_BLOCKERS[delivery].filter(
    (blocker) => !blockers.includes(blocker),
  );

  return (
    <>
      {blockers.map((blocker) => (
        <BlockerBanner key={blocker} blocker={blocker} />
      ))}
      {absentBlockers.length > 0 && (
        <ListSection>
          {absentBlockers.map((blocker) => (
            <ListRow
              key={blocker}
              icon={CHECK_ICONS[blocker]}
              label={t(`blocker.${blocker}.absent`)}
              accessory={<Icon icon={CircleCheck} color="accent" />}
            />
          ))}
        </ListSection>
      )}
      <Banner
        variant="hint"
        icon={delivery === 'notification' ? VolumeX : Volume2}
        message={t(`alarmTest.delivery.${delivery}`)}
      />
    </>
  );
}
