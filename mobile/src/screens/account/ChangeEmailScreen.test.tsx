import { screen } from '@testing-library/react-native';

import { enterText, pressControl } from '../../testing/interactions';
import { api, renderApp, TEST_ACCOUNT } from '../../testing/renderApp';

async function submitUsedCode(emailOnServer: string) {
  api.onPost('/me/email/code').reply(202);
  api.onPut('/me/email').reply(422, { code: 'code_expired', fieldErrors: { code: 'This code no longer works.' } });
  await renderApp({ route: { name: 'ChangeEmail' } });
  api.onGet('/me').reply(200, { ...TEST_ACCOUNT, email: emailOnServer });
  await enterText('New email', 'Maya.Berg@example.com');
  await pressControl('Email me a code');
  await enterText('Code', '123456');
}

test('a retry after a lost response confirms the change', async () => {
  await submitUsedCode('maya.berg@example.com');

  expect(await screen.findByText('Email changed')).toBeOnTheScreen();
});

test('an expired code is refused while the address is unchanged', async () => {
  await submitUsedCode(TEST_ACCOUNT.email);

  expect(await screen.findByText(/^This code no longer works/)).toBeOnTheScreen();
});
