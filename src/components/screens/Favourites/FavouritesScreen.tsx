import Heart from 'lucide-react-native/icons/heart';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FavouriteList } from './FavouriteList';
import { selectIsProActive } from '../../../libs/store/slices/entitlementSlice';
import {
  favouriteDeleted,
  favouriteRenamed,
  favouriteRestored,
  selectFavourites,
} from '../../../libs/store/slices/favouritesSlice';
import { useAppDispatch, useAppSelector } from '../../../libs/store/storeHooks';
import type { Favourite } from '../../../types/favourite';
import { FavouriteNameSheet } from '../../cook/FavouriteNameSheet';
import { useStartCook } from '../../cook/useStartCook';
import { closeScreen } from '../../navigation/routes';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { UndoSnackbar } from '../../ui/UndoSnackbar';

export function FavouritesScreen({ navigation }: ScreenProps<'Favourites'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const favourites = useAppSelector(selectFavourites);
  const isProActive = useAppSelector(selectIsProActive);
  const { requestStart, replaceConfirmation } = useStartCook();
  const [favouriteToRename, setFavouriteToRename] = useState<Favourite | null>(null);
  const [deletion, setDeletion] = useState<{ item: Favourite; index: number } | null>(null);

  function deleteFavourite(favourite: Favourite): void {
    setDeletion({ item: favourite, index: favourites.indexOf(favourite) });
    dispatch(favouriteDeleted(favourite.id));
  }

  function formatLockedMessage(): string {
    if (favourites.length === 0) return t('favourites.lockedMessage');
    if (favourites.length === 1) return t('favourites.oneKept');
    return t('favourites.severalKept', { favouriteCount: favourites.length });
  }

  if (!isProActive) {
    return (
      <EmptyState
        icon={Lock}
        title={t('favourites.lockedTitle')}
        message={formatLockedMessage()}
        action={{ label: t('pro.unlock'), onPress: () => navigation.navigate('Upsell') }}
      />
    );
  }

  return (
    <>
      {favourites.length > 0 ? (
        <FavouriteList
          favourites={favourites}
          onStart={requestStart}
          onRename={setFavouriteToRename}
          onDelete={deleteFavourite}
        />
      ) : (
        <EmptyState
          icon={Heart}
          title={t('favourites.emptyTitle')}
          message={t('favourites.emptyMessage')}
          action={{ label: t('common.goToTimer'), onPress: () => closeScreen(navigation) }}
        />
      )}
      {deletion && (
        <UndoSnackbar
          key={deletion.item.id}
          message={t('favourites.deleted', { name: deletion.item.name })}
          onUndo={() => dispatch(favouriteRestored(deletion))}
          onClose={() => setDeletion(null)}
        />
      )}
      {favouriteToRename && (
        <FavouriteNameSheet
          title={t('favourites.renameTitle')}
          initialName={favouriteToRename.name}
          onSave={(name) => dispatch(favouriteRenamed({ id: favouriteToRename.id, name }))}
          onClose={() => setFavouriteToRename(null)}
        />
      )}
      {replaceConfirmation}
    </>
  );
}
