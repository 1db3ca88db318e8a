import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSeason } from '../../libs/hooks/useSeason';
import { selectSettings, settingsChanged } from '../../libs/store/slices/settingsSlice';
import { useAppDispatch, useAppSelector } from '../../libs/store/storeHooks';
import { SPACING } from '../../libs/theme/layout';
import { SEASONAL_THEMES } from '../../types/settings';
import type { SeasonalTheme } from '../../types/settings';
import { DONENESS_PRESETS_C } from '../../utils/doneness';
import { EggCrossSection } from '../illustrations/EggCrossSection';
import { MountainScene } from '../illustrations/MountainScene';
import { Sky } from '../illustrations/Sky';
import { OptionGrid } from '../ui/OptionGrid';
import { ScrollScreen } from '../ui/ScrollScreen';

function SeasonPreview({ seasonalTheme }: { seasonalTheme: SeasonalTheme }): ReactElement {
  const season = useSeason(seasonalTheme);
  return (
    <View style={styles.preview}>
      <Sky season={season} />
      <View style={styles.scene}>
        <MountainScene season={season} />
      </View>
      <EggCrossSection height={88} yolkTempC={DONENESS_PRESETS_C.jammy} />
    </View>
  );
}

export function SeasonalLookScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <ScrollScreen>
      <OptionGrid
        label={t('settings.seasonalLook')}
        hint={t('settings.autoSeasonHint')}
        options={SEASONAL_THEMES.map((value) => ({
          value,
          label: t(`season.${value}`),
          preview: <SeasonPreview seasonalTheme={value} />,
        }))}
        value={settings.seasonalTheme}
        onSelect={(seasonalTheme) => dispatch(settingsChanged({ seasonalTheme }))}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: '100%',
    aspectRatio: 1.2,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: SPACING.sm,
  },
  scene: { position: 'absolute', bottom: 0, width: '100%', aspectRatio: 1.6 },
});
