import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { createStylesHook } from '../../../libs/theme/createStylesHook';
import { RADII, SPACING } from '../../../libs/theme/layout';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const MAX_FONT_SCALE = 1.2;

type TileButtonProps = { icon: LucideIcon; label: string; onPress(): void };

export function TileButton({ icon, label, onPress }: TileButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <Icon icon={icon} />
      <Text
        variant="captionStrong"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    minWidth: 64,
    maxWidth: '26.5%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 7,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { fontSize: 12, lineHeight: 13 },
}));
