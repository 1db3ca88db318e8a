import Heart from 'lucide-react-native/icons/heart';
import HistoryIcon from 'lucide-react-native/icons/history';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../../libs/hooks/useFormatters';
import { selectAltitudeM } from '../../../libs/store/slices/altitudeSlice';
import { useAppSelector } from '../../../libs/store/storeHooks';
import { createStylesHook } from '../../../libs/theme/createStylesHook';
import { RADII, SCREEN_MARGIN, SPACING, TOUCH_TARGET_SIZE } from '../../../libs/theme/layout';
import { BAR_MAX_FONT_SCALE } from '../../../libs/theme/typography';
import { calculateBoilingPointC } from '../../../utils/boilingPoint';
import { useAppNavigation } from '../../navigation/routes';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

export const SetupHeader = memo(function SetupHeader(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatAltitude, formatTemperature } = useFormatters();
  const altitudeM = useAppSelector(selectAltitudeM);

  return (
    <View style={styles.header}>
      <Touchable
        accessibilityHint={t('setup.changeAltitude')}
        onPress={() => navigation.navigate('Altitude')}
        style={styles.altitudeButton}
      >
        <Icon icon={MountainSnow} size={18} />
        <View style={styles.altitudeText}>
          <Text
            variant="labelStrong"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            style={styles.altitude}
          >
            {formatAltitude(altitudeM)}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            style={styles.boilingPoint}
          >
            {t('setup.boilsAt', {
              temperature: formatTemperature(calculateBoilingPointC(altitudeM)),
            })}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={HistoryIcon}
        label={t('history.title')}
        onPress={() => navigation.navigate('History')}
      />
      <IconButton
        icon={Heart}
        label={t('favourites.title')}
        onPress={() => navigation.navigate('Favourites')}
      />
      <IconButton
        icon={Settings2}
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 6,
  },
  altitudeButton: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET_SIZE,
    marginRight: 'auto',
    paddingHorizontal: SPACING.md,
    paddingVertical: 2,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  altitudeText: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  altitude: { lineHeight: 18 },
  boilingPoint: { flexShrink: 1 },
}));
