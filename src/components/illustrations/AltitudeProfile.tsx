import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { interpolate } from 'react-native-reanimated';
import { Circle, Path, Svg, Text as SvgText } from 'react-native-svg';

import { getScene } from '../../libs/theme/scenes';
import { useTheme } from '../../libs/theme/ThemeContext';
import { TEXT_PRESETS } from '../../libs/theme/typography';
import { MAX_ALTITUDE_M } from '../../types/altitude';

const WIDTH = 326;
const HEIGHT = 124;
const SEA_LEVEL_Y = 106;
const SUMMIT_Y = 10;

const MOUNTAIN = 'M8 124L44 106L96 86L118 88L186 46L208 52L278 10L304 32L326 44V124Z';
const MOUNTAIN_SHADE = 'M278 10L304 32L326 44V124H250L284 62L274 40Z';
const SNOW_CAP = 'M278 10L298 27L287 24L279 33L268 25L251 26.2Z';

/** The point at which the slope of MOUNTAIN first reaches each height, from the summit down. */
const SLOPE_Y = [10, 45.9, 46, 85.9, 86, 106, 124];
const SLOPE_X = [278, 218, 186, 121, 96, 44, 8];

type AltitudeProfileProps = { altitudeM: number | null; markerLabel: string };

/** A mountain from sea level to the highest supported altitude, with a marker at `altitudeM`. */
export function AltitudeProfile({ altitudeM, markerLabel }: AltitudeProfileProps): ReactElement {
  const { colorScheme, colors } = useTheme();
  const scene = getScene(null, colorScheme);
  const markerY = interpolate(altitudeM ?? 0, [0, MAX_ALTITUDE_M], [SEA_LEVEL_Y, SUMMIT_Y]);
  const markerX = interpolate(markerY, SLOPE_Y, SLOPE_X);

  return (
    <View aria-hidden style={styles.profile}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path d={MOUNTAIN} fill={scene.mountainFar} />
        <Path d={SNOW_CAP} fill={colorScheme === 'dark' ? scene.snow : colors.surfaceVariant} />
        <Path d={MOUNTAIN_SHADE} fill={scene.mountainNear} opacity={0.4} />
        {altitudeM !== null && (
          <>
            <Path d={`M0 ${markerY}H${WIDTH}`} stroke={colors.accent} strokeDasharray={[3, 4]} />
            <Circle
              cx={markerX}
              cy={markerY}
              r={8}
              fill={colors.primary}
              stroke={colors.surface}
              strokeWidth={3}
            />
            <SvgText
              x={0}
              y={markerY < 30 ? markerY + 18 : Math.min(markerY - 8, 88)}
              fill={colors.onPrimaryContainer}
              fontFamily={TEXT_PRESETS.captionStrong.style.fontFamily}
              fontSize={14}
            >
              {markerLabel}
            </SvgText>
          </>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { width: '100%', aspectRatio: WIDTH / HEIGHT },
});
