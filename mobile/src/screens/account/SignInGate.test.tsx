import { screen } from '@testing-library/react-native';

import { renderApp } from '../../testing/renderApp';

test.each([
  { name: 'ApplicationDetail', params: { applicationId: 5 } },
  { name: 'CoverLetters' },
  { name: 'CvEditor' },
  { name: 'CvPreview' },
  { name: 'DigestJobs', params: { notificationId: 1 } },
  { name: 'HiddenItems' },
  { name: 'JobMatches' },
  { name: 'SubscriptionEditor', params: { subscriptionId: 1 } },
  { name: 'Subscriptions' },
] as const)('$name asks a guest to sign in', async (route) => {
  await renderApp({ route, account: null });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
