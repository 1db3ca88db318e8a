import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../../libs/hooks/useFormatters';
import { useScreenSize } from '../../../libs/hooks/useScreenSize';
import { formatEggSpec, formatEntryTitle, joinDetails } from '../../../libs/i18n/eggText';
import { RADII } from '../../../libs/theme/layout';
import type { EggSpec } from '../../../types/egg';
import type { HistoryEntry } from '../../../types/history';
import { SavedEggRow } from '../../cook/SavedEggRow';
import { Button } from '../../ui/Button';

export type HistoryRowProps = {
  entry: HistoryEntry;
  onOpen(entry: HistoryEntry): void;
  onStart(specs: EggSpec[]): void;
  onDelete(entry: HistoryEntry): void;
};

export const HistoryRow = memo(function HistoryRow({
  entry,
  onOpen,
  onStart,
  onDelete,
}: HistoryRowProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { isNarrow } = useScreenSize();
  // Two lines leave room for the details on a narrow screen.
  const cookAgainLabel = t('history.cookAgain').replace(' ', isNarrow ? '\n' : ' ');
  const cookDetails = joinDetails(
    formatters.formatClockTime(Date.parse(entry.finishedAt)),
    entry.rating ? t(`rating.${entry.rating}`) : formatters.formatAltitude(entry.altitudeM),
  );

  return (
    <SavedEggRow
      yolkTempC={entry.spec.yolkTempC}
      title={formatEntryTitle(t, entry)}
      details={[formatEggSpec(t, formatters, entry.spec), cookDetails]}
      accessibilityHint={t('history.openHint')}
      startButton={
        <Button
          variant="tonal"
          size="small"
          label={cookAgainLabel}
          accessibilityHint={formatEntryTitle(t, entry)}
          onPress={() => onStart([entry.spec])}
          style={isNarrow && styles.narrowButton}
        />
      }
      onPress={() => onOpen(entry)}
      onDelete={() => onDelete(entry)}
    />
  );
});

const styles = StyleSheet.create({
  narrowButton: { minWidth: 64, paddingHorizontal: 10, borderRadius: RADII.control },
});
