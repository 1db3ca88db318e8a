import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useFormatters } from '../../../libs/hooks/useFormatters';
import { useScreenSize } from '../../../libs/hooks/useScreenSize';
import { formatEggSpec, formatEntryTitle, joinDetails } from '../../../libs/i18n/eggText';
import type { EggSpec } from '../../../types/egg';
import type { HistoryEntry } from '../../../types/history';
import { SavedEggRow } from '../../cook/SavedEggRow';
import { Button } from '../../ui/Button';

/** On a narrow screen, the button's label takes two lines to leave room for the details. */
const NARROW_BUTTON_WIDTH = 72;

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
  const { fontScale } = useWindowDimensions();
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
          label={t('history.cookAgain')}
          onPress={() => onStart([entry.spec])}
          style={isNarrow && { maxWidth: NARROW_BUTTON_WIDTH * fontScale, paddingHorizontal: 8 }}
        />
      }
      onPress={() => onOpen(entry)}
      onDelete={() => onDelete(entry)}
    />
  );
});
