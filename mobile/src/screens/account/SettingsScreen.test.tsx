import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../testing/fakeServices';
import { pressControl } from '../../testing/interactions';
import { api, renderApp, TEST_ACCOUNT } from '../../testing/renderApp';

const route = { name: 'Settings' } as const;

test('switching off email updates saves only that setting', async () => {
  api.onPatch('/me').reply(200, { ...TEST_ACCOUNT, emailUpdatesEnabled: false });
  await renderApp({ route });

  fireEvent(screen.getByRole('switch', { name: 'Email updates' }), 'valueChange', false);

  await waitFor(() => expect(api.history.patch[0]?.data).toBe('{"emailUpdatesEnabled":false}'));
});

test('a denied notification permission links to the system settings', async () => {
  const services = createFakeServices();
  services.push.getPermission.mockResolvedValue('denied');
  await renderApp({ route, services });

  await pressControl('Open Settings');

  await waitFor(() => expect(services.openSettings).toHaveBeenCalled());
});

test('the data export opens the share sheet', async () => {
  const content = new ArrayBuffer(4);
  api.onGet('/me/export').reply(200, content);
  const services = await renderApp({ route });

  await pressControl('Download my data');

  await waitFor(() =>
    expect(services.shareFile).toHaveBeenCalledWith({
      fileName: 'Jobfinch data.zip',
      mimeType: 'application/zip',
      content,
    }),
  );
});

test('the data export has a timeout of two minutes', async () => {
  api.onGet('/me/export').reply(200, new ArrayBuffer(4));
  await renderApp({ route });

  await pressControl('Download my data');

  await waitFor(() => expect(api.history.get.find(({ url }) => url === '/me/export')?.timeout).toBe(120_000));
});

test('a guest can change the appearance', async () => {
  await renderApp({ route, account: null });

  await pressControl('Dark', 'radio');

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});
