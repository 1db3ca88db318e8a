import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import { useLoopProgress } from '../../libs/hooks/useLoopProgress';
import { createStylesHook } from '../../libs/theme/createStylesHook';
import { RADII } from '../../libs/theme/layout';

const RISE_DURATION_MS = 3600;

/** `left` and `diameter` are fractions of the ring's size. */
const BUBBLES = [
  { left: 0.17, diameter: 0.035, phase: 0.35 },
  { left: 0.23, diameter: 0.022, phase: 0.1 },
  { left: 0.25, diameter: 0.045, phase: 0.8 },
  { left: 0.14, diameter: 0.02, phase: 0.6 },
  { left: 0.72, diameter: 0.026, phase: 0.88 },
  { left: 0.78, diameter: 0.048, phase: 0.5 },
  { left: 0.84, diameter: 0.022, phase: 0.25 },
];

type BubbleProps = (typeof BUBBLES)[number] & { size: number; loopProgress: SharedValue<number> };

function Bubble({ left, diameter, phase, size, loopProgress }: BubbleProps): ReactElement {
  const styles = useStyles();
  const riseStyle = useAnimatedStyle(() => {
    const progress = (loopProgress.get() + phase) % 1;
    return {
      opacity: Math.sin(progress * Math.PI) * 0.5,
      transform: [{ translateY: size * (0.72 - progress * 0.48) }],
    };
  });
  const frame = { left: size * left, width: size * diameter, height: size * diameter };
  return <Animated.View style={[styles.bubble, frame, riseStyle]} />;
}

/** Rises on both sides of the egg, inside a progress ring of `size`. */
export const Bubbles = memo(function Bubbles({ size }: { size: number }): ReactElement {
  const loopProgress = useLoopProgress(RISE_DURATION_MS);
  return (
    <View style={StyleSheet.absoluteFill}>
      {BUBBLES.map((bubble) => (
        <Bubble key={bubble.left} {...bubble} size={size} loopProgress={loopProgress} />
      ))}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  bubble: {
    position: 'absolute',
    top: 0,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.accent,
  },
}));
