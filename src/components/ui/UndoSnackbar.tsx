import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Snackbar } from './Snackbar';
import { useBottomPadding } from '../../libs/hooks/useBottomPadding';

type UndoSnackbarProps = { message: string; onUndo(): void; onClose(): void };

export function UndoSnackbar({ message, onUndo, onClose }: UndoSnackbarProps): ReactElement {
  const { t } = useTranslation();
  const bottom = useBottomPadding();

  function undoAndClose(): void {
    onUndo();
    onClose();
  }

  return (
    <Snackbar
      message={message}
      action={{ label: t('common.undo'), onPress: undoAndClose }}
      onTimeout={onClose}
      style={{ bottom }}
    />
  );
}
