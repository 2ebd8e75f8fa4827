import {
  countApplicationsOptions,
  countApplicationsQueryKey,
  getApplicationOptions,
  getErrorBody,
  listApplicationsInfiniteOptions,
  listApplicationsQueryKey,
  updateApplicationNote,
  withdrawApplication,
  type ApplicationConflict,
  type ApplicationCounts,
  type ApplicationDetail,
  type PageApplicationSummary,
} from '@jobfinch/core/api';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { invalidateTags, pagingOptions, queryClient, refreshQueries } from './queryClient';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';
import { confirmNoteDraft } from '../stores/noteDrafts';
import { getUserId, useIsSignedIn } from '../stores/session';

export function useApplications(): UseInfiniteQueryResult<InfiniteData<PageApplicationSummary>> {
  return useInfiniteQuery({ ...listApplicationsInfiniteOptions(), ...pagingOptions, enabled: useIsSignedIn() });
}

export function useApplicationCounts(): UseQueryResult<ApplicationCounts> {
  return useQuery({ ...countApplicationsOptions(), enabled: useIsSignedIn() });
}

export function useApplication(applicationId: number): UseQueryResult<ApplicationDetail> {
  return useQuery({ ...getApplicationOptions({ path: { applicationId } }), enabled: useIsSignedIn() });
}

export function refreshApplications(): Promise<void> {
  return invalidateTags('applications');
}

/** Caches the application that a write returned, and refetches the list and counts that it affects. */
export async function storeApplication(application: ApplicationDetail): Promise<void> {
  const { queryKey } = getApplicationOptions({ path: { applicationId: application.id } });
  // A fetch that started before the write would restore the previous state.
  await queryClient.cancelQueries({ queryKey });
  // A response that arrives after sign-out must not put personal data back on the phone.
  if (application.userId !== getUserId()) return;
  queryClient.setQueryData(queryKey, application);
  void refreshQueries(listApplicationsQueryKey());
  void refreshQueries(countApplicationsQueryKey());
}

export function useWithdrawApplication(applicationId: number): WriteMutation<ApplicationDetail> {
  return useWriteMutation({
    action: 'withdraw your application',
    errorMessages: { not_withdrawable: 'The employer has already acted on it.' },
    mutationFn: async () => (await withdrawApplication({ path: { applicationId } })).data,
    onSuccess: storeApplication,
    onError: async (error) => {
      const conflict = getErrorBody<ApplicationConflict>(error, 'not_withdrawable');
      if (conflict) await storeApplication(conflict.application);
    },
  });
}

export function useSaveNote(applicationId: number): WriteMutation<ApplicationDetail, string> {
  return useWriteMutation({
    action: 'save your note',
    mutationFn: async (note: string) => (await updateApplicationNote({ path: { applicationId }, body: { note } })).data,
    onSuccess: async (application, note) => {
      await storeApplication(application);
      confirmNoteDraft(applicationId, note);
    },
  });
}
