import { createBilling } from './createBilling';
import {
  createFakeBillingModule,
  createStorePurchase,
  type FakeBillingBehaviour,
} from '../../../dev/fakes/createFakeBillingModule';

const OWNED = { status: 'owned', purchaseToken: 'token-1' };
const PURCHASED = { status: 'purchased', purchaseToken: 'token-1' };
const ALREADY_OWNED = { status: 'alreadyOwned', purchaseToken: 'token-1' };

function setUpBilling(behaviour: Partial<FakeBillingBehaviour> = {}) {
  const nativeModule = createFakeBillingModule(behaviour);

  async function getFinishedTokens(): Promise<string[]> {
    await jest.runAllTimersAsync();
    return nativeModule.behaviour.purchases
      .filter(({ isFinished }) => isFinished)
      .map(({ token }) => token);
  }

  return { billing: createBilling(nativeModule), nativeModule, getFinishedTokens };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('getDisplayPrice', () => {
  it('returns the localised price', async () => {
    const { billing } = setUpBilling({ displayPrice: '3,49 €' });
    expect(await billing.getDisplayPrice()).toBe('3,49 €');
  });

  it('returns null when the query fails', async () => {
    const { billing } = setUpBilling({ failingMethods: ['getDisplayPrice'] });
    expect(await billing.getDisplayPrice()).toBeNull();
  });
});

describe('purchasePro', () => {
  it('returns the token of a successful purchase', async () => {
    expect(await setUpBilling().billing.purchasePro()).toEqual(PURCHASED);
  });

  it.each([
    ['cancelled', 'cancelled'],
    ['pending', 'pending'],
    ['deferred', 'deferred'],
    ['unverified', 'failed'],
  ] as const)('maps the sheet result %s to %s', async (sheetResult, expectedStatus) => {
    const { billing } = setUpBilling({ sheetResult });
    expect(await billing.purchasePro()).toEqual({ status: expectedStatus });
  });

  it('fails when the store rejects the purchase', async () => {
    const { billing } = setUpBilling({ failingMethods: ['requestPurchase'] });
    expect(await billing.purchasePro()).toEqual({ status: 'failed' });
  });

  it.each(['getPurchases', 'getDisplayPrice'] as const)(
    'is unavailable when %s fails',
    async (method) => {
      const { billing } = setUpBilling({ failingMethods: [method] });
      expect(await billing.purchasePro()).toEqual({ status: 'unavailable' });
    },
  );

  it.each([
    ['purchased', ALREADY_OWNED],
    ['pending', { status: 'pending' }],
  ] as const)(
    'skips the payment sheet when a purchase is already %s',
    async (state, expectedResult) => {
      const { billing, nativeModule } = setUpBilling({
        purchases: [createStorePurchase({ state })],
      });
      expect(await billing.purchasePro()).toEqual(expectedResult);
      expect(nativeModule.sheetCount).toBe(0);
    },
  );

  it('queries the token when the payment sheet reports an existing purchase', async () => {
    const { billing } = setUpBilling({ sheetResult: 'alreadyOwned' });
    expect(await billing.purchasePro()).toEqual(ALREADY_OWNED);
  });

  it('fails when the payment sheet reports a purchase that the query does not list', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.requestPurchase = async () => ({ outcome: 'alreadyOwned', purchases: [] });
    expect(await billing.purchasePro()).toEqual({ status: 'failed' });
  });

  it('allows a new purchase after a refund', async () => {
    const { billing } = setUpBilling({
      purchases: [createStorePurchase({ token: 'refunded', state: 'revoked' })],
    });
    expect(await billing.purchasePro()).toEqual(PURCHASED);
  });
});

describe('finishing', () => {
  it('finishes a successful purchase', async () => {
    const { billing, getFinishedTokens } = setUpBilling();
    await billing.purchasePro();
    expect(await getFinishedTokens()).toEqual(['token-1']);
  });

  it.each(['pending', 'unverified'] as const)(
    'does not finish a purchase that is %s',
    async (sheetResult) => {
      const { billing, getFinishedTokens } = setUpBilling({ sheetResult });
      await billing.purchasePro();
      expect(await getFinishedTokens()).toEqual([]);
    },
  );

  it.each(['purchased', 'revoked'] as const)(
    'finishes a transaction that was %s while the app was closed',
    async (state) => {
      const { billing, getFinishedTokens } = setUpBilling({
        purchases: [createStorePurchase({ state })],
      });
      await billing.getOwnershipStatus();
      expect(await getFinishedTokens()).toEqual(['token-1']);
    },
  );

  it('does not finish a purchase twice', async () => {
    const { billing, nativeModule } = setUpBilling({
      purchases: [createStorePurchase({ isFinished: true })],
    });
    const finishPurchase = jest.spyOn(nativeModule, 'finishPurchase');
    await billing.getOwnershipStatus();
    expect(finishPurchase).not.toHaveBeenCalled();
  });

  it('grants Pro when finishing fails', async () => {
    const { billing } = setUpBilling({ failingMethods: ['finishPurchase'] });
    expect(await billing.purchasePro()).toEqual(PURCHASED);
  });

  it('grants Pro before finishing completes', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.finishPurchase = () => new Promise(() => {});
    expect(await billing.purchasePro()).toEqual(PURCHASED);
  });

  it('tries again at the next ownership query after a failure', async () => {
    const { billing, nativeModule, getFinishedTokens } = setUpBilling({
      failingMethods: ['finishPurchase'],
    });
    await billing.purchasePro();
    expect(await getFinishedTokens()).toEqual([]);

    nativeModule.behaviour.failingMethods = [];
    await billing.getOwnershipStatus();
    expect(await getFinishedTokens()).toEqual(['token-1']);
  });
});

describe('getOwnershipStatus', () => {
  it.each([
    [[], { status: 'notOwned' }],
    [['purchased'], OWNED],
    [['pending'], { status: 'pending' }],
    [['revoked'], { status: 'notOwned' }],
    [['unverified'], { status: 'unknown' }],
    [['revoked', 'purchased'], OWNED],
    [['revoked', 'unverified'], { status: 'unknown' }],
  ] as const)('maps the purchase states %j to %j', async (states, expectedOwnership) => {
    const { billing } = setUpBilling({
      purchases: states.map((state) => createStorePurchase({ state })),
    });
    expect(await billing.getOwnershipStatus()).toEqual(expectedOwnership);
  });

  it('is unknown when the query fails', async () => {
    const { billing } = setUpBilling({ failingMethods: ['getPurchases'] });
    expect(await billing.getOwnershipStatus()).toEqual({ status: 'unknown' });
  });

  it('is unknown when the cache is empty and the store is unreachable', async () => {
    const { billing } = setUpBilling({ failingMethods: ['getDisplayPrice'] });
    expect(await billing.getOwnershipStatus()).toEqual({ status: 'unknown' });
  });

  it('is owned when the purchase is cached and the store is unreachable', async () => {
    const { billing } = setUpBilling({
      purchases: [createStorePurchase()],
      failingMethods: ['getDisplayPrice'],
    });
    expect(await billing.getOwnershipStatus()).toEqual(OWNED);
  });

  it('does not prompt for the store account', async () => {
    const { billing, nativeModule } = setUpBilling();
    await billing.getOwnershipStatus();
    expect(nativeModule.syncCount).toBe(0);
  });
});

describe('restorePurchase', () => {
  it('finds a purchase made on another device', async () => {
    const { billing } = setUpBilling({ unsyncedPurchases: [createStorePurchase()] });
    expect(await billing.restorePurchase()).toEqual(OWNED);
  });

  it('is notOwned when the account has no purchase', async () => {
    expect(await setUpBilling().billing.restorePurchase()).toEqual({ status: 'notOwned' });
  });

  it('finds a cached purchase when the synchronisation fails', async () => {
    const { billing } = setUpBilling({
      purchases: [createStorePurchase()],
      failingMethods: ['syncPurchases'],
    });
    expect(await billing.restorePurchase()).toEqual(OWNED);
  });

  it('is unknown when the synchronisation fails and nothing is cached', async () => {
    const { billing } = setUpBilling({ failingMethods: ['syncPurchases'] });
    expect(await billing.restorePurchase()).toEqual({ status: 'unknown' });
  });

  it('works with the Android module, which has no syncPurchases', async () => {
    const { billing, nativeModule } = setUpBilling({ purchases: [createStorePurchase()] });
    delete nativeModule.syncPurchases;
    expect(await billing.restorePurchase()).toEqual(OWNED);
  });
});

describe('addPurchaseListener', () => {
  it.each([
    ['an approval', 'purchased', OWNED],
    ['a refund', 'revoked', { status: 'notOwned' }],
  ] as const)('reports %s', async (_description, state, expectedOwnership) => {
    const { billing, nativeModule } = setUpBilling();
    const listener = jest.fn();
    billing.addPurchaseListener(listener);

    nativeModule.setPurchaseState(state);
    await jest.runAllTimersAsync();
    expect(listener.mock.calls).toEqual([[expectedOwnership]]);
  });

  it('drops the result of a query that ends after unsubscribing', async () => {
    const { billing, nativeModule } = setUpBilling({ latencyMs: 500 });
    const listener = jest.fn();
    const unsubscribe = billing.addPurchaseListener(listener);

    nativeModule.setPurchaseState('purchased');
    unsubscribe();
    await jest.runAllTimersAsync();
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('without the native module', () => {
  it.each([
    ['purchasePro', { status: 'unavailable' }],
    ['restorePurchase', { status: 'unknown' }],
    ['getOwnershipStatus', { status: 'unknown' }],
    ['getDisplayPrice', null],
  ] as const)('%s resolves to %j', async (method, expectedResult) => {
    expect(await createBilling(null)[method]()).toEqual(expectedResult);
  });
});
