import type { SubscriptionPrefill } from '@jobfinch/core/subscriptions';

import { SubscriptionEditorScreen } from './SubscriptionEditorScreen';
import { SubscriptionsScreen } from './SubscriptionsScreen';
import { Stack } from '../../navigation/stack';

export type SubscriptionsParamList = {
  Subscriptions: undefined;
  SubscriptionEditor: { subscriptionId?: number; prefill?: SubscriptionPrefill } | undefined;
};

export const subscriptionsRoutes = (
  <Stack.Group>
    <Stack.Screen name="Subscriptions" component={SubscriptionsScreen} options={{ title: 'Subscriptions' }} />
    <Stack.Screen
      name="SubscriptionEditor"
      component={SubscriptionEditorScreen}
      options={({ route }) => ({ title: route.params?.subscriptionId ? 'Subscription' : 'New subscription' })}
    />
  </Stack.Group>
);
