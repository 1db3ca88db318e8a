import { Location, LocationAccuracy, LocationProfile, type Position } from 'expo-location/next';

import type { AltitudeLocator, LocationResult } from '../../types/altitude';
import { isSupportedAltitude } from '../../utils/isSupportedAltitude';
import { roundToStep } from '../../utils/math';
import { MINUTE_MS, SECOND_MS } from '../../utils/time';

const LOCATION_TIMEOUT_MS = 15 * SECOND_MS;
/** A watcher can start with a cached position from another altitude. */
const MAX_POSITION_AGE_MS = 5 * MINUTE_MS;
const ALTITUDE_STEP_M = 10;

function readAltitude({ mslAltitude, altitude, verticalAccuracy }: Position): LocationResult {
  const measuredM = mslAltitude ?? altitude;
  // Without an accuracy, exactly 0 m is a provider's default value rather than a measurement.
  const isMeasured = verticalAccuracy === null ? altitude !== 0 : verticalAccuracy > 0;
  if (measuredM === null || !isMeasured) {
    return { status: 'failed', reason: 'noAltitude' };
  }
  // `|| 0` replaces negative zero, which would be displayed with a minus sign.
  const altitudeM = roundToStep(measuredM, ALTITUDE_STEP_M) || 0;
  if (!isSupportedAltitude(altitudeM)) {
    return { status: 'failed', reason: 'outOfRange' };
  }
  return { status: 'found', fix: { altitudeM, accuracyM: verticalAccuracy } };
}

/** Watches past unusable positions: the first ones often come from Wi-Fi, with no altitude. */
function waitForAltitude(signal: AbortSignal): Promise<LocationResult> {
  return new Promise((resolve) => {
    let latestResult: LocationResult = { status: 'failed', reason: 'timeout' };

    const watcher = Location.watchPosition({
      profile: LocationProfile.OTHER_NAVIGATION,
      onPosition(position) {
        if (Date.now() - position.timestamp > MAX_POSITION_AGE_MS) {
          return;
        }
        latestResult = readAltitude(position);
        if (latestResult.status === 'found') {
          stopWatching(latestResult);
        }
      },
      onError: () => stopWatching({ status: 'failed', reason: 'error' }),
    });
    const timeoutId = setTimeout(() => stopWatching(latestResult), LOCATION_TIMEOUT_MS);
    signal.addEventListener('abort', abortWatching);

    function abortWatching(): void {
      stopWatching({ status: 'aborted' });
    }

    function stopWatching(result: LocationResult): void {
      resolve(result);
      clearTimeout(timeoutId);
      signal.removeEventListener('abort', abortWatching);
      watcher.dispose();
    }
  });
}

async function locateAltitude(signal: AbortSignal): Promise<LocationResult> {
  try {
    // Precedes the prompt, because iOS reports disabled services as a denied permission.
    if (!Location.hasLocationServicesEnabled()) {
      return { status: 'failed', reason: 'servicesDisabled' };
    }
    const permission = await Location.requestForegroundPermissions();
    if (signal.aborted) {
      return { status: 'aborted' };
    }
    if (!permission.granted) {
      return { status: 'failed', reason: 'permissionDenied' };
    }
    if (permission.accuracy !== LocationAccuracy.FULL) {
      return { status: 'failed', reason: 'approximateOnly' };
    }
    return await waitForAltitude(signal);
  } catch {
    return { status: 'failed', reason: 'error' };
  }
}

export function createAltitudeLocator(): AltitudeLocator {
  return { locateAltitude };
}
