import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';

import { createStylesHook } from '../../libs/theme/createStylesHook';
import { RADII, SPACING } from '../../libs/theme/layout';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
