import type { ApplicationDetail } from '@jobfinch/core/api';
import type { ReactElement, ReactNode } from 'react';

import { QueryView } from '../../components/QueryView';
import { useApplication } from '../../data/applications';
import { SignInGate } from '../account/SignInGate';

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
      <QueryView query={query} subject="this application">
        {children}
      </QueryView>
    </SignInGate>
  );
}
