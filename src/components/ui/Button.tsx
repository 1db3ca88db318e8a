import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';
import type { ColorName } from '../../libs/theme/colors';
import { createStylesHook } from '../../libs/theme/createStylesHook';
import { BUTTON_HEIGHT, RADII, SPACING, TOUCH_TARGET_SIZE } from '../../libs/theme/layout';
import { useTheme } from '../../libs/theme/ThemeContext';
import { CONTROL_MAX_FONT_SCALE } from '../../libs/theme/typography';
import type { TextVariant } from '../../libs/theme/typography';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'textPrimary',
  inverse: 'onInverseSurface',
  tonal: 'onPrimaryContainer',
  destructive: 'onError',
  link: 'onPrimaryContainer',
} satisfies Record<string, ColorName>;

const LABEL_VARIANTS = {
  small: 'labelStrong',
  regular: 'bodyLargeStrong',
  large: 'title',
} satisfies Record<string, TextVariant>;

type ButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  size?: keyof typeof LABEL_VARIANTS;
  icon?: LucideIcon;
  isLoading?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        disabled && !isLoading && styles.disabled,
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!isLoading && icon && (
        <Icon icon={icon} size={size === 'small' ? 16 : 20} color={labelColor} />
      )}
      <Text
        variant={LABEL_VARIANTS[size]}
        color={labelColor}
        align="center"
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  disabled: { opacity: 0.45 },
  small: { minHeight: TOUCH_TARGET_SIZE, borderRadius: RADII.card, paddingHorizontal: 14, gap: 6 },
  regular: { minHeight: BUTTON_HEIGHT, borderRadius: RADII.button },
  large: { minHeight: 84, borderRadius: 28 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  inverse: { backgroundColor: colors.inverseSurface },
  tonal: { backgroundColor: colors.primaryContainer },
  destructive: { backgroundColor: colors.error },
  link: { backgroundColor: 'transparent' },
}));
