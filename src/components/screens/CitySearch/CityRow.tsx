import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormatters } from '../../../libs/hooks/useFormatters';
import { createStylesHook } from '../../../libs/theme/createStylesHook';
import { SPACING } from '../../../libs/theme/layout';
import type { City } from '../../../types/city';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

type CityRowProps = { city: City; onSelect(city: City): void };

export const CityRow = memo(function CityRow({ city, onSelect }: CityRowProps): ReactElement {
  const styles = useStyles();
  const { formatAltitude } = useFormatters();
  return (
    <Touchable onPress={() => onSelect(city)} style={styles.row}>
      <View style={styles.names}>
        <Text variant="bodyStrong">{city.name}</Text>
        <Text variant="caption" color="textSecondary">
          {city.region === null ? city.country : `${city.region}, ${city.country}`}
        </Text>
      </View>
      <Text variant="labelStrong" color="onPrimaryContainer">
        {formatAltitude(city.elevationM)}
      </Text>
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  names: { flex: 1 },
}));
