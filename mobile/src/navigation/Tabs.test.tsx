import { screen } from '@testing-library/react-native';

import { api, renderApp } from '../testing/renderApp';

it.each([
  [2, '2'],
  [100, '99+'],
])('shows and announces %d unread alerts as "%s"', async (count, expectedBadge) => {
  api.onGet('/notifications/unread-count').reply(200, { count });
  await renderApp();

  const tab = await screen.findByLabelText(`My Activity, ${expectedBadge} unread`);

  expect(tab).toHaveTextContent(expectedBadge, { exact: false });
});
