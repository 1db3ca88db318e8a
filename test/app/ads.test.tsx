import { screen } from '@testing-library/react-native';

import { createStorePurchase } from '../../dev/fakes/createFakeBillingModule';
import { createTrial } from '../../dev/sampleData';
import { createFreeScenario, createProScenario } from '../../dev/scenarioBuilders';
import { createAdBanner } from '../../src/libs/services/createAdBanner';
import {
  advanceSeconds,
  createPlatformFakes,
  launchApp,
  pressControl,
  renderApp,
} from '../renderApp';

describe('a sponsor message', () => {
  const ad = {
    kind: 'sponsor',
    title: '<b>Egg cups</b>',
    text: 'For every peak.',
    url: 'https://example.com/cups',
  } as const;

  test('is labelled as an ad and rendered as plain text', async () => {
    await renderApp(createFreeScenario({}, { ad }));

    expect(screen.getByRole('link')).toHaveTextContent(/^Ad\s*<b>Egg cups<\/b> For every peak\.$/);
  });

  test('opens its link', async () => {
    const { systemUi } = await renderApp(createFreeScenario({}, { ad }));

    await pressControl('link', /^Ad/);

    expect(systemUi.openedTargets).toEqual(['https://example.com/cups']);
  });
});

describe('the slot', () => {
  function renderWithOfflineAdBanner(adUrl: string | undefined) {
    const adBanner = createAdBanner({
      adUrl,
      fetch: () => Promise.reject(new TypeError('Network request failed')),
    });
    return launchApp({ ...createPlatformFakes(createFreeScenario()), adBanner });
  }

  test('shows the bundled Pro banner when no URL is set', async () => {
    await renderWithOfflineAdBanner(undefined);

    expect(screen.getByRole('link')).toHaveTextContent(/Yolkpeak Pro/);
  });

  test('collapses when the request fails', async () => {
    await renderWithOfflineAdBanner('https://example.com/ad.json');

    expect(screen.getByRole('button', { name: 'Start' })).toBeVisible();
    expect(screen.queryByTestId('adSlot')).toBeNull();
  });

  test('collapses after 3 s when the ownership query never resolves', async () => {
    await renderApp(createFreeScenario({}, { ad: null, billing: { latencyMs: Infinity } }));

    await advanceSeconds(3);

    expect(screen.queryByTestId('adSlot')).not.toBeOnTheScreen();
  });
});

test.each([
  ['a Pro user', () => createProScenario()],
  ['a user in the trial', () => createFreeScenario({ entitlement: createTrial(1) })],
  [
    'a Pro user after a reinstall, with a slow store',
    () =>
      createFreeScenario({}, { billing: { purchases: [createStorePurchase()], latencyMs: 2000 } }),
  ],
])('%s causes no request', async (_user, createScenario) => {
  const { adBanner } = await renderApp(createScenario());

  await advanceSeconds(10);

  expect(adBanner.requestCount).toBe(0);
});
