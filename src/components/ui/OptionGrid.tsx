import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { createStylesHook } from '../../libs/theme/createStylesHook';
import { RADII, SPACING } from '../../libs/theme/layout';
import { CONTROL_MAX_FONT_SCALE } from '../../libs/theme/typography';

type OptionGridProps<Value> = {
  label: string;
  hint: string;
  options: { value: Value; label: string; description?: string; preview: ReactNode }[];
  value: Value;
  /** Also called for the option that is already selected. */
  onSelect(value: Value): void;
};

/** A radio group of illustrated cards in two columns. */
export function OptionGrid<Value extends string>({
  label,
  hint,
  options,
  value,
  onSelect,
}: OptionGridProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => onSelect(option.value)}
            style={[styles.option, option.value === value && styles.selectedOption]}
          >
            {option.preview}
            <View style={styles.labels}>
              <Text
                variant="bodyStrong"
                align="center"
                maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
              >
                {option.label}
              </Text>
              {option.description !== undefined && (
                <Text
                  variant="caption"
                  color="textSecondary"
                  align="center"
                  maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
                >
                  {option.description}
                </Text>
              )}
            </View>
            {option.value === value && (
              <View style={styles.checkMark}>
                <Icon icon={Check} size={16} color="onInverseSurface" />
              </View>
            )}
          </Touchable>
        ))}
      </View>
      <Text variant="label" color="textSecondary" align="center">
        {hint}
      </Text>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  option: {
    flexGrow: 1,
    flexBasis: '40%',
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selectedOption: { borderColor: colors.accent },
  labels: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.lg },
  checkMark: {
    position: 'absolute',
    top: 10,
    right: 10,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.inverseSurface,
  },
}));
