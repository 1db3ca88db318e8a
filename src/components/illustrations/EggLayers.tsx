import { memo, useId } from 'react';
import type { ReactElement } from 'react';
import { Circle, Defs, Ellipse, Path, RadialGradient, Stop, Svg } from 'react-native-svg';

import { EGG_COLORS, EGG_OUTLINE, EGG_VIEW_BOX, YOLK, YOLK_DRIP } from './eggArtwork';

const LAYER_PROPS = { width: '100%', height: '100%', viewBox: EGG_VIEW_BOX };
const YOLK_CRUMBS =
  'M78 128h.1M108 120h.1M128 140h.1M66 152h.1M92 146h.1M114 160h.1M134 168h.1M80 176h.1M102 188h.1M120 182h.1';

/** The shell, the white and a fully set yolk. */
export const SetEggLayer = memo(function SetEggLayer(): ReactElement {
  const id = useId();
  return (
    <Svg {...LAYER_PROPS}>
      <Defs>
        <RadialGradient id={`${id}white`} cx="42%" cy="38%" r="68%">
          <Stop offset="0.55" stopColor={EGG_COLORS.white} />
          <Stop offset="1" stopColor={EGG_COLORS.whiteShade} />
        </RadialGradient>
        <RadialGradient id={`${id}yolk`}>
          <Stop offset="0.5" stopColor={EGG_COLORS.setYolk} />
          <Stop offset="1" stopColor={EGG_COLORS.setYolkEdge} />
        </RadialGradient>
      </Defs>
      <Path d={EGG_OUTLINE} fill={EGG_COLORS.shell} transform="translate(3 6)" />
      <Path
        d={EGG_OUTLINE}
        fill={`url(#${id}white)`}
        stroke={EGG_COLORS.membrane}
        strokeWidth={2}
      />
      <Circle {...YOLK} fill={`url(#${id}yolk)`} />
      <Path
        d={YOLK_CRUMBS}
        stroke={EGG_COLORS.liquidYolkEdge}
        strokeOpacity={0.3}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
    </Svg>
  );
});

/** A fully liquid yolk, with a soft edge where it meets the set part. */
export const LiquidYolkLayer = memo(function LiquidYolkLayer(): ReactElement {
  const id = useId();
  return (
    <Svg {...LAYER_PROPS}>
      <Defs>
        <RadialGradient id={id} fx="40%" fy="36%">
          <Stop offset="0" stopColor={EGG_COLORS.liquidYolk} />
          <Stop offset="0.82" stopColor={EGG_COLORS.liquidYolkEdge} />
          <Stop offset="0.92" stopColor={EGG_COLORS.liquidYolkEdge} />
          <Stop offset="1" stopColor={EGG_COLORS.liquidYolkEdge} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle {...YOLK} r={YOLK.r + 1} fill={`url(#${id})`} />
      <Ellipse
        cx={79}
        cy={130}
        rx={13}
        ry={6.5}
        fill={EGG_COLORS.white}
        opacity={0.55}
        transform="rotate(-38 79 130)"
      />
    </Svg>
  );
});

export const DripLayer = memo(function DripLayer(): ReactElement {
  return (
    <Svg {...LAYER_PROPS}>
      <Path d={YOLK_DRIP} fill={EGG_COLORS.liquidYolkEdge} />
      <Path
        d="M114 212v7"
        stroke={EGG_COLORS.white}
        strokeOpacity={0.4}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  );
});
