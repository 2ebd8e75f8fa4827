import type { TrainingFormat, TrainingSummary } from '@jobfinch/core/api';
import { formatDateRange, joinFacts, TRAINING_FORMAT_LABELS } from '@jobfinch/core/format';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateTile } from './DateTile';
import { Badge, BadgeGroup } from '../../components/Badge';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme';

export const TRAINING_FORMAT_ICONS: Record<TrainingFormat, IconName> = {
  online: 'laptop-outline',
  classroom: 'people-outline',
};

export function TrainingCard({ training, badges }: { training: TrainingSummary; badges?: ReactNode }): ReactElement {
  const navigation = useAppNavigation();
  // No-break spaces keep a day with its month when the line wraps.
  const dateRange = formatDateRange(training.startDate, training.endDate).replace(/ /g, '\u00a0');
  return (
    <Card onPress={() => navigation.navigate('TrainingDetail', { trainingId: training.id })}>
      <View style={styles.heading}>
        <DateTile date={training.startDate} />
        <View style={styles.text}>
          <Text variant="cardTitle" numberOfLines={2}>
            {training.title}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {joinFacts(training.provider, dateRange)}
          </Text>
        </View>
      </View>
      <View style={styles.facts}>
        <BadgeGroup>
          <Badge
            icon={TRAINING_FORMAT_ICONS[training.format]}
            label={joinFacts(TRAINING_FORMAT_LABELS[training.format], training.region?.name)}
          />
          {training.hasStarted && <Badge tone="amber" label="Already started" />}
          {badges}
        </BadgeGroup>
        <Text weight="semibold" numberOfLines={1} style={styles.price}>
          {training.priceText}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.gap },
  text: { flex: 1, justifyContent: 'center' },
  facts: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between', gap: 6 },
  price: { maxWidth: '40%', flexShrink: 0 },
});
