import { Stack } from '../../navigation/stack';

export type SubscriptionsParamList = {
  Subscriptions: undefined;
  SubscriptionEditor:
    | {
        subscriptionId?: number;
        prefill?: { keywords?: string; industryIds?: string[]; regionIds?: string[]; types?: string[] };
      }
    | undefined;
};

export const subscriptionsRoutes = <Stack.Group>{null}</Stack.Group>;
