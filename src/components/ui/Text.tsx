import { memo } from 'react';
import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../../libs/theme/colors';
import { useTheme } from '../../libs/theme/ThemeContext';
import { TEXT_PRESETS } from '../../libs/theme/typography';
import type { TextVariant } from '../../libs/theme/typography';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
};

export const Text = memo(function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const preset = TEXT_PRESETS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={preset.maxFontScale}
      style={[preset.style, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
});
