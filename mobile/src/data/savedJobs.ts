import { listSavedJobsInfiniteOptions, saveJob, unsaveJob, type JobSummary } from '@jobfinch/core/api';
import { useInfiniteQuery, useMutationState, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { updateCachedJob } from './jobCache';
import { invalidateTags, pagingOptions } from './queryClient';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';
import { useIsSignedIn } from '../stores/session';

type SavedChange = { jobId: number; isSaved: boolean };

const MUTATION_NAME = 'setJobSaved';

/** Writes in flight, oldest first. They are displayed over the cache, so a failed write needs no rollback. */
function usePendingChanges(jobId?: number): SavedChange[] {
  return useMutationState({
    filters: {
      mutationKey: [MUTATION_NAME],
      status: 'pending',
      predicate: ({ state }) => jobId === undefined || state.variables === jobId,
    },
    select: ({ state, meta }) => ({ jobId: state.variables as number, isSaved: meta?.isSaved === true }),
  });
}

function resolveIsSaved(job: JobSummary, pendingChanges: SavedChange[]): boolean {
  return pendingChanges.findLast((change) => change.jobId === job.id)?.isSaved ?? job.isSaved;
}

export function useIsJobSaved(job: JobSummary): boolean {
  return resolveIsSaved(job, usePendingChanges(job.id));
}

export function useSavedJobs(): UseInfiniteQueryResult<{ pages: { items: JobSummary[] }[] }> {
  const pendingChanges = usePendingChanges();
  return useInfiniteQuery({
    ...listSavedJobsInfiniteOptions(),
    ...pagingOptions,
    enabled: useIsSignedIn(),
    select: ({ pages }) => ({
      pages: pages.map(({ items }) => ({ items: items.filter((job) => resolveIsSaved(job, pendingChanges)) })),
    }),
  });
}

/** A mutation of a job id that saves the job, or removes it if `isSaved` is false. */
export function useSetJobSaved(isSaved: boolean, onSuccess?: (jobId: number) => void): WriteMutation<unknown, number> {
  return useWriteMutation({
    action: isSaved ? 'save this job' : 'remove this saved job',
    mutationKey: [MUTATION_NAME],
    meta: { isSaved },
    // One scope sends quick successive taps in order.
    scope: { id: MUTATION_NAME },
    mutationFn: (jobId: number) => (isSaved ? saveJob({ path: { jobId } }) : unsaveJob({ path: { jobId } })),
    onSuccess: (_response, jobId) => {
      updateCachedJob(jobId, { isSaved });
      void invalidateTags('saved-jobs');
      onSuccess?.(jobId);
    },
  });
}
