import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../../libs/hooks/useFormatters';
import { cookExtended } from '../../../libs/store/slices/cookSlice';
import { useAppDispatch } from '../../../libs/store/storeHooks';
import { applyAtCurrentTime } from '../../../libs/store/thunks/timeThunks';
import { createStylesHook } from '../../../libs/theme/createStylesHook';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../../libs/theme/layout';
import type { CookSession } from '../../../types/cook';
import { EXTENSION_SECONDS } from '../../../utils/cookSession';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

export const FinishTimeControls = memo(function FinishTimeControls({
  cook,
}: {
  cook: CookSession;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { formatClockTime } = useFormatters();
  const isPaused = cook.state === 'paused';

  return (
    <View style={styles.row}>
      <View style={styles.finishTime}>
        <Icon icon={isPaused ? BellOff : BellRing} size={18} />
        <Text variant="label" style={styles.label}>
          {isPaused
            ? t('cook.alarmPaused')
            : t('cook.ringsAt', { time: formatClockTime(Date.parse(cook.endsAt)) })}
        </Text>
      </View>
      <Button
        variant="secondary"
        size="small"
        label={t('cook.extend', { seconds: EXTENSION_SECONDS })}
        accessibilityHint={t('cook.extendHint', { seconds: EXTENSION_SECONDS })}
        onPress={() => dispatch(applyAtCurrentTime(cookExtended))}
      />
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
  },
  finishTime: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceMuted,
  },
  label: { flexShrink: 1 },
}));
