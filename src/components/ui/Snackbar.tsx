import { useEffect, useEffectEvent } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from '../../libs/hooks/useAnnouncement';
import { createStylesHook } from '../../libs/theme/createStylesHook';
import { RADII, SCREEN_MARGIN, SPACING } from '../../libs/theme/layout';

const MESSAGE_TIMEOUT_MS = 5000;
const ACTION_TIMEOUT_MS = 10_000;

type SnackbarProps = {
  message: string;
  action?: { label: string; onPress(): void };
  onTimeout(): void;
  /** Sets `top` or `bottom`. */
  style: StyleProp<ViewStyle>;
};

/** The timeout starts at mount, so give each message its own `key`. */
export function Snackbar({ message, action, onTimeout, style }: SnackbarProps): ReactElement {
  const styles = useStyles();
  const timeoutMs = action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
  const reportTimeout = useEffectEvent(onTimeout);
  useAnnouncement(message);

  useEffect(() => {
    const timeout = setTimeout(() => reportTimeout(), timeoutMs);
    return () => clearTimeout(timeout);
  }, [timeoutMs]);

  return (
    <View style={[styles.snackbar, !action && styles.passThrough, style]}>
      <Text variant="label" color="onInverseSurface" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="bodyStrong" color="onInverseSurface">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  snackbar: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    borderRadius: RADII.control,
    backgroundColor: colors.inverseSurface,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.18)',
  },
  passThrough: { pointerEvents: 'none' },
  message: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  action: { justifyContent: 'center', paddingHorizontal: SPACING.lg },
}));
