import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemainingSeconds } from '../../../libs/hooks/useRemainingSeconds';
import { formatCookTitle } from '../../../libs/i18n/eggText';
import { formatSpokenDuration } from '../../../libs/i18n/formatSpokenDuration';
import { createStylesHook } from '../../../libs/theme/createStylesHook';
import { RADII, SCREEN_MARGIN, SPACING, TOUCH_TARGET_SIZE } from '../../../libs/theme/layout';
import { BAR_MAX_FONT_SCALE } from '../../../libs/theme/typography';
import type { CookSession } from '../../../types/cook';
import { formatDuration } from '../../../utils/duration';
import { useAppNavigation } from '../../navigation/routes';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

export function CookInProgressBar({ cook }: { cook: CookSession }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const remainingSeconds = useRemainingSeconds(cook);
  const title = formatCookTitle(t, cook);

  return (
    <Touchable
      aria-label={`${title}, ${t('common.timeLeft', { duration: formatSpokenDuration(t, remainingSeconds) })}`}
      onPress={() => navigation.navigate('ActiveCook')}
      style={styles.bar}
    >
      <Icon icon={cook.state === 'paused' ? Pause : Timer} color="onInverseSurface" />
      <Text
        variant="labelStrong"
        color="onInverseSurface"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <Text variant="heading" color="onInverseSurface" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {formatDuration(remainingSeconds)}
      </Text>
      <Icon icon={ChevronRight} size={18} color="onInverseSurface" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    marginTop: SPACING.sm,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.inverseSurface,
  },
  title: { flex: 1 },
}));
