import type { SkillSuggestion } from '@jobfinch/core/api';
import { formatCount } from '@jobfinch/core/format';
import { describeTrainingStart } from '@jobfinch/core/matching';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardStrip } from './CardStrip';
import { useStripLayout } from './useStripLayout';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { Divider } from '../../components/Divider';
import { IconTile } from '../../components/IconTile';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useSkillSuggestions } from '../../data/matches';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** An optional section: it renders nothing until there is a skill to suggest. */
export function SkillSuggestions(): ReactElement | null {
  const { data } = useSkillSuggestions();
  if (!data?.items.length) return null;
  return (
    <>
      <SectionHeader title="Skills worth learning" />
      <CardStrip label="Skills worth learning">
        {data.items.map((suggestion) => (
          <SuggestionCard key={suggestion.skill.id} {...suggestion} />
        ))}
      </CardStrip>
    </>
  );
}

function SuggestionCard({ skill, jobCount, training }: SkillSuggestion): ReactElement {
  const navigation = useAppNavigation();
  const { cardWidth, lineCount } = useStripLayout();
  return (
    <Card
      onPress={() => navigation.navigate('TrainingDetail', { trainingId: training.id })}
      style={{ width: cardWidth }}
    >
      <CardHeading leading={<IconTile icon="trending-up" tone="violet" size={44} />}>
        <Text variant="cardTitle" numberOfLines={lineCount}>
          {skill.name}
        </Text>
        <Text variant="caption" weight="semibold" color="violet">
          In {formatCount(jobCount, 'job')} in your field
        </Text>
      </CardHeading>
      <Divider />
      <View>
        <Text variant="label" numberOfLines={lineCount}>
          {training.title}
        </Text>
        <Text variant="caption" color="muted">
          {describeTrainingStart(training)}
        </Text>
      </View>
    </Card>
  );
}
