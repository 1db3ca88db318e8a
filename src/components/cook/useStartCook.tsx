import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../libs/RuntimeContext';
import { selectCookInProgress } from '../../libs/store/slices/cookSlice';
import { useAppDispatch, useAppSelector } from '../../libs/store/storeHooks';
import { startCook } from '../../libs/store/thunks/startCook';
import type { EggSpec } from '../../types/egg';
import { useAppNavigation } from '../navigation/routes';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';

type StartCook = {
  /** Starts the cook and opens it, or shows the upsell, or asks before replacing a cook. */
  requestStart(specs: EggSpec[]): void;
  /** The caller renders it. */
  replaceConfirmation: ReactElement | null;
};

export function useStartCook(): StartCook {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isCookInProgress = useAppSelector((state) => selectCookInProgress(state) !== null);
  const [replacementSpecs, setReplacementSpecs] = useState<EggSpec[] | null>(null);

  // The cook can finish while the question is open.
  if (replacementSpecs !== null && !isCookInProgress) setReplacementSpecs(null);

  const requestStart = useCallback(
    (specs: EggSpec[], options = { shouldReplace: false }) => {
      // A repeated tap arrives after the first one has navigated away.
      if (!navigation.isFocused()) return;

      const result = dispatch(startCook(specs, options));
      setReplacementSpecs(result === 'cookInProgress' ? specs : null);
      if (result === 'requiresPro') navigation.navigate('Upsell');
      if (result === 'started') {
        haptics.playStartFeedback();
        navigation.navigate('ActiveCook');
      }
    },
    [dispatch, haptics, navigation],
  );

  return {
    requestStart,
    replaceConfirmation: replacementSpecs && (
      <ConfirmationSheet
        title={t('cook.replaceTitle')}
        message={t('cook.replaceMessage')}
        confirmLabel={t('cook.replace')}
        declineLabel={t('cook.keepCooking')}
        onConfirm={() => requestStart(replacementSpecs, { shouldReplace: true })}
        onDecline={() => setReplacementSpecs(null)}
      />
    ),
  };
}
