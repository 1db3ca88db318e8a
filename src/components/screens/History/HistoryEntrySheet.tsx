import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useClockValue } from '../../../libs/hooks/useClockValue';
import { useFormatters } from '../../../libs/hooks/useFormatters';
import { formatEggSpec, formatEntryTitle, joinDetails } from '../../../libs/i18n/eggText';
import { formatDay } from '../../../libs/i18n/formatDay';
import { createStylesHook } from '../../../libs/theme/createStylesHook';
import { SPACING } from '../../../libs/theme/layout';
import type { HistoryEntry } from '../../../types/history';
import { getDayStartMs } from '../../../utils/history';
import { RatingPicker } from '../../cook/RatingPicker';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

function Detail({ label, value }: { label: string; value: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.detail}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <Text variant="labelStrong" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

export function HistoryEntrySheet({
  entry,
  onClose,
}: {
  entry: HistoryEntry;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatters = useFormatters();
  const todayStartMs = useClockValue(getDayStartMs);
  const finishedAtMs = Date.parse(entry.finishedAt);

  return (
    <Sheet title={formatEntryTitle(t, entry)} onClose={onClose}>
      <View style={styles.details}>
        <Detail label={t('history.egg')} value={formatEggSpec(t, formatters, entry.spec)} />
        <Detail
          label={t('history.finished')}
          value={joinDetails(
            formatDay(t, formatters, finishedAtMs, todayStartMs),
            formatters.formatClockTime(finishedAtMs),
          )}
        />
        <Detail label={t('altitude.title')} value={formatters.formatAltitude(entry.altitudeM)} />
        {entry.adjustmentPercent !== 0 && (
          <Detail
            label={t('settings.adjustment')}
            value={formatters.formatSignedPercent(entry.adjustmentPercent)}
          />
        )}
      </View>
      <RatingPicker
        cookId={entry.cookId}
        adjustmentPercent={entry.adjustmentPercent}
        specs={[entry.spec]}
        hint={t('rating.hint')}
      />
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  details: {
    gap: SPACING.sm,
    paddingBottom: SPACING.lg,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  detail: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  value: { flexShrink: 1 },
}));
