import { memo, useId } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';

import { SeasonDetails } from './SeasonDetails';
import { getScene } from '../../libs/theme/scenes';
import { useTheme } from '../../libs/theme/ThemeContext';
import type { Season } from '../../types/settings';

// x from 0 to 390 fills a phone at full height. The range continues for parents that are lower.
const VIEW_BOX = '-400 0 1190 220';
const FAR_RANGE =
  'M-400 150L-330 96L-270 140L-200 84L-150 128L-96 92L-40 140L-4 128L26 102L42 110L72 68L112 120L150 150L240 150L262 122L286 96L300 104L332 56L372 106L394 126L430 140L490 90L540 130L600 80L670 138L730 100L790 146V220H-400Z';
const FAR_SHADE =
  'M72 68L112 120L150 150L96 176L76 126L82 104ZM332 56L372 106L394 126L430 140L356 178L336 122L342 96ZM-96 92L-40 140L-84 170ZM490 90L540 130L500 170ZM-200 84L-150 128L-190 170ZM600 80L670 138L612 170Z';
const SNOW_CAPS =
  'M72 68L91 93L80 89L72 99L65 88L55 92ZM332 56L354 83.5L341 79L332 91L324 78L314 83Z';
const NEAR_RANGE =
  'M-400 180L-300 146L-220 178L-130 144L-30 182L46 136L108 172L196 150L250 172L318 134L410 180L500 146L590 180L690 144L790 178V220H-400Z';

/** Covers the bottom of its parent, scales with the parent's height and fades into the background. */
export const MountainScene = memo(function MountainScene({
  season,
}: {
  season: Season | null;
}): ReactElement {
  const id = useId();
  const { colorScheme, colors } = useTheme();
  const scene = getScene(season, colorScheme);
  return (
    <View aria-hidden style={styles.scene}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="xMidYMax slice">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.95" stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Path d={FAR_RANGE} fill={scene.mountainFar} />
        <Path d={SNOW_CAPS} fill={scene.snow} />
        <Path d={FAR_SHADE} fill={scene.mountainNear} opacity={0.28} />
        <Path d={NEAR_RANGE} fill={scene.mountainNear} />
        <SeasonDetails season={season} />
        <Rect x={-400} y={124} width={1190} height={97} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  scene: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: '100%',
    maxHeight: 226,
    pointerEvents: 'none',
  },
});
