import { createFakeBillingModule, createStorePurchase } from './createFakeBillingModule';
import type { BillingModule } from '../../modules/yolkpeak-billing';
import type { KeyValueStorage } from '../../src/types/device';

const STORE_ACCOUNT_KEY = 'dev.storeAccount';

/** A fake store that remembers its purchase. Otherwise each reload would look like a refund. */
export async function createPersistentBillingModule(
  storage: KeyValueStorage,
): Promise<BillingModule> {
  const isOwned = (await storage.getItem(STORE_ACCOUNT_KEY)) === 'owned';
  const billingModule = createFakeBillingModule({
    sheetLatencyMs: 800,
    purchases: isOwned ? [createStorePurchase({ isFinished: true })] : [],
  });

  return {
    ...billingModule,
    async finishPurchase(token) {
      await billingModule.finishPurchase(token);
      await storage.setItem(STORE_ACCOUNT_KEY, 'owned');
    },
  };
}
