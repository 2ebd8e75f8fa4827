import * as SecureStore from 'expo-secure-store';

import { tokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: jest.fn(async (key: string) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key: string, value: string) => items.set(key, value)),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

test('reads the token that was written', async () => {
  await tokenStorage.writeToken('token-1');

  expect(await tokenStorage.readToken()).toBe('token-1');
});

test('reads null after the token is deleted', async () => {
  await tokenStorage.writeToken('token-1');
  await tokenStorage.deleteToken();

  expect(await tokenStorage.readToken()).toBeNull();
});

test('reads null if the token cannot be decrypted', async () => {
  await tokenStorage.writeToken('token-1');
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Could not decrypt the value'));

  expect(await tokenStorage.readToken()).toBeNull();
});

test('stores the token so that it is readable while the phone is locked', async () => {
  await tokenStorage.writeToken('token-1');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'token-1', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
