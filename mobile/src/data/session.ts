import { configureApi, type SignInResult } from '@jobfinch/core/api';
import { createTaskQueue } from '@jobfinch/core/utilities';

import { queryClient } from './queryClient';
import { navigationRef } from '../navigation/navigationRef';
import type { AppServices } from '../services';
import { setPendingAction, type PendingAction } from '../stores/pendingAction';
import { getUserId, useSessionStore } from '../stores/session';

const enqueueTask = createTaskQueue();

export async function startSession(services: AppServices, { token, user }: SignInResult): Promise<void> {
  await services.tokenStorage.writeToken(token);
  useSessionStore.setState({ token, account: user });
}

/** Removes the token and all cached responses and files. Drafts are kept, for the same account's next sign-in. */
export async function endSession(services: AppServices): Promise<void> {
  useSessionStore.setState({ token: null, account: null });
  // `resetQueries` would also refetch personal queries before their screens have disabled them.
  for (const query of queryClient.getQueryCache().getAll()) query.reset();
  await Promise.all([services.tokenStorage.deleteToken(), services.clearCachedFiles()]);
}

export function openSignIn(pendingAction: PendingAction): void {
  setPendingAction(pendingAction);
  if (navigationRef.isReady()) navigationRef.navigate('SignIn');
}

/** Runs `resume` at once for a signed-in user, and after sign-in for a guest. */
export function requireSignIn(pendingAction: PendingAction): void {
  if (getUserId()) pendingAction.resume?.();
  else openSignIn(pendingAction);
}

async function loadStoredSession(services: AppServices): Promise<void> {
  const [token] = await Promise.all([services.tokenStorage.readToken(), useSessionStore.persist.rehydrate()]);
  // The iOS keychain outlives an uninstall, so a token without a stored account is not a session.
  const hasSession = token !== null && useSessionStore.getState().account !== null;
  useSessionStore.setState(hasSession ? { token } : { token: null, account: null });
}

/** Loads the stored session and connects the API client to it. A background task calls this too. */
export async function restoreSession(services: AppServices): Promise<void> {
  configureApi({
    baseUrl: services.apiUrl,
    getToken: () => useSessionStore.getState().token,
    onUnauthorized: () => {
      void endSession(services);
      openSignIn({ action: 'continue' });
    },
  });
  // iOS starts the app and the background task together, and zustand abandons a hydration when another one starts.
  await enqueueTask(() => loadStoredSession(services));
}
