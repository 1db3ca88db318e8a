import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../libs/theme/layout';
import { EggThumbnail } from '../illustrations/EggThumbnail';
import { Card } from '../ui/Card';
import { SwipeToDelete } from '../ui/SwipeToDelete';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type SavedEggRowProps = {
  yolkTempC: number;
  title: string;
  details: string[];
  accessibilityHint: string;
  startButton: ReactNode;
  onPress(): void;
  onRename?: () => void;
  onDelete(): void;
};

/** A row of History or Favourites. Each gesture is also an accessibility action. */
export function SavedEggRow({
  yolkTempC,
  title,
  details,
  accessibilityHint,
  startButton,
  onPress,
  onRename,
  onDelete,
}: SavedEggRowProps): ReactElement {
  const { t } = useTranslation();
  const accessibilityActions = [
    ...(onRename ? [{ name: 'rename', label: t('favourites.rename') }] : []),
    { name: 'delete', label: t('common.delete') },
  ];

  return (
    <SwipeToDelete onDelete={onDelete}>
      {(isRevealed) => (
        <Card style={[styles.card, isRevealed && styles.revealedCard]}>
          <Touchable
            accessibilityHint={accessibilityHint}
            accessibilityActions={accessibilityActions}
            onAccessibilityAction={({ nativeEvent: { actionName } }) => {
              if (actionName === 'rename') onRename?.();
              if (actionName === 'delete') onDelete();
            }}
            disabled={isRevealed}
            onPress={onPress}
            onLongPress={onRename}
            style={styles.summary}
          >
            <EggThumbnail height={48} yolkTempC={yolkTempC} />
            <View style={styles.labels}>
              <Text variant="bodyLargeStrong">{title}</Text>
              {details.map((detail) => (
                <Text key={detail} variant="caption" color="textSecondary">
                  {detail}
                </Text>
              ))}
            </View>
          </Touchable>
          <View style={styles.startButton}>{startButton}</View>
        </Card>
      )}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: 0,
  },
  summary: {
    flexGrow: 1,
    flexBasis: 176,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 14,
    paddingRight: SPACING.xs,
  },
  revealedCard: { pointerEvents: 'none' },
  labels: { flex: 1 },
  startButton: { paddingRight: SPACING.md, paddingVertical: SPACING.sm },
});
