import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import type { ColorName } from '../../libs/theme/colors';
import { TOUCH_TARGET_SIZE } from '../../libs/theme/layout';

type IconButtonProps = { icon: LucideIcon; label: string; color?: ColorName; onPress(): void };

export function IconButton({ icon, label, color, onPress }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon icon={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
