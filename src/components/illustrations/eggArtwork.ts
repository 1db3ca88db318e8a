import { interpolate } from 'react-native-reanimated';

import type { EggSpec } from '../../types/egg';
import { MAX_WEIGHT_G } from '../../types/egg';
import { getWeightG } from '../../utils/cookTime';
import { getDoneness } from '../../utils/doneness';

const EGG_WIDTH = 200;
export const EGG_HEIGHT = 254;
export const EGG_VIEW_BOX = `0 0 ${EGG_WIDTH} ${EGG_HEIGHT}`;
export const EGG_OUTLINE =
  'M100 6C148 6 188 88 188 150C188 206 150 244 100 244C50 244 12 206 12 150C12 88 52 6 100 6Z';
export const YOLK = { cx: 100, cy: 154, r: 54 };
export const YOLK_DRIP =
  'M96 180C96 196 108 196 108 209V219A10 10 0 0 0 128 219V204C128 192 134 186 134 170Z';

export const EGG_COLORS = {
  shell: '#D9B48A',
  membrane: '#EAD5B7',
  white: '#FFFFFF',
  whiteShade: '#F6EDDF',
  setYolk: '#FFC93F',
  setYolkEdge: '#FFDC78',
  liquidYolk: '#FFB524',
  liquidYolkEdge: '#F28A0C',
};

type YolkShape = {
  /** The radius of the liquid centre as a fraction of the yolk's. */
  liquidRatio: number;
  hasDrip: boolean;
};

/** The curve is artwork, not physics. `cookProgress` is 0 for a raw yolk and 1 for a finished one. */
export function getYolkShape(yolkTempC: number, cookProgress: number): YolkShape {
  const finalRatio = interpolate(
    yolkTempC,
    [62, 68, 73, 78, 79],
    [0.97, 0.68, 0.4, 0.08, 0],
    'clamp',
  );
  return {
    liquidRatio: 1 - (1 - finalRatio) * cookProgress,
    hasDrip: cookProgress === 1 && getDoneness(yolkTempC) === 'runny',
  };
}

/** Length grows with the cube root of weight. 1 for the heaviest egg. */
export function getEggScale(spec: EggSpec): number {
  return Math.cbrt(getWeightG(spec) / MAX_WEIGHT_G);
}

export function getEggDimensions(height: number): { width: number; height: number } {
  return { width: (height * EGG_WIDTH) / EGG_HEIGHT, height };
}
