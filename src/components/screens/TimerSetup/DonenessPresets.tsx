import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '../../../libs/theme/layout';
import { BAR_MAX_FONT_SCALE } from '../../../libs/theme/typography';
import { DONENESS_LEVELS } from '../../../types/egg';
import type { Doneness } from '../../../types/egg';
import { DONENESS_PRESETS_C } from '../../../utils/doneness';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

type DonenessPresetsProps = { doneness: Doneness; onSelect(yolkTempC: number): void };

export const DonenessPresets = memo(function DonenessPresets({
  doneness,
  onSelect,
}: DonenessPresetsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.presets}>
      {DONENESS_LEVELS.map((level) => (
        <Touchable
          key={level}
          aria-selected={level === doneness}
          onPress={() => onSelect(DONENESS_PRESETS_C[level])}
          style={styles.preset}
        >
          <Text
            variant={level === doneness ? 'captionStrong' : 'caption'}
            color={level === doneness ? 'onPrimaryContainer' : 'textSecondary'}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {t(`doneness.${level}.name`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', marginTop: -SPACING.sm },
  preset: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: SPACING.xs,
  },
});
