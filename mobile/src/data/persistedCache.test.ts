import AsyncStorage from '@react-native-async-storage/async-storage';

import { persistCache, restoreCache } from './persistedCache';
import { queryClient } from './queryClient';

jest.useFakeTimers();

afterEach(() => queryClient.clear());

async function storeAndClearCache(userId = 'user-1') {
  const stopPersisting = persistCache(userId);
  stopPersisting();
  await jest.advanceTimersByTimeAsync(2000);
  queryClient.clear();
  return (await AsyncStorage.getItem('queryCache')) ?? '';
}

test.each([
  ['user-1', 'Data Analyst'],
  ['user-2', undefined],
  [null, undefined],
])('the cache of user-1 restored for %s holds %s', async (userId, expected) => {
  queryClient.setQueryData(['job'], 'Data Analyst');
  await storeAndClearCache('user-1');

  await restoreCache(userId);

  expect(queryClient.getQueryData(['job'])).toBe(expected);
});

test('the stored cache stays under 1 MB by dropping the oldest queries', async () => {
  for (let index = 1; index <= 50; index += 1) {
    queryClient.setQueryData([`job-${index}`], '工'.repeat(20_000), { updatedAt: index });
  }

  const storedCache = await storeAndClearCache();

  expect(new TextEncoder().encode(storedCache).length).toBeLessThan(1_000_000);
  expect(storedCache).toContain('job-50');
});

test('a failed refetch stores the earlier data without the error', async () => {
  queryClient.setQueryData(['job'], 'Data Analyst');
  await queryClient.prefetchQuery({
    queryKey: ['job'],
    staleTime: 0,
    queryFn: () => Promise.reject({ token: 'secret' }),
  });

  const storedCache = await storeAndClearCache();

  expect(storedCache).toContain('Data Analyst');
  expect(storedCache).not.toContain('secret');
});
