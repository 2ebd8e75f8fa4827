import type { ReactElement } from 'react';

import { describeMissingMatches, type Matches, type MatchKind } from './matchKinds';
import { EmptyState } from '../../components/EmptyState';
import { IconLine } from '../../components/IconLine';
import { QueryView, type QueryState } from '../../components/QueryView';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SkeletonCards } from '../../components/Skeleton';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SignInGate } from '../account/SignInGate';

/** A whole screen of matches. The server sends at most 20, so the list is not virtualized. */
export function MatchList<Match>({
  kind,
  query,
  explanation,
  renderMatch,
}: {
  kind: MatchKind;
  query: QueryState<Matches<Match>>;
  explanation: string;
  renderMatch: (match: Match) => ReactElement;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <SignInGate action="see your matches">
      <QueryView query={query} subject="your matches" skeleton={<SkeletonCards />}>
        {({ items, hasCriteria }) => (
          <ScrollScreen onRefresh={query.refetch}>
            {items.length > 0 ? (
              <IconLine icon="sparkles" iconColor="green" text={explanation} />
            ) : (
              <EmptyState
                icon="sparkles"
                {...describeMissingMatches(kind, hasCriteria)}
                action={{ label: 'Add skills', onPress: () => navigation.navigate('CvEditor', { item: 'skills' }) }}
                secondaryAction={{
                  label: 'Create a job alert',
                  onPress: () => navigation.navigate('SubscriptionEditor', {}),
                }}
              />
            )}
            {items.map(renderMatch)}
          </ScrollScreen>
        )}
      </QueryView>
    </SignInGate>
  );
}
