import Slider from '@react-native-community/slider';
import { memo, useId } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AccessibilityActionEvent } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { THUMB_COLOR } from '../../../libs/theme/colors';
import { createStylesHook } from '../../../libs/theme/createStylesHook';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../../libs/theme/layout';
import { MAX_YOLK_TEMP_C, MIN_YOLK_TEMP_C, YOLK_TEMP_STEP_C } from '../../../types/egg';
import { getDonenessRatio } from '../../../utils/doneness';
import { EGG_COLORS } from '../../illustrations/eggArtwork';

/** Twice the horizontal padding of Android's SeekBar, so that both native thumbs line up with ours. */
const THUMB_SIZE = 32;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export type DonenessSliderProps = {
  yolkTempC: number;
  /** Unchanged during a drag. Feeding a drag back into the native slider makes it jitter. */
  committedYolkTempC: number;
  maxYolkTempC: number;
  valueText: string;
  onDrag(yolkTempC: number): void;
  onCommit(yolkTempC: number): void;
};

const TrackGradient = memo(function TrackGradient(): ReactElement {
  const id = useId();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 10" preserveAspectRatio="none">
      <Defs>
        <LinearGradient id={id}>
          <Stop offset="0" stopColor={EGG_COLORS.liquidYolkEdge} />
          <Stop offset="0.5" stopColor={EGG_COLORS.liquidYolk} />
          <Stop offset="1" stopColor={EGG_COLORS.setYolkEdge} />
        </LinearGradient>
      </Defs>
      <Rect width={100} height={10} fill={`url(#${id})`} />
    </Svg>
  );
});

function getTrackOffset(yolkTempC: number): { left: `${number}%` } {
  return { left: `${getDonenessRatio(yolkTempC) * 100}%` };
}

/**
 * A transparent native slider takes the touches over our own track and thumb. The wrapper is the
 * accessible element, because the native one cannot speak a text for half-degree steps.
 */
export function DonenessSlider({
  yolkTempC,
  committedYolkTempC,
  maxYolkTempC,
  valueText,
  onDrag,
  onCommit,
}: DonenessSliderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function stepValue({ nativeEvent }: AccessibilityActionEvent): void {
    onCommit(
      yolkTempC + (nativeEvent.actionName === 'increment' ? YOLK_TEMP_STEP_C : -YOLK_TEMP_STEP_C),
    );
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('setup.doneness')}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={stepValue}
      style={styles.container}
    >
      <View style={styles.track}>
        <TrackGradient />
        <View style={[styles.cappedRange, getTrackOffset(maxYolkTempC)]} />
      </View>
      <View aria-hidden>
        <Slider
          testID="nativeDonenessSlider"
          value={committedYolkTempC}
          minimumValue={MIN_YOLK_TEMP_C}
          maximumValue={MAX_YOLK_TEMP_C}
          upperLimit={maxYolkTempC}
          step={YOLK_TEMP_STEP_C}
          tapToSeek
          thumbSize={THUMB_SIZE}
          thumbTintColor="transparent"
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          onValueChange={onDrag}
          onSlidingComplete={onCommit}
          style={styles.input}
        />
      </View>
      <View style={styles.thumbRange}>
        <View style={[styles.thumb, getTrackOffset(yolkTempC)]} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { justifyContent: 'center', marginTop: -SPACING.xs, marginHorizontal: SPACING.xs },
  input: { height: TOUCH_TARGET_SIZE },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 12,
    overflow: 'hidden',
    borderRadius: RADII.pill,
  },
  cappedRange: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.border,
  },
  thumbRange: {
    position: 'absolute',
    left: 0,
    right: THUMB_SIZE,
    height: THUMB_SIZE,
    pointerEvents: 'none',
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: THUMB_COLOR,
    boxShadow: '0 0 0 1px rgba(42, 29, 16, 0.1), 0 2px 6px rgba(42, 29, 16, 0.3)',
  },
}));
