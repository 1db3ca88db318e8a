import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { eggsCancelled } from '../../../libs/store/slices/cookSlice';
import { useAppDispatch } from '../../../libs/store/storeHooks';
import { applyAtCurrentTime } from '../../../libs/store/thunks/timeThunks';
import type { ActiveEgg, CookSession } from '../../../types/cook';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';

type CancelConfirmationProps = {
  cook: CookSession;
  /** One egg, or all eggs of `cook`. */
  eggs: ActiveEgg[];
  onClose(): void;
};

export function CancelConfirmation({ cook, eggs, onClose }: CancelConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const scope = eggs.length === cook.eggs.length ? 'cook' : 'egg';

  function cancelEggs(): void {
    onClose();
    dispatch(
      applyAtCurrentTime((nowMs) => eggsCancelled({ eggIds: eggs.map((egg) => egg.id), nowMs })),
    );
  }

  return (
    <ConfirmationSheet
      title={t(`cancel.${scope}.title`, { eggNumber: eggs[0]?.eggNumber ?? 1 })}
      message={t(`cancel.${scope}.message`)}
      confirmLabel={t(`cancel.${scope}.confirm`)}
      declineLabel={t('cook.keepCooking')}
      onConfirm={cancelEggs}
      onDecline={onClose}
    />
  );
}
