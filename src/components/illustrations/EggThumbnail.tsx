import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import {
  EGG_COLORS,
  EGG_OUTLINE,
  EGG_VIEW_BOX,
  getEggDimensions,
  getYolkShape,
  YOLK,
  YOLK_DRIP,
} from './eggArtwork';

type EggThumbnailProps = { height: number; yolkTempC: number; cookProgress?: number };

/** The cross-section in flat colours and without animation, for lists and other small uses. */
export const EggThumbnail = memo(function EggThumbnail({
  height,
  yolkTempC,
  cookProgress = 1,
}: EggThumbnailProps): ReactElement {
  const { liquidRatio, hasDrip } = getYolkShape(yolkTempC, cookProgress);
  return (
    <View aria-hidden>
      <Svg {...getEggDimensions(height)} viewBox={EGG_VIEW_BOX}>
        <Path d={EGG_OUTLINE} fill={EGG_COLORS.shell} transform="translate(6 10)" />
        <Path d={EGG_OUTLINE} fill={EGG_COLORS.white} stroke={EGG_COLORS.shell} strokeWidth={6} />
        <Circle
          {...YOLK}
          fill={EGG_COLORS.setYolk}
          stroke={EGG_COLORS.setYolkEdge}
          strokeWidth={8}
        />
        {hasDrip && <Path d={YOLK_DRIP} fill={EGG_COLORS.liquidYolkEdge} />}
        <Circle {...YOLK} r={YOLK.r * liquidRatio} fill={EGG_COLORS.liquidYolkEdge} />
      </Svg>
    </View>
  );
});
