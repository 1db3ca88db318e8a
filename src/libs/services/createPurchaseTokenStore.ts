import * as SecureStore from 'expo-secure-store';

import type { PurchaseTokenStore } from '../../types/billing';

const TOKEN_KEY = 'yolkpeak.purchaseToken';

export function createPurchaseTokenStore(): PurchaseTokenStore {
  return {
    getToken: () => SecureStore.getItemAsync(TOKEN_KEY),
    setToken: (purchaseToken) =>
      SecureStore.setItemAsync(TOKEN_KEY, purchaseToken, {
        // Readable while the phone is locked, and never restored to another device.
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      }),
    deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
  };
}
