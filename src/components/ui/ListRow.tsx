import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { SPACING } from '../../libs/theme/layout';

export type ListRowProps = {
  icon: LucideIcon;
  label: string;
  description?: string;
  /** A small mark that stays at the end of the row. */
  accessory?: ReactNode;
  /** A value or control, which moves under the label when both do not fit. */
  children?: ReactNode;
};

export function ListRow({
  icon,
  label,
  description,
  accessory,
  children,
}: ListRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon icon={icon} color="textSecondary" />
      <View style={styles.body}>
        <View style={styles.labels}>
          <Text>{label}</Text>
          {description !== undefined && (
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          )}
        </View>
        {children}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 54,
    paddingVertical: 6,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginLeft: SPACING.xs,
  },
  labels: { flexShrink: 1, paddingVertical: SPACING.xs },
});
