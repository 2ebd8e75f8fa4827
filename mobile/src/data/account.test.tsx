import { waitFor } from '@testing-library/react-native';

import { api, renderApp, TEST_ACCOUNT } from '../testing/renderApp';

test('the phone’s time zone is sent when the account has another', async () => {
  api.onGet('/me').reply(200, { ...TEST_ACCOUNT, timeZone: 'Antarctica/Troll' });

  await renderApp();

  await waitFor(() => expect(api.history.patch[0]?.data).toBe(JSON.stringify({ timeZone: TEST_ACCOUNT.timeZone })));
});
