import HistoryIcon from 'lucide-react-native/icons/history';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryEntrySheet } from './HistoryEntrySheet';
import { HistoryList } from './HistoryList';
import {
  historyEntryDeleted,
  historyEntryRestored,
  selectHistoryEntries,
} from '../../../libs/store/slices/historySlice';
import { useAppDispatch, useAppSelector } from '../../../libs/store/storeHooks';
import type { HistoryEntry } from '../../../types/history';
import { useStartCook } from '../../cook/useStartCook';
import { closeScreen } from '../../navigation/routes';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { UndoSnackbar } from '../../ui/UndoSnackbar';

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const entries = useAppSelector(selectHistoryEntries);
  const { requestStart, replaceConfirmation } = useStartCook();
  const [openEntry, setOpenEntry] = useState<HistoryEntry | null>(null);
  const [deletion, setDeletion] = useState<{ item: HistoryEntry; index: number } | null>(null);

  const deleteEntry = useCallback(
    (entry: HistoryEntry) => {
      setDeletion({ item: entry, index: entries.indexOf(entry) });
      dispatch(historyEntryDeleted(entry.id));
    },
    [dispatch, entries],
  );

  return (
    <>
      {entries.length > 0 ? (
        <HistoryList
          entries={entries}
          onOpen={setOpenEntry}
          onStart={requestStart}
          onDelete={deleteEntry}
        />
      ) : (
        <EmptyState
          icon={HistoryIcon}
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
          action={{ label: t('common.goToTimer'), onPress: () => closeScreen(navigation) }}
        />
      )}
      {deletion && (
        <UndoSnackbar
          key={deletion.item.id}
          message={t('history.deleted')}
          onUndo={() => dispatch(historyEntryRestored(deletion))}
          onClose={() => setDeletion(null)}
        />
      )}
      {openEntry && <HistoryEntrySheet entry={openEntry} onClose={() => setOpenEntry(null)} />}
      {replaceConfirmation}
    </>
  );
}
