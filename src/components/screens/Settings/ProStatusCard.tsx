import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useClockValue } from '../../../libs/hooks/useClockValue';
import {
  selectIsProPurchased,
  selectIsTrialAvailable,
  selectTrialEndMs,
} from '../../../libs/store/slices/entitlementSlice';
import { selectIsPurchasePending } from '../../../libs/store/slices/purchaseSlice';
import { useAppSelector } from '../../../libs/store/storeHooks';
import type { RootState } from '../../../libs/store/storeTypes';
import { createStylesHook } from '../../../libs/theme/createStylesHook';
import { RADII } from '../../../libs/theme/layout';
import { DONENESS_PRESETS_C } from '../../../utils/doneness';
import { formatDurationWithUnits } from '../../../utils/duration';
import { floorToSecond, getSecondsUntil } from '../../../utils/time';
import { EggThumbnail } from '../../illustrations/EggThumbnail';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

function selectProStatus(
  state: RootState,
): 'purchased' | 'trial' | 'pending' | 'free' | 'trialEnded' {
  if (selectIsProPurchased(state)) return 'purchased';
  if (selectTrialEndMs(state) !== null) return 'trial';
  if (selectIsPurchasePending(state)) return 'pending';
  return selectIsTrialAvailable(state) ? 'free' : 'trialEnded';
}

export function ProStatusCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const status = useAppSelector(selectProStatus);
  const trialEndMs = useAppSelector(selectTrialEndMs);
  const trialMinutes = useClockValue(
    (nowMs) => Math.ceil(getSecondsUntil(floorToSecond(trialEndMs ?? 0), nowMs) / 60),
    status === 'trial',
  );

  return (
    <View style={styles.card}>
      <EggThumbnail height={42} yolkTempC={DONENESS_PRESETS_C.jammy} />
      <View accessible style={styles.labels}>
        <Text variant="bodyStrong">{t(`pro.status.${status}.title`)}</Text>
        <Text variant="caption" color="textSecondary">
          {t(`pro.status.${status}.description`, {
            duration: formatDurationWithUnits(trialMinutes * 60),
          })}
        </Text>
      </View>
      {status === 'purchased' ? (
        <Icon icon={CircleCheck} size={24} color="onPrimaryContainer" />
      ) : (
        <Button
          size="small"
          label={t('pro.unlock')}
          onPress={() => navigation.navigate('Upsell')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 10,
    padding: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.primaryContainer,
  },
  labels: { flexGrow: 1, flexBasis: 90 },
}));
