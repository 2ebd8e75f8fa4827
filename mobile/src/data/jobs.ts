import {
  countJobsOptions,
  getJobDetailOptions,
  listJobsInfiniteOptions,
  listJobsInfiniteQueryKey,
  listSearchSuggestionsOptions,
  listSimilarJobsOptions,
  type CountJobsData,
  type JobDetail,
  type JobPage,
  type JobSort,
  type JobSummary,
  type SearchSuggestion,
} from '@jobfinch/core/api';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { pagingOptions, queryClient } from './queryClient';

export type JobCriteria = NonNullable<CountJobsData['query']>;

/** Each set of criteria has its own query key, so a slow response never replaces the results of newer criteria. */
export function useJobs(
  criteria: JobCriteria,
  sort: JobSort = 'newest',
): UseInfiniteQueryResult<InfiniteData<JobPage>> {
  return useInfiniteQuery({
    ...listJobsInfiniteOptions({ query: { ...criteria, sort } }),
    ...pagingOptions,
    placeholderData: keepPreviousData,
  });
}

export function useJobCount(criteria: JobCriteria): UseQueryResult<number> {
  return useQuery({ ...countJobsOptions({ query: criteria }), select: ({ count }) => count });
}

/** Counts the distinct jobs in the cached results of `searchQuery`, under any filters, by their value of `field`. */
export function countCachedJobs(searchQuery: string, field: 'regionId' | 'industryId'): Record<string, number> {
  // In a partial key, `undefined` matches only a list without that parameter.
  const queryKey = listJobsInfiniteQueryKey({ query: { q: searchQuery || undefined, companyId: undefined } });
  const lists = queryClient.getQueriesData<InfiniteData<JobPage>>({ queryKey });
  const jobs = lists.flatMap(([, list]) => list?.pages ?? []).flatMap((page) => page.items);
  const valuesByJobId = new Map(jobs.map((job) => [job.id, job[field]]));
  const jobCounts: Record<string, number> = {};
  for (const value of valuesByJobId.values()) jobCounts[value] = (jobCounts[value] ?? 0) + 1;
  return jobCounts;
}

export function useSearchSuggestions(criteria: JobCriteria): UseQueryResult<SearchSuggestion[]> {
  return useQuery({
    ...listSearchSuggestionsOptions({ query: criteria }),
    select: (page) => page.items,
    placeholderData: keepPreviousData,
    meta: { isTransient: true },
  });
}

export function useJob(jobId: number): UseQueryResult<JobDetail> {
  // A job can close at any time, so opening it always refetches behind the cached copy.
  return useQuery({ ...getJobDetailOptions({ path: { jobId } }), refetchOnMount: 'always' });
}

export function useSimilarJobs(jobId: number): UseQueryResult<JobSummary[]> {
  return useQuery({ ...listSimilarJobsOptions({ path: { jobId } }), select: (page) => page.items });
}
