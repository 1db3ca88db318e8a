import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../libs/RuntimeContext';
import { selectSelectedSpec } from '../../../libs/store/slices/eggSetupSlice';
import { favouriteSaved } from '../../../libs/store/slices/favouritesSlice';
import { noticeRaised } from '../../../libs/store/slices/noticeSlice';
import { useAppDispatch, useAppSelector } from '../../../libs/store/storeHooks';
import { getDoneness } from '../../../utils/doneness';
import { formatTimestamp } from '../../../utils/time';
import { FavouriteNameSheet } from '../../cook/FavouriteNameSheet';

export function SaveFavouriteSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const spec = useAppSelector(selectSelectedSpec);
  // One id for the sheet makes a repeated tap on Save idempotent.
  const [id] = useState(useServices().createId);

  function saveFavourite(name: string): void {
    dispatch(favouriteSaved({ id, name, spec, createdAt: formatTimestamp(Date.now()) }));
    dispatch(noticeRaised('favouriteSaved'));
  }

  return (
    <FavouriteNameSheet
      title={t('favourites.saveTitle')}
      initialName={t(`doneness.${getDoneness(spec.yolkTempC)}.favouriteName`)}
      onSave={saveFavourite}
      onClose={onClose}
    />
  );
}
