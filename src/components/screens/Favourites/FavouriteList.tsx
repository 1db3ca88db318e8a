import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { useBottomPadding } from '../../../libs/hooks/useBottomPadding';
import { useFormatters } from '../../../libs/hooks/useFormatters';
import { formatDoneness, formatSizeAndStart, joinDetails } from '../../../libs/i18n/eggText';
import { formatSpokenDuration } from '../../../libs/i18n/formatSpokenDuration';
import { selectCookConditions } from '../../../libs/store/selectors/selectCookConditions';
import { useAppSelector } from '../../../libs/store/storeHooks';
import { SCREEN_MARGIN, SPACING } from '../../../libs/theme/layout';
import type { EggSpec } from '../../../types/egg';
import type { Favourite } from '../../../types/favourite';
import { planEgg } from '../../../utils/cookTime';
import { formatDuration } from '../../../utils/duration';
import { SavedEggRow } from '../../cook/SavedEggRow';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';

type FavouriteListProps = {
  favourites: Favourite[];
  onStart(specs: EggSpec[]): void;
  onRename(favourite: Favourite): void;
  onDelete(favourite: Favourite): void;
};

export function FavouriteList({
  favourites,
  onStart,
  onRename,
  onDelete,
}: FavouriteListProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const paddingBottom = useBottomPadding();
  const conditions = useAppSelector(selectCookConditions);

  function renderFavourite(favourite: Favourite): ReactElement {
    const { spec, cookSeconds } = planEgg(favourite.spec, conditions);
    const startFavourite = (): void => onStart([favourite.spec]);
    return (
      <SavedEggRow
        yolkTempC={spec.yolkTempC}
        title={favourite.name}
        details={[joinDetails(formatDoneness(t, spec), formatSizeAndStart(t, formatters, spec))]}
        accessibilityHint={t('favourites.startHint')}
        startButton={
          <Button
            variant="tonal"
            size="small"
            icon={Play}
            label={formatDuration(cookSeconds)}
            aria-label={`${t('setup.start')}, ${formatSpokenDuration(t, cookSeconds)}`}
            onPress={startFavourite}
          />
        }
        onPress={startFavourite}
        onRename={() => onRename(favourite)}
        onDelete={() => onDelete(favourite)}
      />
    );
  }

  return (
    <FlatList
      data={favourites}
      renderItem={({ item }) => renderFavourite(item)}
      ListHeaderComponent={
        <Text variant="label" color="textSecondary" style={styles.header}>
          {t('favourites.timesFor', { altitude: formatters.formatAltitude(conditions.altitudeM) })}
        </Text>
      }
      ListFooterComponent={
        <Text variant="caption" color="textSecondary" align="center" style={styles.footer}>
          {t('favourites.gestureHint')}
        </Text>
      }
      maxToRenderPerBatch={4}
      windowSize={5}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SCREEN_MARGIN + SPACING.xs,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
});
