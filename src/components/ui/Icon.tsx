import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../libs/theme/colors';
import { useTheme } from '../../libs/theme/ThemeContext';

type IconProps = { icon: LucideIcon; size?: number; color?: ColorName };

/** Decorative: the control around it carries the label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'textPrimary',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
});
