import { act, screen } from '@testing-library/react-native';

import { createStorePurchase } from '../../dev/fakes/createFakeBillingModule';
import type { FakeBillingBehaviour } from '../../dev/fakes/createFakeBillingModule';
import { createFreeScenario, createProScenario } from '../../dev/scenarioBuilders';
import { SCENARIOS } from '../../dev/scenarios';
import { createBilling } from '../../src/libs/services/createBilling';
import { pressButtonWithoutWaiting, relaunchApp, suspendApp } from '../appSteps';
import {
  advanceSeconds,
  createPlatformFakes,
  launchApp,
  pressButton,
  renderApp,
  terminateApp,
} from '../renderApp';

const PURCHASE_LABEL = 'Unlock Pro (one-time)';
const OFFLINE_STORE: Partial<FakeBillingBehaviour> = {
  failingMethods: ['getDisplayPrice', 'getPurchases', 'syncPurchases'],
};

async function openUpsell(billing: Partial<FakeBillingBehaviour> = {}) {
  const services = await renderApp(createFreeScenario({}, { billing }));
  await pressButton('Add egg');
  return services;
}

/** Opens Settings from Timer Setup. */
async function readProStatus() {
  await pressButton('Settings');
  return screen.getByText(/^(Free version|Yolkpeak Pro)$/).props.children;
}

describe('the price', () => {
  test('is the localised text from the store', async () => {
    await openUpsell({ displayPrice: '3,49 €' });

    expect(screen.getByText('Pay 3,49 € once. No subscription.')).toBeVisible();
  });

  test('must load before a purchase', async () => {
    await openUpsell({ latencyMs: 2000 });
    expect(screen.getByRole('button', { name: 'Checking the price…' })).toBeDisabled();

    await advanceSeconds(2);

    expect(screen.getByRole('button', { name: PURCHASE_LABEL })).toBeEnabled();
  });
});

describe('an unavailable store', () => {
  test('disables the purchase and leaves the trial available', async () => {
    await openUpsell(OFFLINE_STORE);

    expect(screen.getByRole('button', { name: PURCHASE_LABEL })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Try free for 24 h' })).toBeEnabled();
  });

  test('can be tried again', async () => {
    const { billingModule } = await openUpsell(OFFLINE_STORE);

    billingModule.behaviour.failingMethods = [];
    await pressButton(/^The store isn’t available.*Try again$/);

    expect(screen.getByRole('button', { name: PURCHASE_LABEL })).toBeEnabled();
  });

  test('is reported when the native module is missing', async () => {
    await launchApp({ ...createPlatformFakes(createFreeScenario()), billing: createBilling(null) });

    await pressButton('Add egg');

    expect(screen.getByText(/^The store isn’t available/)).toBeVisible();
  });

  test('is reported when the price query never resolves', async () => {
    await openUpsell({ latencyMs: Infinity });

    await advanceSeconds(60);

    expect(screen.getByText(/^The store isn’t available/)).toBeVisible();
  });
});

describe('a purchase', () => {
  async function purchasePro(billing: Partial<FakeBillingBehaviour> = {}) {
    const services = await openUpsell(billing);
    await pressButtonWithoutWaiting(PURCHASE_LABEL);
    return services;
  }

  test('that succeeds unlocks several eggs', async () => {
    await purchasePro();

    await pressButton('Continue');
    await pressButton('Add egg');

    expect(screen.getByRole('button', { name: 'Start 2 eggs' })).toBeVisible();
  });

  test('that succeeds is finished with the store', async () => {
    const { billingModule } = await purchasePro();

    expect(billingModule.behaviour.purchases).toMatchObject([{ isFinished: true }]);
  });

  test('keeps its token in secure storage only', async () => {
    const { purchaseTokenStore, storage } = await purchasePro();

    expect(purchaseTokenStore.token).toBe('token-1');
    expect([...storage.values.values()].join()).not.toContain('token-1');
  });

  test('in progress disables the other actions', async () => {
    await purchasePro({ sheetLatencyMs: Infinity });

    expect(screen.getByRole('button', { name: PURCHASE_LABEL })).toBeBusy();
    expect(screen.getByRole('button', { name: 'Try free for 24 h' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeDisabled();
  });

  test('that completes after the upsell closed unlocks Pro', async () => {
    await purchasePro({ sheetLatencyMs: 5000 });
    await pressButton('Close');

    await advanceSeconds(5);

    expect(await readProStatus()).toBe('Yolkpeak Pro');
  });

  test('that is cancelled returns to the offer without an error', async () => {
    await purchasePro({ sheetResult: 'cancelled' });

    expect(screen.getByRole('button', { name: PURCHASE_LABEL })).toBeEnabled();
    expect(screen.queryByText(/^The purchase didn’t go through/)).toBeNull();
  });

  test.each<[string, Partial<FakeBillingBehaviour>]>([
    ['fails', { failingMethods: ['requestPurchase'] }],
    ['cannot be verified', { sheetResult: 'unverified' }],
  ])('that %s shows a message and keeps the offer', async (_outcome, billing) => {
    await purchasePro(billing);

    expect(screen.getByText(/^The purchase didn’t go through/)).toBeVisible();
    expect(screen.getByRole('button', { name: PURCHASE_LABEL })).toBeEnabled();
  });

  test('that is already owned says that there was no charge', async () => {
    await purchasePro({ sheetResult: 'alreadyOwned' });

    expect(screen.getByText('You already own Pro, so you weren’t charged.')).toBeVisible();
  });

  describe.each(['pending', 'deferred'] as const)('that is %s', (sheetResult) => {
    test('says so and cannot be repeated', async () => {
      await purchasePro({ sheetResult });

      expect(screen.getByText(/^Your purchase is waiting/)).toBeVisible();
      expect(screen.getByRole('button', { name: PURCHASE_LABEL })).toBeDisabled();
    });

    test('is still pending in Settings after the next foreground', async () => {
      const services = await purchasePro({ sheetResult });
      await pressButton('Close');

      await suspendApp(services);
      await pressButton('Settings');

      expect(screen.getByText('Purchase pending')).toBeVisible();
    });

    test('unlocks Pro when it completes with the app open', async () => {
      const { billingModule } = await purchasePro({ sheetResult });
      await pressButton('Close');

      await act(() => billingModule.setPurchaseState('purchased'));

      expect(screen.getByText('Pro is unlocked. Thank you!')).toBeVisible();
    });

    test('unlocks Pro and is finished when it completes with the app closed', async () => {
      const services = await purchasePro({ sheetResult });
      await terminateApp();

      services.billingModule.setPurchaseState('purchased');
      await launchApp(services);

      expect(await readProStatus()).toBe('Yolkpeak Pro');
      expect(services.billingModule.behaviour.purchases).toMatchObject([{ isFinished: true }]);
    });
  });
});

describe.each(['Settings', 'Add egg'])('"Restore purchase" behind "%s"', (entryLabel) => {
  test.each([
    [/^Your purchase is restored/, { unsyncedPurchases: [createStorePurchase()] }],
    [
      /^Your purchase is waiting/,
      { unsyncedPurchases: [createStorePurchase({ state: 'pending' })] },
    ],
    [/^This store account has no Pro purchase/, {}],
    [/^The store isn’t available/, OFFLINE_STORE],
  ])('reports %s', async (expectedMessage, billing) => {
    await renderApp(createFreeScenario({}, { billing }));
    await pressButton(entryLabel);

    await pressButton('Restore purchase');

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });
});

describe('a Pro user', () => {
  test('loses Pro after a refund, with an explanation', async () => {
    const { billingModule, purchaseTokenStore } = await renderApp(createProScenario());

    await act(() => billingModule.setPurchaseState('revoked'));

    expect(screen.getByText(/^The store no longer lists your purchase/)).toBeVisible();
    expect(await readProStatus()).toBe('Free version');
    expect(purchaseTokenStore.token).toBeNull();
  });

  test('loses Pro after a refund made with the app closed', async () => {
    await renderApp(SCENARIOS['purchase-refunded']());

    expect(await readProStatus()).toBe('Free version');
  });

  test.each<[string, Partial<FakeBillingBehaviour>]>([
    ['every store call fails', OFFLINE_STORE],
    ['an offline store lists no purchase', { failingMethods: ['getDisplayPrice'] }],
  ])('keeps Pro when %s', async (_condition, billing) => {
    await renderApp(createProScenario({}, { billing }));

    expect(await readProStatus()).toBe('Yolkpeak Pro');
  });

  test('is not prompted for the store account at launch', async () => {
    const { billingModule } = await renderApp(createProScenario());

    expect(billingModule.syncCount).toBe(0);
  });
});

describe('the token store', () => {
  async function purchaseWithFailingTokenStore() {
    const services = await openUpsell();
    services.purchaseTokenStore.isFailing = true;
    await pressButton(PURCHASE_LABEL);
    return services;
  }

  test('does not remove Pro by failing, even offline', async () => {
    const services = await purchaseWithFailingTokenStore();

    Object.assign(services.billingModule.behaviour, OFFLINE_STORE);
    await relaunchApp(services);

    expect(await readProStatus()).toBe('Yolkpeak Pro');
  });

  test('receives the token at the first foreground after it recovers', async () => {
    const services = await purchaseWithFailingTokenStore();

    services.purchaseTokenStore.isFailing = false;
    await suspendApp(services);

    expect(services.purchaseTokenStore.token).toBe('token-1');
  });

  test('unlocks Pro offline after a reinstall', async () => {
    const services = createPlatformFakes(createFreeScenario({}, { billing: OFFLINE_STORE }));
    services.purchaseTokenStore.token = 'token-1';

    await launchApp(services);

    expect(await readProStatus()).toBe('Yolkpeak Pro');
  });
});
