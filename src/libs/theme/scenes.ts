import type { ColorScheme } from './colors';
import type { Season } from '../../types/settings';

export type Scene = { sky: string; mountainFar: string; mountainNear: string; snow: string };

const SCENES: Record<Season | 'off', Record<ColorScheme, Scene>> = {
  off: {
    light: { sky: '#FFE3B3', mountainFar: '#F2CB9B', mountainNear: '#E5AE7C', snow: '#FFFFFF' },
    dark: { sky: '#282B4A', mountainFar: '#3F4469', mountainNear: '#2C304D', snow: '#B9BDDF' },
  },
  spring: {
    light: { sky: '#FCE0E8', mountainFar: '#C4DDB0', mountainNear: '#97C48A', snow: '#FFFFFF' },
    dark: { sky: '#3A2644', mountainFar: '#42604F', mountainNear: '#2B463A', snow: '#E0CFE2' },
  },
  summer: {
    light: { sky: '#BFE6F5', mountainFar: '#9CCFC4', mountainNear: '#6DB59B', snow: '#FFFFFF' },
    dark: { sky: '#123A48', mountainFar: '#2D6666', mountainNear: '#1D4A47', snow: '#BFE3E0' },
  },
  autumn: {
    light: { sky: '#FCDCBD', mountainFar: '#E5A071', mountainNear: '#C6703F', snow: '#FFFFFF' },
    dark: { sky: '#40262A', mountainFar: '#7A4733', mountainNear: '#542E23', snow: '#EBCDB8' },
  },
  winter: {
    light: { sky: '#D3E5F7', mountainFar: '#AFC8E4', mountainNear: '#86A8CF', snow: '#FFFFFF' },
    dark: { sky: '#17324F', mountainFar: '#4A6F96', mountainNear: '#2F4E70', snow: '#F0F6FF' },
  },
};

/** The opacity of a scene that has text in front of it. */
export const BACKDROP_SCENE_OPACITY: Record<ColorScheme, number> = { light: 0.55, dark: 0.32 };

export function getScene(season: Season | null, colorScheme: ColorScheme): Scene {
  return SCENES[season ?? 'off'][colorScheme];
}
