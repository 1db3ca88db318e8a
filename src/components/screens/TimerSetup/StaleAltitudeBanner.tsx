import MapPin from 'lucide-react-native/icons/map-pin';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  altitudeRecheckDismissed,
  selectIsAltitudeStale,
} from '../../../libs/store/slices/altitudeSlice';
import { selectAdvancedAtMs } from '../../../libs/store/slices/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../../libs/store/storeHooks';
import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';

export const StaleAltitudeBanner = memo(function StaleAltitudeBanner(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isStale = useAppSelector((state) =>
    selectIsAltitudeStale(state, selectAdvancedAtMs(state)),
  );
  if (!isStale) return null;

  return (
    <Banner
      variant="warning"
      icon={MapPin}
      message={t('setup.staleAltitude')}
      action={{
        label: t('setup.recheckAltitude'),
        onPress: () => navigation.navigate('Altitude', { shouldLocate: true }),
      }}
      onDismiss={() => dispatch(altitudeRecheckDismissed(Date.now()))}
    />
  );
});
