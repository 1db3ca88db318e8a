import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../libs/hooks/useFormatters';
import { cookRated } from '../../libs/store/actions';
import { selectCookConditions } from '../../libs/store/selectors/selectCookConditions';
import { selectCookRating } from '../../libs/store/slices/historySlice';
import { useAppDispatch, useAppSelector } from '../../libs/store/storeHooks';
import { createStylesHook } from '../../libs/theme/createStylesHook';
import { RADII, SPACING } from '../../libs/theme/layout';
import { CONTROL_MAX_FONT_SCALE } from '../../libs/theme/typography';
import type { EggSpec } from '../../types/egg';
import { RATINGS } from '../../types/history';
import type { Rating } from '../../types/history';
import { getTotalSeconds } from '../../utils/cookProgress';
import { planEgg } from '../../utils/cookTime';
import { formatDuration } from '../../utils/duration';
import { EggThumbnail } from '../illustrations/EggThumbnail';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ILLUSTRATION_YOLK_TEMPS_C: Record<Rating, number> = {
  tooSoft: 63,
  justRight: 69,
  tooFirm: 80,
};

type RatingPickerProps = {
  cookId: string;
  /** The adjustment that the cook used. */
  adjustmentPercent: number;
  specs: EggSpec[];
  /** Shown until the cook is rated. */
  hint: string;
};

export function RatingPicker({
  cookId,
  adjustmentPercent,
  specs,
  hint,
}: RatingPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { formatSignedPercent } = useFormatters();
  const selectedRating = useAppSelector((state) => selectCookRating(state, cookId));
  const conditions = useAppSelector(selectCookConditions);
  const title = t(specs.length === 1 ? 'rating.title' : 'rating.severalTitle');
  const duration = formatDuration(getTotalSeconds(specs.map((spec) => planEgg(spec, conditions))));

  return (
    <View style={styles.picker}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-checked={rating === selectedRating}
            onPress={() => dispatch(cookRated({ cookId, adjustmentPercent, rating }))}
            style={[styles.option, rating === selectedRating && styles.selectedOption]}
          >
            <EggThumbnail height={50} yolkTempC={ILLUSTRATION_YOLK_TEMPS_C[rating]} />
            <Text
              variant="labelStrong"
              align="center"
              maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            >
              {t(`rating.${rating}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      <View style={styles.result}>
        {selectedRating !== null && <Icon icon={Check} size={18} />}
        <Text
          variant={selectedRating ? 'labelStrong' : 'label'}
          color={selectedRating ? 'textPrimary' : 'textSecondary'}
          style={styles.resultText}
        >
          {selectedRating === null
            ? hint
            : t(
                conditions.adjustmentPercent === 0 ? 'rating.nextTime' : 'rating.nextTimeAdjusted',
                {
                  duration,
                  percent: formatSignedPercent(conditions.adjustmentPercent),
                },
              )}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  picker: { gap: SPACING.md },
  options: { flexDirection: 'row', gap: SPACING.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 10,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceVariant,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.primaryContainer },
  result: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  resultText: { flex: 1 },
}));
