import { simulateLatency } from './simulateLatency';
import type { AltitudeLocator, LocationResult } from '../../src/types/altitude';

export type FakeLocationBehaviour = { result: LocationResult; latencyMs: number };

export type FakeAltitudeLocator = AltitudeLocator & {
  behaviour: FakeLocationBehaviour;
  requestCount: number;
};

export function createFakeAltitudeLocator(
  overrides: Partial<FakeLocationBehaviour> = {},
): FakeAltitudeLocator {
  const locator: FakeAltitudeLocator = {
    behaviour: {
      result: { status: 'found', fix: { altitudeM: 1610, accuracyM: 12 } },
      latencyMs: 0,
      ...overrides,
    },
    requestCount: 0,
    async locateAltitude(signal) {
      locator.requestCount += 1;
      await simulateLatency(locator.behaviour.latencyMs);
      return signal.aborted ? { status: 'aborted' } : locator.behaviour.result;
    },
  };
  return locator;
}
