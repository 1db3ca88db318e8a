import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../../libs/RuntimeContext';
import type { AltitudeFix, LocationResult } from '../../../types/altitude';

export type LocationState = LocationResult | { status: 'idle' | 'locating' };

type AltitudeLocation = {
  location: LocationState;
  startLocating(): void;
  /** Discards a pending request or a fix. A failure stays, because it explains the manual entry. */
  discardLocation(): void;
};

export function useAltitudeLocation(
  shouldLocateOnMount: boolean,
  onFix: (fix: AltitudeFix) => void,
): AltitudeLocation {
  const { altitudeLocator } = useServices();
  const [location, setLocation] = useState<LocationState>({
    status: shouldLocateOnMount ? 'locating' : 'idle',
  });
  const reportFix = useEffectEvent(onFix);
  const isLocating = location.status === 'locating';

  useEffect(() => {
    if (!isLocating) return;
    const controller = new AbortController();
    void altitudeLocator.locateAltitude(controller.signal).then((result) => {
      if (controller.signal.aborted) return;
      setLocation(result);
      if (result.status === 'found') reportFix(result.fix);
    });
    return () => controller.abort();
  }, [altitudeLocator, isLocating]);

  return {
    location,
    startLocating: () => setLocation({ status: 'locating' }),
    discardLocation() {
      if (location.status !== 'failed') setLocation({ status: 'idle' });
    },
  };
}
