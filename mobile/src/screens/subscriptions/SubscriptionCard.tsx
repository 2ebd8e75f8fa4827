import type { SubscriptionDetail } from '@jobfinch/core/api';
import { FREQUENCY_LABELS, summarizeCriteria } from '@jobfinch/core/subscriptions';
import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { ListRow, RowGroup } from '../../components/ListRow';
import { Toggle } from '../../components/Toggle';
import { useSaveSubscription } from '../../data/subscriptions';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const FREQUENCY_ICONS = { instant: 'flash', daily: 'time' } as const;

export function SubscriptionCard({ subscription }: { subscription: SubscriptionDetail }): ReactElement {
  const navigation = useAppNavigation();
  const saveMutation = useSaveSubscription(subscription.id);
  const { name, frequency, isFollowList } = subscription;
  const isActive = saveMutation.isPending ? saveMutation.variables?.active === true : subscription.active;

  return (
    <RowGroup>
      <ListRow
        icon={isFollowList ? 'business' : 'notifications'}
        tone={isActive ? 'blue' : 'gray'}
        title={name}
        subtitle={summarizeCriteria(subscription)}
        onPress={() => navigation.navigate('SubscriptionEditor', { subscriptionId: subscription.id })}
      />
      <Toggle
        label={`Alerts for ${name}`}
        isOn={isActive}
        isDisabled={saveMutation.isPending}
        onChange={(active) => saveMutation.mutate({ ...subscription, active })}
      >
        {isActive ? (
          <Badge tone="green" icon={FREQUENCY_ICONS[frequency]} label={FREQUENCY_LABELS[frequency]} />
        ) : (
          <Badge icon="pause" label="Paused" />
        )}
      </Toggle>
    </RowGroup>
  );
}
