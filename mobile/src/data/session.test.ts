import AsyncStorage from '@react-native-async-storage/async-storage';

import { restoreSession } from './session';
import { getUserId, useSessionStore } from '../stores/session';
import { createFakeServices } from '../testing/fakeServices';
import { resetAllStores } from '../testing/zustandMock';

const services = createFakeServices();

function storeAccount(): Promise<void> {
  return AsyncStorage.setItem('session', JSON.stringify({ state: { account: { id: 'user-1' } }, version: 0 }));
}

beforeEach(() => services.tokenStorage.writeToken('token-1'));

afterEach(resetAllStores);

test('a token that outlived an uninstall is not a session', async () => {
  await restoreSession(services);

  expect(useSessionStore.getState().token).toBeNull();
});

test('an account without a token is not a session', async () => {
  await storeAccount();
  await services.tokenStorage.deleteToken();

  await restoreSession(services);

  expect(getUserId()).toBeNull();
});

test('each of two concurrent restores resolves with the user signed in', async () => {
  await storeAccount();

  const userIds = await Promise.all([
    restoreSession(services).then(getUserId),
    restoreSession(services).then(getUserId),
  ]);

  expect(userIds).toEqual(['user-1', 'user-1']);
});
