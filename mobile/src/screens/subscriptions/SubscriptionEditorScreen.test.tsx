import { act, screen, waitFor } from '@testing-library/react-native';

import type { SubscriptionsParamList } from './routes';
import { endSession, startSession } from '../../data/session';
import { navigationRef } from '../../navigation/navigationRef';
import { buildSubscription, getRequestBodies, mockSubscriptions } from '../../testing/alertFactories';
import { createFakeServices } from '../../testing/fakeServices';
import { enterText, pressControl } from '../../testing/interactions';
import { api, renderApp, TEST_ACCOUNT } from '../../testing/renderApp';

beforeEach(() => {
  mockSubscriptions([buildSubscription()]);
  api.onGet('/catalog/regions').reply(200, { items: [{ id: 'leeds', name: 'Leeds' }], nextPage: null });
  api.onGet('/subscriptions/topics').reply(200, {
    companies: [{ id: 4, name: 'Powell Foods', logoUrl: null }],
    skills: [{ id: 'power-bi', name: 'Power BI' }],
    categories: [{ id: 'power', name: 'Power and utilities' }],
  });
  api.onPost('/subscriptions/preview').reply(200, { openJobCount: 14 });
  api.onPost('/subscriptions').reply(201, buildSubscription({ id: 2 }));
});

function renderEditor(params?: SubscriptionsParamList['SubscriptionEditor']) {
  return renderApp({ route: { name: 'SubscriptionEditor', params } });
}

async function waitForEditorToClose() {
  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Jobs'));
}

test('refuses empty criteria without a request', async () => {
  await renderEditor();

  await pressControl('Save');

  expect(await screen.findByText('Choose at least one thing to be alerted about.')).toBeOnTheScreen();
  expect(getRequestBodies('/subscriptions')).toEqual([]);
});

test('saves a company, a skill and a category from the one search field', async () => {
  await renderEditor();

  for (const name of ['company Powell Foods', 'skill Power BI', 'category Power and utilities']) {
    await enterText('Search companies, skills and categories', 'pow');
    await pressControl(`Add ${name}`);
  }
  await pressControl('Save');

  await waitForEditorToClose();
  expect(getRequestBodies('/subscriptions')).toMatchObject([
    { companyIds: [4], skillIds: ['power-bi'], categoryIds: ['power'] },
  ]);
});

test('saves a changed region, type and frequency', async () => {
  api.onPut('/subscriptions/1').reply(200, buildSubscription());
  await renderEditor({ subscriptionId: 1 });

  await pressControl('Remove SQL');
  await pressControl('Add region');
  await pressControl('Leeds', 'checkbox');
  await pressControl('Done');
  await pressControl('Remote', 'checkbox');
  await pressControl('Right away', 'radio');
  await pressControl('Save');

  await waitForEditorToClose();
  expect(getRequestBodies('/subscriptions/1')).toMatchObject([
    { name: 'Data roles', skillIds: [], regionIds: ['leeds'], types: ['remote'], frequency: 'instant' },
  ]);
});

test('does not ask about discarding a saved edit', async () => {
  const services = await renderEditor();
  await pressControl('Remote', 'checkbox');

  await pressControl('Save');

  await waitForEditorToClose();
  expect(services.confirmAction).not.toHaveBeenCalled();
});

test('saves a job search with one tap, under a suggested name', async () => {
  await renderEditor({ prefill: { keywords: 'python', regionIds: ['leeds'] } });
  await screen.findByRole('button', { name: 'Remove Leeds' });

  await pressControl('Save');

  await waitForEditorToClose();
  expect(getRequestBodies('/subscriptions')).toMatchObject([
    { name: 'Python, Leeds', keywords: 'python', regionIds: ['leeds'] },
  ]);
});

test('counts the jobs that match', async () => {
  await renderEditor();

  await pressControl('Remote', 'checkbox');

  expect(await screen.findByText('14 open jobs match right now')).toBeOnTheScreen();
  expect(getRequestBodies('/subscriptions/preview')).toMatchObject([{ types: ['remote'] }]);
});

test('requests the notification permission after saving, not before', async () => {
  const services = createFakeServices();
  services.push.getPermission.mockResolvedValue('undetermined');
  await renderApp({ services, route: { name: 'SubscriptionEditor', params: { prefill: { keywords: 'python' } } } });
  expect(services.push.register).not.toHaveBeenCalled();

  await pressControl('Save');

  await waitFor(() => expect(services.push.register).toHaveBeenCalledTimes(1));
});

test('refuses a name over the limit', async () => {
  await renderEditor({ prefill: { keywords: 'python' } });
  await enterText('Name', 'n'.repeat(41));

  await pressControl('Save');

  expect(await screen.findByText('Use at most 40 characters.')).toBeOnTheScreen();
});

test.each([
  [{ code: 'invalid_keywords', fieldErrors: { keywords: 'Use at least one whole word.' } }, /one whole word/],
  [{ code: 'subscription_limit' }, /Delete one to add another/],
])('explains the refusal %j and keeps the input', async (body, expectedText) => {
  api.onPost('/subscriptions').reply(422, body);
  await renderEditor({ prefill: { keywords: '?!' } });

  await pressControl('Save');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByLabelText('Keywords')).toHaveDisplayValue('?!');
});

test('asks before discarding an edit', async () => {
  const services = await renderEditor();
  services.confirmAction.mockResolvedValue(false);
  await pressControl('Remote', 'checkbox');

  await pressControl('Back');

  expect(services.confirmAction).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('checkbox', { name: 'Remote' })).toBeChecked();
});

test('deletes after a confirmation', async () => {
  api.onDelete('/subscriptions/1').reply(204);
  const services = await renderEditor({ subscriptionId: 1 });

  await pressControl('Delete');

  await waitForEditorToClose();
  expect(services.confirmAction).toHaveBeenCalledWith(expect.objectContaining({ title: 'Delete “Data roles”?' }));
});

test('a retry after a lost response completes a deletion', async () => {
  api.onDelete('/subscriptions/1').networkErrorOnce();
  api.onDelete('/subscriptions/1').replyOnce(404, { code: 'not_found' });
  await renderEditor({ subscriptionId: 1 });
  await pressControl('Delete');

  await pressControl('Retry');

  await waitForEditorToClose();
  expect(screen.queryByText('Couldn’t delete this subscription')).toBeNull();
});

test('offers only companies for the follow list', async () => {
  mockSubscriptions([buildSubscription({ isFollowList: true })]);
  await renderEditor({ subscriptionId: 1 });

  await enterText('Search companies', 'pow');

  expect(await screen.findByRole('button', { name: /^Add / })).toHaveAccessibleName('Add company Powell Foods');
});

test('states that a subscription was deleted', async () => {
  await renderEditor({ subscriptionId: 99 });

  expect(await screen.findByRole('heading', { name: 'This subscription was deleted' })).toBeOnTheScreen();
});

test('a retry after a lost response creates no second subscription', async () => {
  api.onPost('/subscriptions').networkError();
  api.onPut('/subscriptions/2').reply(200, buildSubscription({ id: 2 }));
  await renderEditor({ prefill: { keywords: 'python' } });
  await pressControl('Save');
  await screen.findByRole('button', { name: 'Retry' });
  mockSubscriptions([buildSubscription({ id: 2, ...getRequestBodies('/subscriptions')[0] })]);

  await pressControl('Retry');

  await waitForEditorToClose();
  expect(getRequestBodies('/subscriptions')).toHaveLength(1);
});

test('Save opens Sign in after the session has ended', async () => {
  api.onPost('/subscriptions').reply(401, { code: 'unauthorized' });
  const services = await renderEditor({ prefill: { keywords: 'python' } });
  await act(() => endSession(services));

  await pressControl('Save');

  expect(await screen.findByRole('heading', { name: 'Sign in to save this subscription' })).toBeOnTheScreen();
});

test('another account does not see the open subscription', async () => {
  const services = await renderEditor({ subscriptionId: 1 });
  await screen.findByDisplayValue('Data roles');
  await act(() => endSession(services));
  mockSubscriptions([]);

  await act(() => startSession(services, { token: 'other-token', user: { ...TEST_ACCOUNT, id: 'user-2' } }));

  expect(screen.queryByDisplayValue('Data roles')).toBeNull();
});
