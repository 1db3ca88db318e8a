import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../libs/hooks/useFormatters';
import { useScreenSize } from '../../../libs/hooks/useScreenSize';
import { selectAltitude } from '../../../libs/store/slices/altitudeSlice';
import { useAppSelector } from '../../../libs/store/storeHooks';
import { BAR_MAX_FONT_SCALE } from '../../../libs/theme/typography';
import type { CookConditions, EggPlan } from '../../../types/egg';
import { calculateSeaLevelDifferenceSeconds } from '../../../utils/cookTime';
import { formatDurationWithUnits } from '../../../utils/duration';
import { Text } from '../../ui/Text';

type CookTimeCaptionProps = {
  plan: EggPlan;
  conditions: CookConditions;
};

/** Says what the altitude and the user's ratings did to the time. */
export function CookTimeCaption({ plan, conditions }: CookTimeCaptionProps): ReactElement {
  const { t } = useTranslation();
  const { formatSignedPercent } = useFormatters();
  const { isShort } = useScreenSize();
  const isSeaLevelAssumed = useAppSelector((state) => selectAltitude(state)?.source === 'default');

  function formatAltitudeEffect(): string {
    if (isSeaLevelAssumed) return t('setup.seaLevelAssumed');
    const differenceSeconds = calculateSeaLevelDifferenceSeconds(plan, conditions);
    if (differenceSeconds === 0) return t('setup.sameAsSeaLevel');
    const duration = formatDurationWithUnits(Math.abs(differenceSeconds));
    return t(differenceSeconds > 0 ? 'setup.longerThanSeaLevel' : 'setup.shorterThanSeaLevel', {
      duration,
    });
  }

  // On a short screen the text stands on the mountains, where only textPrimary has the contrast.
  const align = isShort ? undefined : 'center';
  return (
    <>
      <Text
        variant={isShort ? 'caption' : 'label'}
        color={isShort ? 'textPrimary' : 'textSecondary'}
        align={align}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {formatAltitudeEffect()}
      </Text>
      {conditions.adjustmentPercent !== 0 && (
        <Text
          variant="captionStrong"
          color={isShort ? 'textPrimary' : 'onPrimaryContainer'}
          align={align}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {t('setup.adjustment', { percent: formatSignedPercent(conditions.adjustmentPercent) })}
        </Text>
      )}
    </>
  );
}
