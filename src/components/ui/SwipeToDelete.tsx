import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { createStylesHook } from '../../libs/theme/createStylesHook';
import { RADII, SCREEN_MARGIN, SPACING } from '../../libs/theme/layout';
import { BAR_MAX_FONT_SCALE } from '../../libs/theme/typography';

type SwipeToDeleteProps = { onDelete(): void; children(isRevealed: boolean): ReactNode };

/** Spans the screen's width. `children` must offer deletion as an accessibility action too. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);

  function renderDeleteButton(): ReactElement {
    return (
      <View style={styles.slot}>
        {isRevealed && (
          <Touchable onPress={onDelete} style={styles.button}>
            <Icon icon={Trash2} size={22} color="onError" />
            <Text
              variant="captionStrong"
              color="onError"
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {t('common.delete')}
            </Text>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      overshootFriction={8}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      containerStyle={styles.container}
      childrenContainerStyle={styles.content}
    >
      {children(isRevealed)}
    </ReanimatedSwipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { marginBottom: SPACING.sm },
  content: { marginHorizontal: SCREEN_MARGIN },
  slot: { width: 96 },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    marginLeft: SPACING.sm - SCREEN_MARGIN,
    marginRight: SCREEN_MARGIN,
    borderRadius: RADII.card,
    backgroundColor: colors.error,
  },
}));
