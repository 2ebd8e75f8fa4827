import type { Cv } from '@jobfinch/core/api';
import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { QueryPlaceholder } from '../../components/QueryView';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SkeletonCards } from '../../components/Skeleton';
import { useCv } from '../../data/cv';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useIsSignedIn } from '../../stores/session';

/** Unlike `QueryView`, this shows no stale-data banner: the CV stays editable offline, and has its own status. */
export function CvLoader({ children }: { children: (cv: Cv) => ReactNode }): ReactElement {
  const query = useCv();
  const isSignedIn = useIsSignedIn();
  const requireSignIn = useRequireSignIn();
  if (query.data) return <>{children(query.data)}</>;
  return (
    <ScrollScreen>
      {isSignedIn ? (
        <QueryPlaceholder query={query} subject="your CV" skeleton={<SkeletonCards />} />
      ) : (
        <EmptyState
          icon="document-text"
          title="Sign in to edit your CV"
          message="Anything you’ve typed is kept for you on this phone."
          action={{ label: 'Sign in', onPress: () => requireSignIn({ action: 'edit your CV' }) }}
        />
      )}
    </ScrollScreen>
  );
}
