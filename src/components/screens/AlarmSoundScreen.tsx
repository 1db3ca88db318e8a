import Bell from 'lucide-react-native/icons/bell';
import Bird from 'lucide-react-native/icons/bird';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import Music from 'lucide-react-native/icons/music';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSoundPreview } from '../../libs/hooks/useSoundPreview';
import { selectSettings, settingsChanged } from '../../libs/store/slices/settingsSlice';
import { useAppDispatch, useAppSelector } from '../../libs/store/storeHooks';
import { ALARM_SOUNDS } from '../../types/sound';
import type { AlarmSound } from '../../types/sound';
import { Banner } from '../ui/Banner';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';
import { ScrollScreen } from '../ui/ScrollScreen';
import { Touchable } from '../ui/Touchable';

const SOUND_ICONS = { cowbell: Bell, marimba: Music, kitchenBell: ConciergeBell, birdsong: Bird };

export function AlarmSoundScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { alarmSound } = useAppSelector(selectSettings);
  const { previewSound, togglePreview } = useSoundPreview();

  function selectSound(sound: AlarmSound): void {
    dispatch(settingsChanged({ alarmSound: sound }));
    togglePreview(sound);
  }

  return (
    <ScrollScreen>
      <ListSection>
        {ALARM_SOUNDS.map((sound) => (
          <Touchable
            key={sound}
            role="radio"
            aria-checked={sound === alarmSound}
            onPress={() => selectSound(sound)}
          >
            <ListRow
              icon={sound === previewSound ? Volume2 : SOUND_ICONS[sound]}
              label={t(`sound.${sound}`)}
              description={
                sound === previewSound ? t('soundPicker.playing') : t(`soundPicker.${sound}`)
              }
              accessory={
                sound === alarmSound ? (
                  <Icon icon={CircleCheck} size={24} color="accent" />
                ) : (
                  <Icon icon={Circle} size={24} color="border" />
                )
              }
            />
          </Touchable>
        ))}
      </ListSection>
      <Banner variant="hint" icon={Volume2} message={t('soundPicker.hint')} />
    </ScrollScreen>
  );
}
