import type { JobSummary } from '@jobfinch/core/api';

import { queryClient } from './queryClient';

type JobMarks = Partial<Pick<JobSummary, 'isSaved' | 'applicationId'>>;

/** Returns `value` with `marks` set on each nested summary of the job. Unchanged branches keep their identity. */
function applyJobMarks(value: unknown, jobId: number, marks: JobMarks): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if ('isSaved' in value && 'id' in value) return value.id === jobId ? { ...value, ...marks } : value;

  const changedEntries = Object.entries(value).flatMap(([key, child]) => {
    const updatedChild = applyJobMarks(child, jobId, marks);
    return updatedChild === child ? [] : [[key, updatedChild]];
  });
  if (changedEntries.length === 0) return value;
  return Object.assign(Array.isArray(value) ? [] : {}, value, Object.fromEntries(changedEntries));
}

/** Updates the job in every cached response (searches, details, matches, digests) without refetching those lists. */
export function updateCachedJob(jobId: number, marks: JobMarks): void {
  for (const { queryKey, state } of queryClient.getQueryCache().getAll()) {
    const data = applyJobMarks(state.data, jobId, marks);
    if (data === state.data) continue;
    queryClient.setQueryData(queryKey, data, { updatedAt: state.dataUpdatedAt });
    // `setQueryData` clears an invalidation, and a request in flight may have been answered before the write.
    if (state.isInvalidated || state.fetchStatus === 'fetching')
      void queryClient.invalidateQueries({ queryKey, exact: true });
  }
}
