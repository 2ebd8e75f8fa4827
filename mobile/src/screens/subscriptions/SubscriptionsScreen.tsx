import type { SubscriptionList } from '@jobfinch/core/api';
import type { ReactElement } from 'react';

import { SubscriptionCard } from './SubscriptionCard';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SkeletonCards } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useSubscriptions } from '../../data/subscriptions';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SignInGate } from '../account/SignInGate';

function SubscriptionCards({
  list: { items, maxCount },
  onRefresh,
}: {
  list: SubscriptionList;
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const navigation = useAppNavigation();
  const createAction = { label: 'New subscription', onPress: () => navigation.navigate('SubscriptionEditor') };

  if (items.length === 0) {
    return (
      <ScrollScreen onRefresh={onRefresh}>
        <EmptyState
          icon="notifications"
          title="Hear about new jobs first"
          message="Tell us what you’re looking for, and we’ll alert you when a matching job is posted."
          action={createAction}
        />
      </ScrollScreen>
    );
  }

  const isAtLimit = items.filter(({ isFollowList }) => !isFollowList).length >= maxCount;
  const footer = isAtLimit ? (
    <Banner
      tone="amber"
      icon="information-circle-outline"
      message={`You can have up to ${maxCount} subscriptions. Delete one to add another.`}
    />
  ) : (
    <Button icon="add" {...createAction} />
  );
  return (
    <ScrollScreen onRefresh={onRefresh} footer={footer}>
      <Text variant="caption" color="muted">
        You’ll find new matches in My Activity, under Alerts.
      </Text>
      {items.map((subscription) => (
        <SubscriptionCard key={subscription.id} subscription={subscription} />
      ))}
    </ScrollScreen>
  );
}

export function SubscriptionsScreen(): ReactElement {
  const query = useSubscriptions();
  return (
    <SignInGate action="see your subscriptions">
      <QueryView query={query} subject="your subscriptions" skeleton={<SkeletonCards count={3} />}>
        {(list) => <SubscriptionCards list={list} onRefresh={query.refetch} />}
      </QueryView>
    </SignInGate>
  );
}
