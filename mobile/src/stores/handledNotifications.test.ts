import { claimNotification, claimNotificationPage } from './handledNotifications';

const userId = 'user-1';

async function claimPage(ids: number[], nextPage: string | null = null) {
  const items = await claimNotificationPage(userId, { items: ids.map((id) => ({ id })), nextPage });
  return items.map(({ id }) => id);
}

beforeEach(() => claimPage([]));

test('only one of two concurrent claims succeeds', async () => {
  expect(await Promise.all([claimNotification({ id: 1, userId }), claimPage([1])])).toEqual([true, []]);
});

test('a lower id that commits later is still new', async () => {
  await claimPage([2]);

  expect(await claimPage([2, 1])).toEqual([1]);
});

test('items beyond a polled page are not new when they later move into it', async () => {
  await claimPage([4, 3], 'cursor');

  expect(await claimPage([5, 2, 1])).toEqual([5]);
});

test('an id that was dropped from the bounded list stays handled', async () => {
  await claimPage(Array.from({ length: 600 }, (_, index) => 600 - index));

  expect(await claimNotification({ id: 100, userId })).toBe(false);
});

test('the record of another account is ignored', async () => {
  await claimPage([9], 'cursor');

  expect(await claimNotification({ id: 1, userId: 'user-2' })).toBe(true);
});
