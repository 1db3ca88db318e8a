import { useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';

import { COLORS } from '../libs/theme/colors';
import { ThemeContext } from '../libs/theme/ThemeContext';
import type { SystemUi } from '../types/device';
import type { Settings } from '../types/settings';

type ThemeProviderProps = { theme: Settings['theme']; systemUi: SystemUi; children: ReactNode };

export function ThemeProvider({ theme, systemUi, children }: ThemeProviderProps): ReactElement {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemColorScheme : theme;
  const backgroundColor = COLORS[colorScheme].background;

  useEffect(() => {
    systemUi.setColorScheme(theme);
    systemUi.setWindowBackgroundColor(backgroundColor);
  }, [systemUi, theme, backgroundColor]);

  return (
    <ThemeContext value={colorScheme}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <View style={{ flex: 1, backgroundColor }}>{children}</View>
    </ThemeContext>
  );
}
