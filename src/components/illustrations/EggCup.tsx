import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { EGG_COLORS, EGG_OUTLINE } from './eggArtwork';
import { createStylesHook } from '../../libs/theme/createStylesHook';
import { RADII, SPACING } from '../../libs/theme/layout';
import { useTheme } from '../../libs/theme/ThemeContext';
import { Icon } from '../ui/Icon';

/** A whole egg in a cup with a mountain pattern. */
export function EggCup({ badgeIcon }: { badgeIcon: LucideIcon }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={188} height={188} viewBox="0 0 200 200">
        <Circle cx={100} cy={100} r={100} fill={colors.primaryContainer} />
        <Path
          d={EGG_OUTLINE}
          fill={EGG_COLORS.white}
          stroke={EGG_COLORS.membrane}
          strokeWidth={4}
          transform="translate(58 26) scale(0.42)"
        />
        <Path
          d="M90 140h20c0 14 8 18 18 22a4 4 0 0 1-2 8H74a4 4 0 0 1-2-8c10-4 18-8 18-22Z"
          fill={EGG_COLORS.liquidYolkEdge}
        />
        <Path
          d="M60 96h80a4 4 0 0 1 4 4c0 28-19 47-44 47s-44-19-44-47a4 4 0 0 1 4-4Z"
          fill={colors.primary}
        />
        <Path
          d="M74 125l11-12 8 8 11-14 13 15 4-4 5 7"
          fill="none"
          stroke={EGG_COLORS.white}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <View style={styles.badge}>
        <Icon icon={badgeIcon} size={24} color="onInverseSurface" />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    position: 'absolute',
    right: -SPACING.xs,
    bottom: 0,
    padding: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 5,
    borderColor: colors.background,
    backgroundColor: colors.inverseSurface,
  },
}));
