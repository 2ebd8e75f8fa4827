import type { JobReference } from '@jobfinch/core/api';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ListRow, RowGroup } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useSubscriptions } from '../../data/subscriptions';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createStyles, radius, spacing } from '../../theme';

export function HiredCard({ job }: { job: JobReference }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const hasActiveSubscriptions = useSubscriptions().data?.items.some(({ active }) => active);
  return (
    <>
      <View style={styles.card}>
        <Icon name="trophy" size={44} color="green" />
        <Text role="heading" variant="heading" color="green" align="center">
          Congratulations!
        </Text>
        <Text align="center">{`${job.company.name} has hired you.`}</Text>
      </View>
      {hasActiveSubscriptions && (
        <RowGroup>
          <ListRow
            icon="notifications-off"
            tone="gray"
            title="Finished looking?"
            subtitle="Choose which job alerts to pause"
            onPress={() => navigation.navigate('Subscriptions')}
          />
        </RowGroup>
      )}
    </>
  );
}

const useStyles = createStyles(({ fills }) => ({
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: fills.green,
  },
}));
