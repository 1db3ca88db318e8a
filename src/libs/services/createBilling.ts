import type { BillingModule, StorePurchase } from '../../../modules/yolkpeak-billing';
import type { Billing, Ownership, PurchaseResult } from '../../types/billing';
import type { Unsubscribe } from '../../types/device';
import { waitWithTimeout } from '../../utils/waitWithTimeout';

const PRO_PRODUCT_ID = 'app.yolkpeak.pro';
const QUERY_TIMEOUT_MS = 20_000;

const UNAVAILABLE_BILLING: Billing = {
  purchasePro: async () => ({ status: 'unavailable' }),
  restorePurchase: async () => ({ status: 'unknown' }),
  getOwnershipStatus: async () => ({ status: 'unknown' }),
  getDisplayPrice: async () => null,
  addPurchaseListener: () => () => {},
};

function deriveOwnership(purchases: StorePurchase[]): Ownership {
  const validPurchase = purchases.find(({ state }) => state === 'purchased');
  if (validPurchase) return { status: 'owned', purchaseToken: validPurchase.token };
  // A failed verification must neither grant Pro nor remove it.
  if (purchases.some(({ state }) => state === 'unverified')) return { status: 'unknown' };
  if (purchases.some(({ state }) => state === 'pending')) return { status: 'pending' };
  return { status: 'notOwned' };
}

/**
 * Play refunds a purchase that stays unacknowledged for three days. The result is not awaited,
 * so that it cannot delay Pro: after a failure, the next ownership query tries again.
 */
function finishPurchases(nativeModule: BillingModule, purchases: StorePurchase[]): void {
  const unfinishedPurchases = purchases.filter(
    ({ state, isFinished }) => !isFinished && (state === 'purchased' || state === 'revoked'),
  );
  void Promise.allSettled(
    unfinishedPurchases.map(({ token }) => nativeModule.finishPurchase(token)),
  );
}

/** Resolves to null when `query` fails or times out. */
async function awaitQuery<Value>(query: Promise<Value>): Promise<Value | null> {
  const result = await waitWithTimeout(query, QUERY_TIMEOUT_MS).catch(() => null);
  return result === 'timedOut' ? null : result;
}

function getDisplayPrice(nativeModule: BillingModule): Promise<string | null> {
  return awaitQuery(nativeModule.getDisplayPrice(PRO_PRODUCT_ID));
}

async function getOwnershipStatus(nativeModule: BillingModule): Promise<Ownership> {
  const purchases = await awaitQuery(nativeModule.getPurchases(PRO_PRODUCT_ID));
  if (purchases === null) return { status: 'unknown' };

  // An empty list can come from an empty cache, so it counts only if a price query succeeds too.
  if (purchases.length === 0 && (await getDisplayPrice(nativeModule)) === null) {
    return { status: 'unknown' };
  }
  finishPurchases(nativeModule, purchases);
  return deriveOwnership(purchases);
}

function createPurchaseResult(
  ownership: Ownership,
  ownedStatus: 'purchased' | 'alreadyOwned',
): PurchaseResult {
  if (ownership.status === 'owned') {
    return { status: ownedStatus, purchaseToken: ownership.purchaseToken };
  }
  return { status: ownership.status === 'pending' ? 'pending' : 'failed' };
}

async function runPurchaseFlow(nativeModule: BillingModule): Promise<PurchaseResult> {
  const { outcome, purchases } = await nativeModule.requestPurchase(PRO_PRODUCT_ID);
  switch (outcome) {
    case 'completed':
      finishPurchases(nativeModule, purchases);
      return createPurchaseResult(deriveOwnership(purchases), 'purchased');
    case 'alreadyOwned':
      return createPurchaseResult(await getOwnershipStatus(nativeModule), 'alreadyOwned');
    case 'deferred':
    case 'cancelled':
      return { status: outcome };
  }
}

async function purchasePro(nativeModule: BillingModule): Promise<PurchaseResult> {
  // StoreKit has no "already owned" result, so ownership is queried before the payment sheet.
  const ownership = await getOwnershipStatus(nativeModule);
  switch (ownership.status) {
    case 'owned':
    case 'pending':
      return createPurchaseResult(ownership, 'alreadyOwned');
    case 'unknown':
      return { status: 'unavailable' };
    case 'notOwned':
      return runPurchaseFlow(nativeModule).catch(() => ({ status: 'failed' }));
  }
}

async function restorePurchase(nativeModule: BillingModule): Promise<Ownership> {
  const [syncResult] = await Promise.allSettled([nativeModule.syncPurchases?.()]);
  const ownership = await getOwnershipStatus(nativeModule);
  const isInconclusive = syncResult.status === 'rejected' && ownership.status === 'notOwned';
  return isInconclusive ? { status: 'unknown' } : ownership;
}

function addPurchaseListener(
  nativeModule: BillingModule,
  listener: (ownership: Ownership) => void,
): Unsubscribe {
  let isSubscribed = true;
  const subscription = nativeModule.addListener('onPurchasesChanged', async () => {
    const ownership = await getOwnershipStatus(nativeModule);
    if (isSubscribed) listener(ownership);
  });
  return () => {
    isSubscribed = false;
    subscription.remove();
  };
}

export function createBilling(nativeModule: BillingModule | null): Billing {
  if (nativeModule === null) return UNAVAILABLE_BILLING;
  return {
    purchasePro: () => purchasePro(nativeModule),
    restorePurchase: () => restorePurchase(nativeModule),
    getOwnershipStatus: () => getOwnershipStatus(nativeModule),
    getDisplayPrice: () => getDisplayPrice(nativeModule),
    addPurchaseListener: (listener) => addPurchaseListener(nativeModule, listener),
  };
}
