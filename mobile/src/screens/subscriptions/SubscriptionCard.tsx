import type { SubscriptionDetail } from '@jobfinch/core/api';
import { FREQUENCY_LABELS, summarizeCriteria } from '@jobfinch/core/subscriptions';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, BadgeGroup } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Toggle } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSaveSubscription } from '../../data/subscriptions';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme';

const FREQUENCY_ICONS = { instant: 'flash', daily: 'time' } as const;

export function SubscriptionCard({ subscription }: { subscription: SubscriptionDetail }): ReactElement {
  const navigation = useAppNavigation();
  const save = useSaveSubscription(subscription.id);
  const { name, frequency, isFollowList } = subscription;
  const isActive = save.isPending ? save.variables?.active === true : subscription.active;

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('SubscriptionEditor', { subscriptionId: subscription.id })}
        style={styles.summary}
      >
        <IconTile icon={isFollowList ? 'business' : 'notifications'} tone={isActive ? 'blue' : 'gray'} size={40} />
        <View style={styles.text}>
          <View>
            <Text variant="cardTitle">{name}</Text>
            <Text variant="caption" color="muted" numberOfLines={3}>
              {summarizeCriteria(subscription)}
            </Text>
          </View>
          <BadgeGroup>
            {isActive ? (
              <Badge tone="green" icon={FREQUENCY_ICONS[frequency]} label={FREQUENCY_LABELS[frequency]} />
            ) : (
              <Badge icon="pause" label="Paused" />
            )}
          </BadgeGroup>
        </View>
      </Touchable>
      <Toggle
        label={`Alerts for ${name}`}
        isOn={isActive}
        isDisabled={save.isPending}
        onChange={(active) => save.mutate({ ...subscription, active })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, flexDirection: 'row', gap: spacing.gap },
  text: { flex: 1, gap: spacing.sm },
});
