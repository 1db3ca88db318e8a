import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSeason } from '../../libs/hooks/useSeason';
import { selectSettings, settingsChanged } from '../../libs/store/slices/settingsSlice';
import { useAppDispatch, useAppSelector } from '../../libs/store/storeHooks';
import { createStylesHook } from '../../libs/theme/createStylesHook';
import { RADII, SPACING } from '../../libs/theme/layout';
import { CONTROL_MAX_FONT_SCALE } from '../../libs/theme/typography';
import { SEASONAL_THEMES } from '../../types/settings';
import type { SeasonalTheme } from '../../types/settings';
import { DONENESS_PRESETS_C } from '../../utils/doneness';
import { EggThumbnail } from '../illustrations/EggThumbnail';
import { MountainScene } from '../illustrations/MountainScene';
import { Sky } from '../illustrations/Sky';
import { Icon } from '../ui/Icon';
import { ScrollScreen } from '../ui/ScrollScreen';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function SeasonOption({ seasonalTheme }: { seasonalTheme: SeasonalTheme }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const season = useSeason(seasonalTheme);
  const isSelected = useAppSelector(
    (state) => selectSettings(state).seasonalTheme === seasonalTheme,
  );

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => dispatch(settingsChanged({ seasonalTheme }))}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <View style={styles.preview}>
        <Sky season={season} />
        <View style={styles.scene}>
          <MountainScene season={season} />
        </View>
        <EggThumbnail height={72} yolkTempC={DONENESS_PRESETS_C.jammy} />
      </View>
      <View style={styles.caption}>
        <Text variant="bodyStrong" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
          {t(`season.${seasonalTheme}`)}
        </Text>
        {isSelected && <Icon icon={CircleCheck} color="accent" />}
      </View>
    </Touchable>
  );
}

export function SeasonalLookScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollScreen>
      <View role="radiogroup" aria-label={t('settings.seasonalLook')} style={styles.grid}>
        {SEASONAL_THEMES.map((seasonalTheme) => (
          <SeasonOption key={seasonalTheme} seasonalTheme={seasonalTheme} />
        ))}
      </View>
      <Text variant="label" color="textSecondary" align="center">
        {t('settings.autoSeasonHint')}
      </Text>
    </ScrollScreen>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  option: {
    flexGrow: 1,
    flexBasis: '40%',
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selectedOption: { borderColor: colors.accent },
  preview: { alignItems: 'center', paddingTop: SPACING.xxl, paddingBottom: SPACING.sm },
  scene: { position: 'absolute', bottom: 0, width: '100%', aspectRatio: 390 / 220 },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
}));
