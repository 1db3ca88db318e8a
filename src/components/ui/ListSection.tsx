import { Children } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { SectionTitle } from './SectionTitle';
import { createStylesHook } from '../../libs/theme/createStylesHook';

type ListSectionProps = { title?: string; children: ReactNode };

/** A card with a divider between its children. */
export function ListSection({ title, children }: ListSectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {title !== undefined && <SectionTitle title={title} />}
      <Card style={styles.card}>
        {Children.map(
          children,
          (child, index) => child && <View style={index > 0 && styles.divider}>{child}</View>,
        )}
      </Card>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { paddingVertical: 0 },
  divider: { borderTopWidth: 1, borderColor: colors.border },
}));
