import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenSize } from '../../libs/hooks/useScreenSize';
import { noticeDismissed, selectNotice } from '../../libs/store/slices/noticeSlice';
import { useAppDispatch, useAppSelector } from '../../libs/store/storeHooks';
import { SPACING, TOUCH_TARGET_SIZE } from '../../libs/theme/layout';
import { MAX_EGG_COUNT } from '../../types/egg';
import { MAX_FAVOURITE_COUNT } from '../../types/favourite';
import { Snackbar } from '../ui/Snackbar';

/** Sits at the top, because the bottom of each screen holds its main action. */
export function NoticeSnackbar(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const notice = useAppSelector(selectNotice);
  // On a short screen it covers the header, or it would cover the time.
  const headerOffset = useScreenSize().isShort ? 0 : TOUCH_TARGET_SIZE + SPACING.lg;
  const top = useSafeAreaInsets().top + headerOffset;
  if (notice === null) return null;

  return (
    <Snackbar
      key={notice}
      message={t(`notice.${notice}`, {
        maxEggCount: MAX_EGG_COUNT,
        maxFavouriteCount: MAX_FAVOURITE_COUNT,
      })}
      onTimeout={() => dispatch(noticeDismissed())}
      style={{ top }}
    />
  );
}
