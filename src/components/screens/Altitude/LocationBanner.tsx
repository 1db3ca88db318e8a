import CircleCheck from 'lucide-react-native/icons/circle-check';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocationState } from './useAltitudeLocation';
import { useFormatters } from '../../../libs/hooks/useFormatters';
import { useServices } from '../../../libs/RuntimeContext';
import type { LocationFailure } from '../../../types/altitude';
import { Banner } from '../../ui/Banner';

type LocationBannerProps = { location: LocationState; onRetry(): void };

export function LocationBanner({ location, onRetry }: LocationBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const { formatAltitude } = useFormatters();

  function getFailureAction(reason: LocationFailure): { label: string; onPress(): void } {
    switch (reason) {
      case 'permissionDenied':
      case 'approximateOnly':
        return { label: t('common.openSettings'), onPress: systemUi.openAppSettings };
      case 'servicesDisabled':
        return { label: t('common.openSettings'), onPress: systemUi.openLocationSettings };
      default:
        return { label: t('common.tryAgain'), onPress: onRetry };
    }
  }

  switch (location.status) {
    case 'locating':
      return <Banner variant="warning" icon={LocateFixed} message={t('location.locating')} />;
    case 'found':
      return (
        <Banner
          variant="warning"
          icon={CircleCheck}
          message={t('location.found', { altitude: formatAltitude(location.fix.altitudeM) })}
        />
      );
    case 'failed':
      return (
        <Banner
          variant="warning"
          icon={MapPinOff}
          message={t(`location.failure.${location.reason}`)}
          action={getFailureAction(location.reason)}
        />
      );
    default:
      return null;
  }
}
