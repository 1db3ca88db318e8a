import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { EGG_HEIGHT, getEggDimensions, getYolkShape, YOLK } from './eggArtwork';
import { DripLayer, LiquidYolkLayer, SetEggLayer } from './EggLayers';
import { SPRING_CONFIG } from '../../libs/theme/layout';

type EggCrossSectionProps = {
  height: number;
  yolkTempC: number;
  /** 0 for a raw yolk, 1 when it has reached `yolkTempC`. */
  cookProgress?: number;
  scale?: number;
};

/** Its layers are drawn once; a change only transforms them, with springs on the UI thread. */
export function EggCrossSection({
  height,
  yolkTempC,
  cookProgress = 1,
  scale = 1,
}: EggCrossSectionProps): ReactElement {
  const dimensions = getEggDimensions(height);
  const yolkOrigin = {
    transformOrigin: [dimensions.width / 2, (height * YOLK.cy) / EGG_HEIGHT, 0],
  };
  const { liquidRatio, hasDrip } = getYolkShape(yolkTempC, cookProgress);
  // Without a drip, the layer shrinks until the liquid yolk covers it.
  const dripScale = hasDrip ? liquidRatio + 0.1 : liquidRatio * 0.55;

  const eggStyle = useSpringScaleStyle(scale);
  const liquidStyle = useSpringScaleStyle(liquidRatio);
  const dripStyle = useSpringScaleStyle(dripScale);

  return (
    <Animated.View aria-hidden style={[dimensions, eggStyle]}>
      <SetEggLayer />
      <Animated.View style={[StyleSheet.absoluteFill, yolkOrigin, dripStyle]}>
        <DripLayer />
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, yolkOrigin, liquidStyle]}>
        <LiquidYolkLayer />
      </Animated.View>
    </Animated.View>
  );
}

type ScaleStyle = ReturnType<typeof useAnimatedStyle<{ transform: { scale: number }[] }>>;

function useSpringScaleStyle(scale: number): ScaleStyle {
  return useAnimatedStyle(() => ({ transform: [{ scale: withSpring(scale, SPRING_CONFIG) }] }));
}
