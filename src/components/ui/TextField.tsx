import { useState } from 'react';
import type { ComponentRef, ReactElement, Ref } from 'react';
import { TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';

import { Text } from './Text';
import { useAnnouncement } from '../../libs/hooks/useAnnouncement';
import { createStylesHook } from '../../libs/theme/createStylesHook';
import { RADII, SPACING } from '../../libs/theme/layout';
import { useTheme } from '../../libs/theme/ThemeContext';
import { TEXT_PRESETS } from '../../libs/theme/typography';

export type TextFieldRef = ComponentRef<typeof TextInput>;

type TextFieldProps = TextInputProps & {
  ref?: Ref<TextFieldRef>;
  variant?: 'bodyLargeStrong' | 'headline' | 'display';
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string | null;
  suffix?: string;
};

export function TextField({
  variant = 'bodyLargeStrong',
  label,
  hint,
  error = null,
  suffix,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { style: textStyle, maxFontScale } = TEXT_PRESETS[variant];
  const message = error ?? hint;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="captionStrong" color="textSecondary">
        {label}
      </Text>
      <View
        style={[styles.box, isFocused && styles.focusedBox, error !== null && styles.invalidBox]}
      >
        <TextInput
          aria-label={label}
          enterKeyHint="done"
          submitBehavior="submit"
          selectTextOnFocus
          selectionColor={colors.primary}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={maxFontScale}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          // A line height would move the text off centre on iOS.
          style={[styles.input, { fontFamily: textStyle.fontFamily, fontSize: textStyle.fontSize }]}
          {...inputProps}
        />
        {suffix !== undefined && (
          <Text aria-hidden variant="title" color="textSecondary" style={styles.suffix}>
            {suffix}
          </Text>
        )}
      </View>
      {message !== undefined && (
        <Text variant="label" color={error === null ? 'textSecondary' : 'error'}>
          {message}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: SPACING.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    color: colors.textPrimary,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  suffix: { paddingRight: SPACING.lg },
}));
