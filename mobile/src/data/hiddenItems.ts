import {
  hideCompany,
  hideJob,
  listHiddenItemsInfiniteOptions,
  unhideCompany,
  unhideJob,
  type ListHiddenItemsResponse,
} from '@jobfinch/core/api';
import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { invalidateTags, pagingOptions } from './queryClient';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';
import { useIsSignedIn } from '../stores/session';

type HiddenKind = 'job' | 'company';

export function useHiddenItems(): UseInfiniteQueryResult<InfiniteData<ListHiddenItemsResponse>> {
  return useInfiniteQuery({ ...listHiddenItemsInfiniteOptions(), ...pagingOptions, enabled: useIsSignedIn() });
}

function sendHiddenState(kind: HiddenKind, id: number, isHidden: boolean): Promise<unknown> {
  if (kind === 'job') return isHidden ? hideJob({ path: { jobId: id } }) : unhideJob({ path: { jobId: id } });
  return isHidden ? hideCompany({ path: { companyId: id } }) : unhideCompany({ path: { companyId: id } });
}

/** A mutation of a job or company id that hides the item, or shows it again if `isHidden` is false. */
export function useSetHidden(
  kind: HiddenKind,
  isHidden: boolean,
  onSuccess?: (id: number) => void,
): WriteMutation<unknown, number> {
  return useWriteMutation({
    action: isHidden ? `hide this ${kind}` : `show this ${kind} again`,
    mutationFn: (id: number) => sendHiddenState(kind, id, isHidden),
    onSuccess: (_response, id) => {
      void invalidateTags('hidden-items', 'search', 'matching', 'directory', 'subscriptions', 'alerts');
      onSuccess?.(id);
    },
  });
}
