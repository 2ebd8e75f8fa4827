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

test('a restore signs the user in while a second one waits for storage', async () => {
  await storeAccount();
  const storedSession = await AsyncStorage.getItem('session');
  jest
    .mocked(AsyncStorage.getItem)
    .mockResolvedValueOnce(storedSession)
    .mockImplementationOnce(() => firstUserId.then(() => storedSession));

  const firstUserId = restoreSession(services).then(getUserId);
  await restoreSession(services);

  expect(await firstUserId).toBe('user-1');
});
