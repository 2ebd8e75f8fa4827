import type { Account } from '@jobfinch/core/api';
import { screen } from '@testing-library/react-native';

import { navigationRef } from '../../navigation/navigationRef';
import { buildApplication } from '../../testing/applicationFactories';
import { pressControl } from '../../testing/interactions';
import { buildJobSummary } from '../../testing/jobFactories';
import { api, renderApp } from '../../testing/renderApp';

function renderActivity(account?: Account | null) {
  return renderApp({ route: { name: 'Tabs', params: { screen: 'Activity' } }, account });
}

it('shows a guest what signing in gives, and requests no personal data', async () => {
  await renderActivity(null);

  expect(await screen.findByText('Follow every application')).toBeOnTheScreen();
  expect(api.history.get.map(({ url }) => url)).not.toContain('/applications');
});

it('describes each application in its row', async () => {
  const application = buildApplication({
    status: 'in_review',
    messageCount: 2,
    job: buildJobSummary({ isOpen: false }),
  });
  api.onGet('/applications').reply(200, { items: [application], nextPage: null });
  await renderActivity();

  const card = await screen.findByRole('button', { name: '2 messages' });
  expect(card).toHaveTextContent(/Data Analyst.*Northwave.*In review.*Job closed/);
});

it('counts all applications, not only the loaded ones', async () => {
  api.onGet('/applications').reply(200, { items: [buildApplication()], nextPage: null });
  api.onGet('/applications/counts').reply(200, { sent: 27, inProgress: 4, shortlisted: 1 });
  await renderActivity();

  expect(await screen.findByLabelText('Sent: 27')).toBeOnTheScreen();
});

it('leads to Jobs when there are no applications', async () => {
  api.onGet('/applications').reply(200, { items: [], nextPage: null });
  await renderActivity();

  await pressControl('Find jobs');

  expect(navigationRef.getCurrentRoute()?.name).toBe('Jobs');
});

it('shows the unread count on the Alerts segment', async () => {
  api.onGet('/notifications/unread-count').reply(200, { count: 2 });
  await renderActivity();

  expect(await screen.findByRole('tab', { name: 'Alerts · 2' })).toBeOnTheScreen();
});

it('switches to saved jobs', async () => {
  api
    .onGet('/saved')
    .reply(200, { items: [buildJobSummary({ title: 'BI Developer', isSaved: true })], nextPage: null });
  await renderActivity();

  await pressControl('Saved', 'tab');

  expect(await screen.findByText('BI Developer')).toBeOnTheScreen();
});
