import { useState, type ReactElement } from 'react';

import { SubscriptionForm } from './SubscriptionForm';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useSubscriptions } from '../../data/subscriptions';
import type { RootScreenProps } from '../../navigation/types';
import { useUserId } from '../../stores/session';
import { SignInGate } from '../account/SignInGate';

type ScreenProps = RootScreenProps<'SubscriptionEditor'>;

/** The form's input outlives an expired session, and is discarded if another account signs in. */
export function SubscriptionEditorScreen(props: ScreenProps): ReactElement {
  const userId = useUserId();
  const [ownerId, setOwnerId] = useState(userId);
  if (userId !== null && userId !== ownerId) setOwnerId(userId);
  return <SubscriptionEditor key={ownerId} {...props} />;
}

function SubscriptionEditor({ navigation, route }: ScreenProps): ReactElement {
  const { subscriptionId, prefill } = route.params ?? {};
  const query = useSubscriptions();
  const listedSubscription = query.data?.items.find(({ id }) => id === subscriptionId);

  // The form keeps its first copy, so that it stays mounted when a deletion or a 401 empties the cache.
  const [subscription, setSubscription] = useState(listedSubscription);
  if (!subscription && listedSubscription) setSubscription(listedSubscription);

  if (subscription || subscriptionId === undefined) {
    return <SubscriptionForm subscription={subscription} prefill={prefill} />;
  }
  return (
    <SignInGate action="edit this subscription">
      <QueryView query={query} subject="this subscription">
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
    </SignInGate>
  );
}
