import type { TrainingFormat, TrainingSummary } from '@jobfinch/core/api';
import {
  formatDateRange,
  joinFacts,
  preventLineBreaks,
  TRAINING_FORMAT_LABELS,
  truncateText,
} from '@jobfinch/core/format';
import type { ReactElement, ReactNode } from 'react';

import { DateTile } from './DateTile';
import { Badge, BadgeRow } from '../../components/Badge';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import type { IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Leaves room for the dates on the second line of a 320-point screen. */
const MAX_PROVIDER_LENGTH = 32;

export const TRAINING_FORMAT_ICONS: Record<TrainingFormat, IconName> = {
  online: 'laptop-outline',
  classroom: 'people-outline',
};

export function TrainingCard({ training, badges }: { training: TrainingSummary; badges?: ReactNode }): ReactElement {
  const navigation = useAppNavigation();
  const dateRange = preventLineBreaks(formatDateRange(training.startDate, training.endDate));
  const price = !!training.priceText && (
    <Text weight="semibold" numberOfLines={1}>
      {training.priceText}
    </Text>
  );
  return (
    <Card onPress={() => navigation.navigate('TrainingDetail', { trainingId: training.id })}>
      <CardHeading leading={<DateTile date={training.startDate} />}>
        <Text variant="cardTitle" numberOfLines={2}>
          {training.title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {joinFacts(truncateText(training.provider, MAX_PROVIDER_LENGTH), dateRange)}
        </Text>
      </CardHeading>
      <BadgeRow trailing={price}>
        <Badge
          icon={TRAINING_FORMAT_ICONS[training.format]}
          label={joinFacts(TRAINING_FORMAT_LABELS[training.format], training.region?.name)}
        />
        {training.hasStarted && <Badge tone="amber" label="Already started" />}
        {badges}
      </BadgeRow>
    </Card>
  );
}
