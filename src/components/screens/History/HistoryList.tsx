import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { HistoryRow } from './HistoryRow';
import type { HistoryRowProps } from './HistoryRow';
import { useBottomPadding } from '../../../libs/hooks/useBottomPadding';
import { useClockValue } from '../../../libs/hooks/useClockValue';
import { useFormatters } from '../../../libs/hooks/useFormatters';
import { formatDay } from '../../../libs/i18n/formatDay';
import { SCREEN_MARGIN, SPACING } from '../../../libs/theme/layout';
import type { HistoryEntry } from '../../../types/history';
import { getDayStartMs, groupEntriesByDay } from '../../../utils/history';
import { SectionTitle } from '../../ui/SectionTitle';

type HistoryListProps = Omit<HistoryRowProps, 'entry'> & { entries: HistoryEntry[] };

export function HistoryList({ entries, ...rowProps }: HistoryListProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const paddingBottom = useBottomPadding();
  const todayStartMs = useClockValue(getDayStartMs);
  const sections = groupEntriesByDay(entries).map(({ dayStartMs, entries: data }) => ({
    key: String(dayStartMs),
    dayStartMs,
    data,
  }));

  return (
    <SectionList
      sections={sections}
      renderItem={({ item }) => <HistoryRow entry={item} {...rowProps} />}
      renderSectionHeader={({ section }) => (
        <View style={styles.header}>
          <SectionTitle title={formatDay(t, formatters, section.dayStartMs, todayStartMs)} />
        </View>
      )}
      stickySectionHeadersEnabled={false}
      initialNumToRender={12}
      maxToRenderPerBatch={4}
      windowSize={5}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs },
});
