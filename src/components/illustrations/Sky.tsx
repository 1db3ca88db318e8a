import type { ReactElement } from 'react';

import { VerticalGradient } from './VerticalGradient';
import { getScene } from '../../libs/theme/scenes';
import { useTheme } from '../../libs/theme/ThemeContext';
import type { Season } from '../../types/settings';

/** Fills its parent, and fades into the screen's background. */
export function Sky({ season }: { season: Season | null }): ReactElement {
  const { colorScheme, colors } = useTheme();
  return (
    <VerticalGradient
      topColor={getScene(season, colorScheme).sky}
      bottomColor={colors.background}
    />
  );
}
