import type { SubscriptionCriteria } from '@jobfinch/core/api';
import { formatMatchCount } from '@jobfinch/core/subscriptions';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconLine } from '../../components/IconLine';
import { useMatchingJobCount } from '../../data/subscriptions';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';

export function MatchCount({ criteria }: { criteria: Required<SubscriptionCriteria> }): ReactElement {
  const keywords = useDebouncedSearch(criteria.keywords, 1);
  const { data: count, isPaused, isError } = useMatchingJobCount({ ...criteria, keywords });

  function describeCount(): string {
    if (isPaused) return 'Connect to count the matching jobs';
    if (isError) return 'Couldn’t count the matching jobs';
    return count === undefined ? 'Counting the matching jobs…' : formatMatchCount(count);
  }

  return (
    <View collapsable={false} aria-live="polite">
      <IconLine icon="briefcase-outline" text={describeCount()} />
    </View>
  );
}
