import * as SecureStore from 'expo-secure-store';

import { createPurchaseTokenStore } from './createPurchaseTokenStore';

const mockItems = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(async (key: string) => mockItems.get(key) ?? null),
  setItemAsync: jest.fn(async (key: string, value: string) => mockItems.set(key, value)),
  deleteItemAsync: jest.fn(async (key: string) => mockItems.delete(key)),
}));

beforeEach(() => mockItems.clear());

it('reads the token that an earlier instance stored', async () => {
  await createPurchaseTokenStore().setToken('token-1');
  expect(await createPurchaseTokenStore().getToken()).toBe('token-1');
});

it('returns null after the token is deleted', async () => {
  const tokenStore = createPurchaseTokenStore();
  await tokenStore.setToken('token-1');
  await tokenStore.deleteToken();
  expect(await tokenStore.getToken()).toBeNull();
});

it('restricts the token to this device', async () => {
  await createPurchaseTokenStore().setToken('token-1');
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('yolkpeak.purchaseToken', 'token-1', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

it('rejects on a read error instead of reporting a missing token', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Keychain is locked'));
  await expect(createPurchaseTokenStore().getToken()).rejects.toThrow('Keychain is locked');
});
