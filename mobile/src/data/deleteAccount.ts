import { deleteAccount, getAccount, isTransientError } from '@jobfinch/core/api';
import { useEffect, useEffectEvent, useState } from 'react';

import { endSession } from './session';
import { discardLocalInput } from './signOut';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';
import { useServices } from '../services';
import { getUserId, useIsSignedIn } from '../stores/session';

/**
 * The deletion revokes the token, so after a lost response the only confirmation is a 401, to the retry or to any
 * other request. `onDeleted` therefore runs when the session ends after the request was sent with a valid token.
 */
export function useDeleteAccount(onDeleted: () => void): WriteMutation<void> {
  const services = useServices();
  const isSignedIn = useIsSignedIn();
  const [requestedUserId, setRequestedUserId] = useState<string>();
  const notifyDeleted = useEffectEvent(onDeleted);

  useEffect(() => {
    if (requestedUserId === undefined || isSignedIn) return;
    discardLocalInput(requestedUserId);
    notifyDeleted();
  }, [requestedUserId, isSignedIn]);

  async function requestDeletion(): Promise<void> {
    try {
      // A token that had already expired fails here, and is not mistaken for a deletion.
      const { data: account } = await getAccount();
      setRequestedUserId(account.id);
      await deleteAccount().catch((error: unknown) => {
        // A refusal deleted nothing, whereas a timeout or a proxy's 5xx leaves the outcome unknown.
        if (getUserId() && !isTransientError(error)) setRequestedUserId(undefined);
        throw error;
      });
      await endSession(services);
    } catch (error) {
      // A rethrown 401 would repeat the deletion after the next sign-in, even after "Keep my account".
      if (getUserId()) throw error;
    }
  }

  return useWriteMutation({ action: 'delete your account', mutationFn: requestDeletion });
}
