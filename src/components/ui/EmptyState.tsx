import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { ScrollScreen } from './ScrollScreen';
import { Text } from './Text';
import { SPACING } from '../../libs/theme/layout';
import { EggCup } from '../illustrations/EggCup';

type EmptyStateProps = {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
};

/** Fills a screen that has nothing else to show, and says what to do next. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <ScrollScreen footer={action && <Button {...action} />} contentStyle={styles.content}>
      <EggCup badgeIcon={icon} />
      <View style={styles.text}>
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
  text: { width: '100%', maxWidth: 320, gap: SPACING.sm },
});
