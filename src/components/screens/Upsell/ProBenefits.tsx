import EyeOff from 'lucide-react-native/icons/eye-off';
import Heart from 'lucide-react-native/icons/heart';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useScreenSize } from '../../../libs/hooks/useScreenSize';
import {
  selectIsProPurchased,
  selectIsTrialAvailable,
} from '../../../libs/store/slices/entitlementSlice';
import { useAppSelector } from '../../../libs/store/storeHooks';
import { createStylesHook } from '../../../libs/theme/createStylesHook';
import { RADII, SPACING } from '../../../libs/theme/layout';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

const BENEFITS = [
  { name: 'severalEggs', icon: Timer },
  { name: 'favourites', icon: Heart },
  { name: 'noAds', icon: EyeOff },
] as const;

export function ProBenefits(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // A short screen omits the descriptions to keep the trial's terms in view.
  const { isShort } = useScreenSize();
  const isTrialAvailable = useAppSelector(selectIsTrialAvailable);
  const isProPurchased = useAppSelector(selectIsProPurchased);

  return (
    <View style={[styles.list, isShort && styles.compactList]}>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} accessible style={styles.benefit}>
          <View style={!isShort && styles.icon}>
            <Icon icon={icon} size={22} color="onPrimaryContainer" />
          </View>
          <View style={styles.labels}>
            <Text variant="bodyStrong">{t(`pro.benefit.${name}.title`)}</Text>
            {!isShort && (
              <Text variant="caption" color="textSecondary">
                {t(`pro.benefit.${name}.description`)}
              </Text>
            )}
          </View>
        </View>
      ))}
      {!isProPurchased && (
        <Text variant="caption" color="textSecondary">
          {isTrialAvailable ? `${t('pro.freeLimit')} ${t('pro.trialTerms')}` : t('pro.freeLimit')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
  compactList: { gap: SPACING.sm, paddingVertical: 0 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  icon: { padding: 11, borderRadius: RADII.control, backgroundColor: colors.primaryContainer },
  labels: { flex: 1 },
}));
