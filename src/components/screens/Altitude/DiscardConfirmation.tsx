import { usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';

/** Asks before the screen closes with an altitude that has not been saved. */
export function DiscardConfirmation({
  hasUnsavedInput,
}: {
  hasUnsavedInput: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [preventedAction, setPreventedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setPreventedAction(data.action));
  if (preventedAction === null) return null;

  return (
    <ConfirmationSheet
      title={t('altitude.discardTitle')}
      message={t('altitude.discardMessage')}
      confirmLabel={t('altitude.discard')}
      declineLabel={t('altitude.keepEditing')}
      onConfirm={() => navigation.dispatch(preventedAction)}
      onDecline={() => setPreventedAction(null)}
    />
  );
}
