import Trash2 from 'lucide-react-native/icons/trash-2';
import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DonenessPresets } from './DonenessPresets';
import { DonenessSlider } from './DonenessSlider';
import type { DonenessSliderProps } from './DonenessSlider';
import { useFormatters } from '../../../libs/hooks/useFormatters';
import { useScreenSize } from '../../../libs/hooks/useScreenSize';
import { formatSpokenDuration } from '../../../libs/i18n/formatSpokenDuration';
import { useServices } from '../../../libs/RuntimeContext';
import { selectedEggRemoved, selectEggSetup } from '../../../libs/store/slices/eggSetupSlice';
import { useAppDispatch, useAppSelector } from '../../../libs/store/storeHooks';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../libs/theme/layout';
import { BAR_MAX_FONT_SCALE } from '../../../libs/theme/typography';
import { MIN_YOLK_TEMP_C, YOLK_TEMP_STEP_C } from '../../../types/egg';
import { getDoneness } from '../../../utils/doneness';
import { clamp, roundToStep } from '../../../utils/math';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';

type DonenessControlProps = Omit<DonenessSliderProps, 'valueText'> & { cookSeconds: number };

export function DonenessControl({
  cookSeconds,
  onDrag,
  onCommit,
  ...sliderProps
}: DonenessControlProps): ReactElement {
  const { yolkTempC, maxYolkTempC } = sliderProps;
  const { t } = useTranslation();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const { isNarrow } = useScreenSize();
  const { specs, selectedIndex } = useAppSelector(selectEggSetup);
  const doneness = getDoneness(yolkTempC);
  const name = t(`doneness.${doneness}.name`);
  const temperature = useFormatters().formatTemperature(yolkTempC);

  /** The native sliders can report values between steps or above their limit. */
  const reportChange = useCallback(
    (value: number, onChange: (yolkTempC: number) => void) => {
      const newYolkTempC = clamp(
        roundToStep(value, YOLK_TEMP_STEP_C),
        MIN_YOLK_TEMP_C,
        maxYolkTempC,
      );
      if (getDoneness(newYolkTempC) !== doneness) haptics.playSelectionFeedback();
      onChange(newYolkTempC);
    },
    [doneness, haptics, maxYolkTempC],
  );
  const commitValue = useCallback(
    (value: number) => reportChange(value, onCommit),
    [reportChange, onCommit],
  );

  return (
    <View>
      <View style={styles.header}>
        <View style={styles.summary}>
          <Text variant="heading" role="heading" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {name}
          </Text>
          <Text
            variant={isNarrow ? 'caption' : 'label'}
            color="textSecondary"
            maxFontSizeMultiplier={isNarrow ? 1 : BAR_MAX_FONT_SCALE}
            style={styles.description}
          >
            {specs.length === 1 && t(`doneness.${doneness}.description`)}
          </Text>
          <Text variant="bodyStrong" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {temperature}
          </Text>
        </View>
        {specs.length > 1 && (
          <IconButton
            icon={Trash2}
            color="textSecondary"
            label={t('setup.removeEgg', { eggNumber: selectedIndex + 1 })}
            onPress={() => dispatch(selectedEggRemoved())}
          />
        )}
      </View>
      <DonenessSlider
        {...sliderProps}
        valueText={`${name}, ${temperature}, ${formatSpokenDuration(t, cookSeconds)}`}
        onDrag={(value) => reportChange(value, onDrag)}
        onCommit={commitValue}
      />
      <DonenessPresets doneness={doneness} onSelect={commitValue} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET_SIZE },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  description: { flex: 1 },
});
