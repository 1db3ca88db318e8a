import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from '../../libs/hooks/useAnnouncement';
import type { ColorName } from '../../libs/theme/colors';
import { createStylesHook } from '../../libs/theme/createStylesHook';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../libs/theme/layout';
import { CONTROL_MAX_FONT_SCALE } from '../../libs/theme/typography';

const ACCENT_COLORS = {
  hint: 'textSecondary',
  warning: 'onPrimaryContainer',
  error: 'error',
} satisfies Record<string, ColorName>;

type BannerProps = {
  /** Screen readers announce every variant except `hint`. */
  variant: keyof typeof ACCENT_COLORS;
  icon: LucideIcon;
  message: string;
  /** The whole banner is the touch target. */
  action?: { label: string; onPress(): void };
  onDismiss?: () => void;
};

export function Banner({ variant, icon, message, action, onDismiss }: BannerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(variant === 'hint' ? null : message);

  const content = (
    <>
      <Icon icon={icon} color={ACCENT_COLORS[variant]} />
      <Text
        variant="label"
        color={variant === 'hint' ? 'textSecondary' : 'textPrimary'}
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={styles.message}
      >
        {message}
        {action && (
          <Text
            variant="labelStrong"
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            color={variant === 'error' ? 'error' : 'onPrimaryContainer'}
          >
            {`\n${action.label}`}
          </Text>
        )}
      </Text>
    </>
  );

  return (
    <View style={[styles.banner, styles[variant]]}>
      {action ? (
        <Touchable onPress={action.onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {onDismiss && (
        <IconButton
          icon={X}
          label={t('common.dismiss')}
          color="textSecondary"
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.control },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  message: { flex: 1 },
  hint: { backgroundColor: colors.surfaceMuted },
  warning: { backgroundColor: colors.primaryContainer },
  error: { backgroundColor: colors.errorContainer },
}));
