import type { JobSummary } from '@jobfinch/core/api';

import { updateCachedJob } from './jobCache';
import { queryClient } from './queryClient';
import { buildJobSummary } from '../testing/jobFactories';

const QUERY_KEY = ['jobs'];

afterEach(() => queryClient.clear());

it('updates the job wherever it is nested, and no other record with its id', () => {
  queryClient.setQueryData(QUERY_KEY, { pages: [{ id: 1, job: buildJobSummary() }] });

  updateCachedJob(1, { isSaved: true });

  expect(queryClient.getQueryData(QUERY_KEY)).toEqual({ pages: [{ id: 1, job: buildJobSummary({ isSaved: true }) }] });
});

it('keeps the identity of other jobs', () => {
  const otherJob = buildJobSummary({ id: 2 });
  queryClient.setQueryData(QUERY_KEY, [buildJobSummary(), otherJob]);

  updateCachedJob(1, { isSaved: true });

  expect(queryClient.getQueryData<JobSummary[]>(QUERY_KEY)?.[1]).toBe(otherJob);
});

it('does not make a stale response fresh', async () => {
  queryClient.setQueryData(QUERY_KEY, [buildJobSummary()], { updatedAt: 1000 });
  await queryClient.invalidateQueries();

  updateCachedJob(1, { isSaved: true });

  expect(queryClient.getQueryState(QUERY_KEY)).toMatchObject({ dataUpdatedAt: 1000, isInvalidated: true });
});
