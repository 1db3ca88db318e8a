import Bell from 'lucide-react-native/icons/bell';
import Bird from 'lucide-react-native/icons/bird';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import Music from 'lucide-react-native/icons/music';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSoundPreview } from '../../libs/hooks/useSoundPreview';
import { selectSettings, settingsChanged } from '../../libs/store/slices/settingsSlice';
import { useAppDispatch, useAppSelector } from '../../libs/store/storeHooks';
import { createStylesHook } from '../../libs/theme/createStylesHook';
import { RADII, SPACING } from '../../libs/theme/layout';
import { ALARM_SOUNDS } from '../../types/sound';
import type { AlarmSound } from '../../types/sound';
import { Icon } from '../ui/Icon';
import { OptionGrid } from '../ui/OptionGrid';
import { ScrollScreen } from '../ui/ScrollScreen';

const SOUND_ICONS = { cowbell: Bell, marimba: Music, kitchenBell: ConciergeBell, birdsong: Bird };

function SoundBadge({ sound, isPlaying }: { sound: AlarmSound; isPlaying: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isPlaying && styles.playingBadge]}>
      <Icon
        icon={isPlaying ? Volume2 : SOUND_ICONS[sound]}
        size={40}
        color={isPlaying ? 'onPrimary' : 'onPrimaryContainer'}
      />
    </View>
  );
}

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
      <OptionGrid
        label={t('settings.sound')}
        hint={t('soundPicker.hint')}
        options={ALARM_SOUNDS.map((sound) => ({
          value: sound,
          label: t(`sound.${sound}`),
          description: t(sound === previewSound ? 'soundPicker.playing' : `soundPicker.${sound}`),
          preview: <SoundBadge sound={sound} isPlaying={sound === previewSound} />,
        }))}
        value={alarmSound}
        onSelect={selectSound}
      />
    </ScrollScreen>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    alignSelf: 'center',
    marginTop: SPACING.xl,
    marginBottom: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryContainer,
  },
  playingBadge: { backgroundColor: colors.primary },
}));
