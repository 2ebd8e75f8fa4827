import type { Cv } from '@jobfinch/core/api';
import type { ReactElement, ReactNode } from 'react';

import { QueryPlaceholder } from '../../components/QueryView';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SkeletonCards } from '../../components/Skeleton';
import { useCv } from '../../data/cv';
import { SignInGate } from '../account/SignInGate';

/** Unlike `QueryView`, this shows no stale-data banner: the CV stays editable offline, and has its own status. */
export function CvLoader({ children }: { children: (cv: Cv) => ReactNode }): ReactElement {
  const query = useCv();
  if (query.data) return <>{children(query.data)}</>;
  return (
    <SignInGate action="edit your CV" message="Anything you’ve typed is kept for you on this phone.">
      <ScrollScreen>
        <QueryPlaceholder query={query} subject="your CV" skeleton={<SkeletonCards />} />
      </ScrollScreen>
    </SignInGate>
  );
}
