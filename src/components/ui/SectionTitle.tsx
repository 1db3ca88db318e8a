import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { SPACING } from '../../libs/theme/layout';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <Text variant="captionStrong" color="textSecondary" role="heading" style={styles.title}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
