import type { ReactElement, ReactNode } from 'react';

import { describeMissingMatches, type Matches, type MatchKind } from './matchKinds';
import { Banner } from '../../components/Banner';
import { ListRow, RowGroup } from '../../components/ListRow';
import type { QueryState } from '../../components/QueryView';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonCards } from '../../components/Skeleton';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useIsSignedIn } from '../../stores/session';

/** "Matching for you" above a list. It loads and fails on its own, so it never delays that list. */
export function MatchSection<Match>({
  kind,
  query,
  onSeeAll,
  children,
}: {
  kind: MatchKind;
  query: QueryState<Matches<Match>>;
  onSeeAll: () => void;
  children: (matches: Match[]) => ReactNode;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const isSignedIn = useIsSignedIn();
  const { data } = query;
  if (!isSignedIn || (!data && query.fetchStatus === 'paused')) return null;

  function renderContent(): ReactNode {
    if (data?.items.length) return children(data.items);
    if (data) {
      const { title, message } = describeMissingMatches(kind, data.hasCriteria);
      return (
        <RowGroup>
          <ListRow
            icon="sparkles"
            tone="green"
            title={title}
            subtitle={message}
            onPress={() => navigation.navigate('CvEditor', { item: 'skills' })}
          />
        </RowGroup>
      );
    }
    if (query.error && query.fetchStatus === 'idle') {
      const action = { label: 'Retry', onPress: () => void query.refetch() };
      return <Banner tone="red" icon="alert-circle-outline" message="Couldn’t load your matches." action={action} />;
    }
    return <SkeletonCards count={1} />;
  }

  const seeAllAction = { label: 'See all', accessibilityLabel: `See all matching ${kind}`, onPress: onSeeAll };
  return (
    <>
      <SectionHeader title="Matching for you" action={data?.items.length ? seeAllAction : undefined} />
      {renderContent()}
    </>
  );
}
