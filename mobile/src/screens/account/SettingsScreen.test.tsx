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

  fireEvent.press(screen.getByRole('button', { name: 'Download my data' }));

  await waitFor(() =>
    expect(services.shareFile).toHaveBeenCalledWith({
      fileName: 'Jobfinch data.zip',
      mimeType: 'application/zip',
      content,
    }),
  );
});

test('a guest can change the appearance', async () => {
  await renderApp({ route, account: null });

  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});
