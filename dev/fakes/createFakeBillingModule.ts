import type { BillingModule, StorePurchase } from '../../modules/yolkpeak-billing';
import { createEmitter } from '../../test/fakes/createEmitter';
import { simulateLatency } from '../../test/fakes/simulateLatency';

const LISTED_PRODUCT_ID = 'app.yolkpeak.pro';

export type FakeBillingBehaviour = {
  displayPrice: string;
  /** The purchases that the device knows. */
  purchases: StorePurchase[];
  /** Purchases of the store account that reach the device with `syncPurchases`. */
  unsyncedPurchases: StorePurchase[];
  /** How the payment sheet ends. `pending` is Play's delayed payment, `deferred` is Ask to Buy. */
  sheetResult: 'purchased' | 'pending' | 'unverified' | 'deferred' | 'cancelled' | 'alreadyOwned';
  sheetLatencyMs: number;
  failingMethods: (keyof BillingModule)[];
  latencyMs: number;
};

export type FakeBillingModule = BillingModule & {
  behaviour: FakeBillingBehaviour;
  sheetCount: number;
  syncCount: number;
  /** Changes the purchase from outside the app, as an approval or a refund does. */
  setPurchaseState(state: StorePurchase['state']): void;
};

export function createStorePurchase(overrides: Partial<StorePurchase> = {}): StorePurchase {
  return { token: 'token-1', state: 'purchased', isFinished: false, ...overrides };
}

export function createFakeBillingModule(
  overrides: Partial<FakeBillingBehaviour> = {},
): FakeBillingModule {
  const behaviour: FakeBillingBehaviour = {
    displayPrice: '$2.99',
    purchases: [],
    unsyncedPurchases: [],
    sheetResult: 'purchased',
    sheetLatencyMs: 0,
    failingMethods: [],
    latencyMs: 0,
    ...overrides,
  };
  const changes = createEmitter<undefined>();

  async function simulateCall(
    method: keyof BillingModule,
    productId = LISTED_PRODUCT_ID,
  ): Promise<void> {
    await simulateLatency(behaviour.latencyMs);
    if (behaviour.failingMethods.includes(method))
      throw new Error(`${method} is in failingMethods`);
    if (productId !== LISTED_PRODUCT_ID) throw new Error(`productId (${productId}) is not listed`);
  }

  const nativeModule: FakeBillingModule = {
    behaviour,
    sheetCount: 0,
    syncCount: 0,
    async getDisplayPrice(productId) {
      await simulateCall('getDisplayPrice', productId);
      return behaviour.displayPrice;
    },
    async getPurchases(productId) {
      await simulateCall('getPurchases', productId);
      return behaviour.purchases;
    },
    async requestPurchase(productId) {
      await simulateCall('requestPurchase', productId);
      nativeModule.sheetCount += 1;
      await simulateLatency(behaviour.sheetLatencyMs);
      switch (behaviour.sheetResult) {
        case 'deferred':
        case 'cancelled':
          return { outcome: behaviour.sheetResult, purchases: [] };
        case 'alreadyOwned':
          behaviour.purchases = [createStorePurchase({ isFinished: true })];
          return { outcome: 'alreadyOwned', purchases: [] };
        default:
          behaviour.purchases = [createStorePurchase({ state: behaviour.sheetResult })];
          return { outcome: 'completed', purchases: behaviour.purchases };
      }
    },
    async finishPurchase(token) {
      await simulateCall('finishPurchase');
      behaviour.purchases = behaviour.purchases.map((purchase) =>
        purchase.token === token ? { ...purchase, isFinished: true } : purchase,
      );
    },
    async syncPurchases() {
      nativeModule.syncCount += 1;
      await simulateCall('syncPurchases');
      behaviour.purchases = [...behaviour.purchases, ...behaviour.unsyncedPurchases];
      behaviour.unsyncedPurchases = [];
    },
    addListener: (_eventName, listener) => ({ remove: changes.addListener(listener) }),
    setPurchaseState(state) {
      behaviour.purchases = [createStorePurchase({ state })];
      changes.emitEvent(undefined);
    },
  };
  return nativeModule;
}
