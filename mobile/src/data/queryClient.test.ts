import { QueryObserver } from '@tanstack/react-query';

import { queryClient, refreshQueries } from './queryClient';

afterEach(() => queryClient.clear());

test('a refresh discards the response to a first fetch that is in flight', async () => {
  const queryKey = ['list'];
  const queryFn = jest.fn().mockResolvedValueOnce('before the write').mockResolvedValue('after the write');
  const unsubscribe = new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => undefined);

  await refreshQueries(queryKey);
  unsubscribe();

  expect(queryClient.getQueryData(queryKey)).toBe('after the write');
});
