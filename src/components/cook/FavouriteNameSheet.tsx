import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_FAVOURITE_NAME_LENGTH } from '../../types/favourite';
import { parseFavouriteName } from '../../utils/parseFavouriteName';
import { TextInputSheet } from '../ui/TextInputSheet';

type FavouriteNameSheetProps = {
  title: string;
  initialName: string;
  onSave(name: string): void;
  onClose(): void;
};

export function FavouriteNameSheet({
  title,
  initialName,
  onSave,
  onClose,
}: FavouriteNameSheetProps): ReactElement {
  const { t } = useTranslation();

  function submitName(text: string): string | null {
    const { error, name, characterCount } = parseFavouriteName(text);
    if (error)
      return t(`favourites.nameError.${error}`, {
        characterCount,
        maxLength: MAX_FAVOURITE_NAME_LENGTH,
      });
    onSave(name);
    return null;
  }

  return (
    <TextInputSheet
      title={title}
      label={t('favourites.name')}
      hint={t('favourites.nameHint', { maxLength: MAX_FAVOURITE_NAME_LENGTH })}
      initialText={initialName}
      submitLabel={t('common.save')}
      onSubmit={submitName}
      onClose={onClose}
    />
  );
}
