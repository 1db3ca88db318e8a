import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import { EGG_COLORS } from './eggArtwork';
import { useLoopProgress } from '../../libs/hooks/useLoopProgress';
import { RADII } from '../../libs/theme/layout';

const PULSE_DURATION_MS = 3000;
const RING_PHASES = [0.17, 0.5, 0.83];

type RingProps = { size: number; phase: number; loopProgress: SharedValue<number> };

function Ring({ size, phase, loopProgress }: RingProps): ReactElement {
  const pulseStyle = useAnimatedStyle(() => {
    const progress = (loopProgress.get() + phase) % 1;
    return {
      opacity: Math.sin(progress * Math.PI) * 0.26,
      transform: [{ scale: 0.58 + progress * 0.48 }],
    };
  });
  return <Animated.View style={[styles.ring, { width: size, height: size }, pulseStyle]} />;
}

/** Spreads from the centre of its parent to about `size`. */
export function PulsingRings({ size }: { size: number }): ReactElement {
  const loopProgress = useLoopProgress(PULSE_DURATION_MS);
  return (
    <>
      {RING_PHASES.map((phase) => (
        <Ring key={phase} size={size} phase={phase} loopProgress={loopProgress} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', borderRadius: RADII.pill, backgroundColor: EGG_COLORS.white },
});
