export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#FFF9F0',
  surface: '#FFFFFF',
  surfaceVariant: '#F6EDDF',
  surfaceSelected: '#FFFFFF',
  /** `surfaceVariant` is too close to `background` in the dark theme to stand on it. */
  surfaceMuted: '#F6EDDF',
  inverseSurface: '#2A1D10',
  onInverseSurface: '#FFF9F0',
  border: '#EBDFCC',
  textPrimary: '#2A1D10',
  textSecondary: '#70604D',
  primary: '#FFB627',
  onPrimary: '#2A1D10',
  primaryContainer: '#FFEFC9',
  onPrimaryContainer: '#96500A',
  accent: '#C96A04',
  cooling: '#3A8DBC',
  error: '#B93A26',
  onError: '#FFFFFF',
  errorContainer: '#FDE6DF',
  scrim: 'rgba(42, 29, 16, 0.45)',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  background: '#14161F',
  surface: '#20232F',
  surfaceVariant: '#171923',
  surfaceSelected: '#3A3F53',
  surfaceMuted: '#20232F',
  inverseSurface: '#FAF4E8',
  onInverseSurface: '#2A1D10',
  border: '#343849',
  textPrimary: '#FAF4E8',
  textSecondary: '#A9ACBC',
  primary: '#FFB627',
  onPrimary: '#2A1D10',
  primaryContainer: '#3A301C',
  onPrimaryContainer: '#FFC95C',
  accent: '#FFB627',
  cooling: '#6DBBE8',
  error: '#FF8A75',
  onError: '#2A1D10',
  errorContainer: '#3D2326',
  scrim: 'rgba(4, 5, 10, 0.7)',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** Done is the same yolk yellow in both themes, so that it is recognisable across a kitchen. */
export const ALARM_GRADIENT = ['#FFCB55', '#FFA91F'] as const;

/** Thumbs of switches and sliders. */
export const THUMB_COLOR = '#FFFFFF';
