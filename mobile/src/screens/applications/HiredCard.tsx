import type { JobReference } from '@jobfinch/core/api';
import type { ReactElement } from 'react';

import { ListRow, RowGroup } from '../../components/ListRow';
import { useSubscriptions } from '../../data/subscriptions';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function HiredCard({ job }: { job: JobReference }): ReactElement {
  const navigation = useAppNavigation();
  const hasActiveSubscriptions = useSubscriptions().data?.items.some(({ active }) => active);
  return (
    <RowGroup>
      <ListRow icon="trophy" tone="green" title="Congratulations!" subtitle={`${job.company.name} has hired you.`} />
      {hasActiveSubscriptions && (
        <ListRow
          icon="notifications-off"
          tone="gray"
          title="Finished looking?"
          subtitle="Choose which job alerts to pause"
          onPress={() => navigation.navigate('Subscriptions')}
        />
      )}
    </RowGroup>
  );
}
