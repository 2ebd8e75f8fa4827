import type { ApplicationDetail } from '@jobfinch/core/api';
import type { ReactElement, ReactNode } from 'react';

import { QueryView } from '../../components/QueryView';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useApplication } from '../../data/applications';
import { SignInGate } from '../account/SignInGate';

function ApplicationSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <SkeletonRows count={1} hasSubtitles />
      <Skeleton width="25%" height={24} />
      <SkeletonRows count={3} hasSubtitles />
      <SkeletonRows count={2} />
    </SkeletonGroup>
  );
}

/** The guest, loading, error and offline states of a screen about one application. */
export function ApplicationLoader({
  applicationId,
  children,
}: {
  applicationId: number;
  children: (application: ApplicationDetail) => ReactNode;
}): ReactElement {
  const query = useApplication(applicationId);
  return (
    <SignInGate action="see your application" message="Use the account that sent it.">
      <QueryView query={query} subject="this application" skeleton={<ApplicationSkeleton />}>
        {children}
      </QueryView>
    </SignInGate>
  );
}
