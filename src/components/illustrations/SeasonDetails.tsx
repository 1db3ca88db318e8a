import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../libs/theme/ThemeContext';
import type { Season } from '../../types/settings';

/** In the coordinates of MountainScene, clear of the egg and the peaks. */
const PARTICLE_TRANSFORMS = [
  'translate(92 16) rotate(20) scale(0.9)',
  'translate(34 34) rotate(-30) scale(0.7)',
  'translate(104 58) rotate(50) scale(1.1)',
  'translate(20 82) rotate(75) scale(0.85)',
  'translate(266 14) rotate(60) scale(0.65)',
  'translate(306 30) rotate(-10) scale(0.95)',
  'translate(366 44) rotate(40) scale(1.15)',
  'translate(292 72) rotate(100) scale(0.7)',
  'translate(-40 44) rotate(10)',
  'translate(-130 28) rotate(70) scale(1.2)',
  'translate(436 70) rotate(-40)',
  'translate(520 34) rotate(30) scale(1.2)',
];

const BLOSSOM_PETALS =
  'M-3.2-4.4a4.2 4.2 0 1 1 6.4 0a4.2 4.2 0 1 1 2 6.1a4.2 4.2 0 1 1-5.2 3.8a4.2 4.2 0 1 1-5.2-3.8a4.2 4.2 0 1 1 2-6.1Z';
const LEAF_COLORS = ['#E8A23A', '#D9632B', '#B9472A'];
const SNOWFLAKE =
  'M0-8V8M-7-4L7 4M-7 4L7-4M-2.3-7L0-4.8L2.3-7M-2.3 7L0 4.8L2.3 7M-7.2-1.5L-4.2-2.4L-4.9-5.5M7.2 1.5L4.2 2.4L4.9 5.5M-7.2 1.5L-4.2 2.4L-4.9 5.5M7.2-1.5L4.2-2.4L4.9-5.5';
const CLOUD = 'M10 36a10 10 0 0 1 0-20h8a17 17 0 0 1 33-2a12 12 0 0 1 17 4a9 9 0 0 1 2 18Z';
const CRESCENT = 'M354 10a17 17 0 1 0 19 23a15 15 0 0 1-19-23Z';
const STARS =
  'M24 28h.1M62 12h.1M104 40h.1M40 66h.1M282 20h.1M300 58h.1M322 14h.1M376 70h.1M-40 40h.1M-120 22h.1M440 34h.1M520 50h.1';
const FIREFLIES = 'M22 132h.1M58 152h.1M88 128h.1M300 142h.1M344 126h.1M370 152h.1';

function Particles({
  renderParticle,
}: {
  renderParticle(index: number): ReactElement;
}): ReactElement {
  return (
    <>
      {PARTICLE_TRANSFORMS.map((transform, index) => (
        <G key={transform} transform={transform}>
          {renderParticle(index)}
        </G>
      ))}
    </>
  );
}

function renderBlossom(): ReactElement {
  return (
    <>
      <Path d={BLOSSOM_PETALS} fill="#F5A3BC" />
      <Circle r={2.6} fill="#FFD45C" />
    </>
  );
}

function renderLeaf(index: number): ReactElement {
  return (
    <>
      <Path d="M0-11C8-5 8 5 0 10C-8 5-8-5 0-11Z" fill={LEAF_COLORS[index % LEAF_COLORS.length]} />
      <Path
        d="M0-6V14M0 1l3-3M0 5l-3-3"
        fill="none"
        stroke="#8A3F1C"
        strokeWidth={0.9}
        strokeLinecap="round"
      />
    </>
  );
}

function Stars(): ReactElement {
  return (
    <Path d={STARS} stroke="#FAF4E8" strokeOpacity={0.6} strokeWidth={2} strokeLinecap="round" />
  );
}

function SummerDay(): ReactElement {
  return (
    <>
      <Circle cx={296} cy={34} r={32} fill="#FFD45C" opacity={0.3} />
      <Circle cx={296} cy={34} r={21} fill="#FFD45C" />
      <Path d={CLOUD} fill="#FFFFFF" transform="translate(20 16)" />
      <Path d={CLOUD} fill="#FFFFFF" transform="translate(348 38) scale(0.55)" />
    </>
  );
}

function SummerNight(): ReactElement {
  return (
    <>
      <Stars />
      <Path d={CRESCENT} fill="#FFE9A8" />
      <Path
        d={FIREFLIES}
        stroke="#FFE066"
        strokeOpacity={0.2}
        strokeWidth={11}
        strokeLinecap="round"
      />
      <Path d={FIREFLIES} stroke="#FFE066" strokeWidth={3.5} strokeLinecap="round" />
    </>
  );
}

export function SeasonDetails({ season }: { season: Season | null }): ReactElement | null {
  const isDark = useTheme().colorScheme === 'dark';
  switch (season) {
    case 'spring':
      return <Particles renderParticle={renderBlossom} />;
    case 'summer':
      return isDark ? <SummerNight /> : <SummerDay />;
    case 'autumn':
      return <Particles renderParticle={renderLeaf} />;
    case 'winter':
      return (
        <Particles
          renderParticle={() => (
            <Path
              d={SNOWFLAKE}
              fill="none"
              stroke={isDark ? '#DCEBFA' : '#86A8CF'}
              strokeWidth={1.2}
              strokeLinecap="round"
            />
          )}
        />
      );
    case null:
      return isDark ? <Stars /> : null;
  }
}
