import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { ListRow } from './ListRow';
import type { ListRowProps } from './ListRow';
import { Touchable } from './Touchable';
import { THUMB_COLOR } from '../../libs/theme/colors';
import { createStylesHook } from '../../libs/theme/createStylesHook';
import { RADII, SPRING_CONFIG } from '../../libs/theme/layout';

const THUMB_TRAVEL = 20;

type SwitchRowProps = Pick<ListRowProps, 'icon' | 'label' | 'description'> & {
  value: boolean;
  onChange(value: boolean): void;
};

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, SPRING_CONFIG) }],
  }));

  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <ListRow
        {...rowProps}
        accessory={
          <View style={[styles.track, value && styles.checkedTrack]}>
            <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    width: 52,
    padding: 2,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surfaceVariant,
  },
  checkedTrack: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: colors.textSecondary },
  checkedThumb: { backgroundColor: THUMB_COLOR },
}));
