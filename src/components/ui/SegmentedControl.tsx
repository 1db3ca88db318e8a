import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { createStylesHook } from '../../libs/theme/createStylesHook';
import { RADII, SPRING_CONFIG, TOUCH_TARGET_SIZE } from '../../libs/theme/layout';
import { CONTROL_MAX_FONT_SCALE } from '../../libs/theme/typography';

export type Segment<Value> = {
  value: Value;
  label?: string;
  icon?: LucideIcon;
  /** A second line under the label. */
  detail?: string;
  accessibilityLabel?: string;
};

type SegmentedControlProps<Value> = {
  label: string;
  segments: Segment<Value>[];
  value: Value;
  /** Also called for the segment that is already selected. */
  onSelect(value: Value): void;
  style?: StyleProp<ViewStyle>;
};

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onSelect,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const widthPercent = 100 / segments.length;
  const targetPercent = segments.findIndex((segment) => segment.value === value) * widthPercent;
  const offsetPercent = useDerivedValue(() => withSpring(targetPercent, SPRING_CONFIG));
  const indicatorStyle = useAnimatedStyle(() => ({ left: `${offsetPercent.get()}%` }));

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      <Animated.View style={[styles.indicator, { width: `${widthPercent}%` }, indicatorStyle]} />
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={segment.accessibilityLabel ?? segment.label}
            onPress={() => onSelect(segment.value)}
            style={styles.segment}
          >
            <View style={styles.labelRow}>
              {segment.icon && <Icon icon={segment.icon} size={16} color={color} />}
              {segment.label !== undefined && (
                <Text
                  variant="labelStrong"
                  color={color}
                  maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
                >
                  {segment.label}
                </Text>
              )}
            </View>
            {segment.detail !== undefined && (
              <Text
                variant="caption"
                color={color}
                maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.detail}
              >
                {segment.detail}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceVariant,
  },
  indicator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.surfaceSelected,
  },
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 20 },
  detail: { marginTop: -2 },
}));
