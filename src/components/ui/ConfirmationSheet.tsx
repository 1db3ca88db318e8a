import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { SPACING } from '../../libs/theme/layout';

type ConfirmationSheetProps = {
  title: string;
  message: string;
  confirmLabel: string;
  declineLabel: string;
  onConfirm(): void;
  onDecline(): void;
};

/** Asks before an action that cannot be undone. */
export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  declineLabel,
  onConfirm,
  onDecline,
}: ConfirmationSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onDecline}>
      <Text color="textSecondary">{message}</Text>
      {/* The safe choice is last, where a double tap on a footer button would land. */}
      <View style={styles.actions}>
        <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
        <Button variant="secondary" label={declineLabel} onPress={onDecline} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, marginTop: SPACING.sm },
});
