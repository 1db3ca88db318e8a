import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedProps, withTiming } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import { useTheme } from '../../libs/theme/ThemeContext';
import { SECOND_MS } from '../../utils/time';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const ARC_COLORS = { cooking: 'accent', paused: 'textSecondary', cooling: 'cooling' } as const;

type ProgressRingProps = {
  size: number;
  /** From 0 to 1. Each change takes one second, so updates once a second join up. */
  progress: number;
  variant: keyof typeof ARC_COLORS | 'waiting';
  children: ReactNode;
};

/** Decorative: the text beside it states the time. */
export function ProgressRing({
  size,
  progress,
  variant,
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const strokeWidth = Math.max(4.5, size * 0.046);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    strokeWidth,
    fill: 'none',
    strokeLinecap: 'round',
  } as const;

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(circumference * (1 - progress), {
      duration: SECOND_MS,
      easing: Easing.linear,
    }),
  }));

  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.arcs}>
        <Svg width={size} height={size}>
          <Circle
            {...circle}
            stroke={colors.border}
            strokeDasharray={variant === 'waiting' ? [1, circumference / 20 - 1] : undefined}
          />
          {variant !== 'waiting' && (
            <AnimatedCircle
              {...circle}
              stroke={colors[ARC_COLORS[variant]]}
              strokeDasharray={[circumference, circumference]}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
