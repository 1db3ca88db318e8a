import { createContext, use } from 'react';

import { COLORS } from './colors';
import type { Colors, ColorScheme } from './colors';

export const ThemeContext = createContext<ColorScheme>('light');

export function useTheme(): { colorScheme: ColorScheme; colors: Colors } {
  const colorScheme = use(ThemeContext);
  return { colorScheme, colors: COLORS[colorScheme] };
}
