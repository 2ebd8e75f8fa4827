import { useState, type ReactElement } from 'react';

import { SubscriptionForm } from './SubscriptionForm';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useSubscriptions } from '../../data/subscriptions';
import type { RootScreenProps } from '../../navigation/types';

export function SubscriptionEditorScreen({ navigation, route }: RootScreenProps<'SubscriptionEditor'>): ReactElement {
  const { subscriptionId, prefill } = route.params ?? {};
  const subscriptions = useSubscriptions();
  const listedSubscription = subscriptions.data?.items.find(({ id }) => id === subscriptionId);

  // The form keeps its first copy, so that it stays mounted when a deletion or a 401 empties the cache.
  const [subscription, setSubscription] = useState(listedSubscription);
  if (!subscription && listedSubscription) setSubscription(listedSubscription);

  if (subscription || subscriptionId === undefined) {
    return <SubscriptionForm subscription={subscription} prefill={prefill} />;
  }
  return (
    <QueryView query={subscriptions} subject="this subscription">
      {() => (
        <ScrollScreen>
          <EmptyState
            icon="notifications-off"
            tone="gray"
            title="This subscription was deleted"
            message="It no longer sends you alerts."
            action={{ label: 'See your subscriptions', onPress: () => navigation.popTo('Subscriptions') }}
          />
        </ScrollScreen>
      )}
    </QueryView>
  );
}
