import type { ApplicationDetail } from '@jobfinch/core/api';
import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useApplication } from '../../data/applications';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useIsSignedIn } from '../../stores/session';

/** The guest, loading, error and offline states of a screen about one application. */
export function ApplicationLoader({
  applicationId,
  children,
}: {
  applicationId: number;
  children: (application: ApplicationDetail) => ReactNode;
}): ReactElement {
  const isSignedIn = useIsSignedIn();
  const requireSignIn = useRequireSignIn();
  const query = useApplication(applicationId);
  if (!isSignedIn) {
    return (
      <ScrollScreen>
        <EmptyState
          icon="lock-closed"
          title="This application is private"
          message="Sign in with the account that sent it."
          action={{ label: 'Sign in', onPress: () => requireSignIn({ action: 'see your application' }) }}
        />
      </ScrollScreen>
    );
  }
  return (
    <QueryView query={query} subject="this application">
      {children}
    </QueryView>
  );
}
