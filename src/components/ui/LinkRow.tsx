import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { ListRowProps } from './ListRow';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTheme } from '../../libs/theme/ThemeContext';

type LinkRowProps = Pick<ListRowProps, 'icon' | 'label' | 'description'> & {
  value?: string;
  isLoading?: boolean;
  onPress(): void;
};

export function LinkRow({
  value,
  isLoading = false,
  onPress,
  ...rowProps
}: LinkRowProps): ReactElement {
  const { colors } = useTheme();
  const accessory = isLoading ? (
    <ActivityIndicator aria-hidden color={colors.accent} />
  ) : (
    <Icon icon={ChevronRight} size={18} color="textSecondary" />
  );

  return (
    <Touchable aria-busy={isLoading} disabled={isLoading} onPress={onPress}>
      <ListRow {...rowProps} accessory={accessory}>
        {value !== undefined && (
          <Text variant="label" color="textSecondary">
            {value}
          </Text>
        )}
      </ListRow>
    </Touchable>
  );
}
