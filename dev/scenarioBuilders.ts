import { createStorePurchase } from './fakes/createFakeBillingModule';
import { createAltitude, createSettings } from './sampleData';
import type { StoredState } from '../src/types/storedState';
import type { Scenario } from '../test/fakes/createFakeServices';

type FakeBehaviour = Omit<Scenario, 'storedState'>;

/** A user past the first run, at 1,600 m, with metric units and no seasonal look. */
export function createFreeScenario(
  storedState: Partial<StoredState> = {},
  behaviour: FakeBehaviour = {},
): Scenario {
  const settings = createSettings({ seasonalTheme: 'off' });
  return { ...behaviour, storedState: { altitude: createAltitude(), settings, ...storedState } };
}

/** The user of `createFreeScenario` after buying Pro. */
export function createProScenario(
  storedState: Partial<StoredState> = {},
  behaviour: FakeBehaviour = {},
): Scenario {
  return createFreeScenario(
    {
      entitlement: { isProPurchased: true, trialStartedAt: null, hasTrialEnded: false },
      ...storedState,
    },
    { billing: { purchases: [createStorePurchase({ isFinished: true })] }, ...behaviour },
  );
}
