import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { ScrollScreen } from '../../components/ScrollScreen';
import { requireSignIn } from '../../data/session';
import { useIsSignedIn } from '../../stores/session';

/** Replaces personal content with a sign-in prompt for a guest, who gets there by a deep link or an expired session. */
export function SignInGate({
  action,
  message = 'Only you can see this, so we need to know it’s you.',
  children,
}: {
  /** Completes "Sign in to …": "edit your CV". */
  action: string;
  message?: string;
  children: ReactNode;
}): ReactElement {
  const isSignedIn = useIsSignedIn();
  if (isSignedIn) return <>{children}</>;
  return (
    <ScrollScreen>
      <EmptyState
        icon="lock-closed"
        title={`Sign in to ${action}`}
        message={message}
        action={{ label: 'Sign in', onPress: () => requireSignIn({ action }) }}
      />
    </ScrollScreen>
  );
}
