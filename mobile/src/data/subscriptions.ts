import {
  createSubscription,
  deleteSubscription,
  followCompany,
  getErrorCode,
  getFieldErrors,
  listSubscriptions,
  listSubscriptionsOptions,
  previewSubscription,
  searchSubscriptionTopicsOptions,
  unfollowCompany,
  updateSubscription,
  type SubscriptionCriteria,
  type SubscriptionDetail,
  type SubscriptionInput,
  type SubscriptionList,
} from '@jobfinch/core/api';
import { findSubscription, hasCriteria, listTopics, type Topic } from '@jobfinch/core/subscriptions';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRef } from 'react';

import { invalidateTags, queryClient } from './queryClient';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';
import { useIsSignedIn } from '../stores/session';

export function useSubscriptions(): UseQueryResult<SubscriptionList> {
  return useQuery({ ...listSubscriptionsOptions(), enabled: useIsSignedIn() });
}

/** An empty `query` sends no request and has no data. */
export function useTopicSearch(query: string): UseQueryResult<Topic[]> {
  return useQuery({
    ...searchSubscriptionTopicsOptions({ query: { q: query } }),
    select: listTopics,
    enabled: useIsSignedIn() && query !== '',
    placeholderData: query === '' ? undefined : keepPreviousData,
    meta: { isTransient: true },
  });
}

export function useMatchingJobCount(criteria: Required<SubscriptionCriteria>): UseQueryResult<number> {
  return useQuery({
    // The generator writes query options for GET operations only.
    queryKey: [{ _id: 'previewSubscription', tags: ['alerts'], body: criteria }],
    queryFn: async ({ signal }) => (await previewSubscription({ body: criteria, signal })).data.openJobCount,
    enabled: useIsSignedIn() && hasCriteria(criteria),
    placeholderData: keepPreviousData,
    meta: { isTransient: true },
  });
}

function refetchDependents(): Promise<void> {
  void invalidateTags('matching', 'directory');
  return invalidateTags('subscriptions');
}

function updateCachedList(updateItems: (items: SubscriptionDetail[]) => SubscriptionDetail[]): void {
  const { queryKey } = listSubscriptionsOptions();
  queryClient.setQueryData(queryKey, (list) => list && { ...list, items: updateItems(list.items) });
  void refetchDependents();
}

/** Creates a subscription, or replaces the one with `subscriptionId`. The caller shows an error in `keywords`. */
export function useSaveSubscription(subscriptionId?: number): WriteMutation<SubscriptionDetail, SubscriptionInput> {
  const unconfirmedInput = useRef<SubscriptionInput>(undefined);

  // A creation whose response was lost can have succeeded, and repeating it would add a duplicate.
  async function findCreatedId(): Promise<number | undefined> {
    const input = unconfirmedInput.current;
    return input && findSubscription((await listSubscriptions()).data.items, input)?.id;
  }

  async function saveSubscription(body: SubscriptionInput): Promise<SubscriptionDetail> {
    const id = subscriptionId ?? (await findCreatedId());
    if (id !== undefined) return (await updateSubscription({ path: { subscriptionId: id }, body })).data;
    unconfirmedInput.current = body;
    return (await createSubscription({ body })).data;
  }

  return useWriteMutation({
    action: 'save this subscription',
    errorMessages: { subscription_limit: 'You’ve reached the limit of subscriptions. Delete one to add another.' },
    isErrorHandled: (error) => 'keywords' in getFieldErrors(error),
    mutationFn: saveSubscription,
    onSuccess: (saved) =>
      updateCachedList((items) =>
        items.some(({ id }) => id === saved.id)
          ? items.map((item) => (item.id === saved.id ? saved : item))
          : [saved, ...items],
      ),
  });
}

async function deleteIfExists(subscriptionId: number): Promise<void> {
  // A retry after a lost response gets 404.
  await deleteSubscription({ path: { subscriptionId } }).catch((error: unknown) => {
    if (getErrorCode(error) !== 'not_found') throw error;
  });
}

export function useDeleteSubscription(): WriteMutation<void, number> {
  return useWriteMutation({
    action: 'delete this subscription',
    mutationFn: deleteIfExists,
    onSuccess: (_response, subscriptionId) =>
      updateCachedList((items) => items.filter(({ id }) => id !== subscriptionId)),
  });
}

export function useIsFollowing(companyId: number): boolean {
  const { data } = useSubscriptions();
  return data?.items.some(({ isFollowList, companyIds }) => isFollowList && companyIds.includes(companyId)) ?? false;
}

/** Follows the company, or unfollows it if `isFollowing` is false. It stays pending until the list shows the change. */
export function useSetFollowing(companyId: number, isFollowing: boolean): WriteMutation<unknown> {
  const options = { path: { companyId } };
  return useWriteMutation({
    action: isFollowing ? 'follow this company' : 'unfollow this company',
    mutationFn: () => (isFollowing ? followCompany(options) : unfollowCompany(options)),
    onSuccess: refetchDependents,
  });
}
