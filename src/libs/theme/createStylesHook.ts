import { StyleSheet } from 'react-native';

import { COLORS } from './colors';
import type { Colors } from './colors';
import { useTheme } from './ThemeContext';

type NamedStyles = Parameters<typeof StyleSheet.create>[0];

export function createStylesHook<const Styles extends NamedStyles>(
  createStyles: (colors: Colors) => Styles,
): () => Readonly<Styles> {
  const styleSheets = {
    light: StyleSheet.create(createStyles(COLORS.light)),
    dark: StyleSheet.create(createStyles(COLORS.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}
