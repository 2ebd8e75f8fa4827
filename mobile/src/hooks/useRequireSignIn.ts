import { useCallback } from 'react';

import { useAppNavigation } from '../navigation/useAppNavigation';
import { setPendingAction, type PendingAction } from '../stores/pendingAction';
import { getUserId } from '../stores/session';

/** Returns a stable function that runs `resume` at once for a signed-in user, and after sign-in for a guest. */
export function useRequireSignIn(): (pendingAction: PendingAction) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (pendingAction) => {
      if (getUserId()) {
        pendingAction.resume?.();
      } else {
        setPendingAction(pendingAction);
        navigation.navigate('SignIn');
      }
    },
    [navigation],
  );
}
