import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatSpokenDuration } from '../../libs/i18n/formatSpokenDuration';
import type { ColorName } from '../../libs/theme/colors';
import { formatDuration } from '../../utils/duration';
import { Text } from '../ui/Text';

type DurationTextProps = {
  seconds: number;
  variant: 'timeLarge' | 'time' | 'display';
  color?: ColorName;
};

/** The main time of a screen. It is not a live region, so screen readers do not read each tick. */
export function DurationText({ seconds, variant, color }: DurationTextProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Text
      role="timer"
      aria-label={formatSpokenDuration(t, seconds)}
      variant={variant}
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {formatDuration(seconds)}
    </Text>
  );
}
