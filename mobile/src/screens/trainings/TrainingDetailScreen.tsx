import type { TrainingDetail } from '@jobfinch/core/api';
import { formatDate, TRAINING_FORMAT_LABELS } from '@jobfinch/core/format';
import type { ReactElement } from 'react';

import { DateTile } from './DateTile';
import { TRAINING_FORMAT_ICONS } from './TrainingCard';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DetailHeading } from '../../components/DetailHeading';
import { Fact, FactCard } from '../../components/FactCard';
import { QueryView } from '../../components/QueryView';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Text } from '../../components/Text';
import { TextSection } from '../../components/TextSection';
import { useCv } from '../../data/cv';
import { useTraining } from '../../data/trainings';
import { requireConnection } from '../../data/useWriteMutation';
import type { RootScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SkillsCard } from '../matches/SkillsCard';

export function TrainingDetailScreen({ route }: RootScreenProps<'TrainingDetail'>): ReactElement {
  const query = useTraining(route.params.trainingId);
  return (
    <QueryView query={query} subject="this training">
      {(training) => (
        <ScrollScreen
          onRefresh={query.refetch}
          footer={training.hasEnded ? <BrowseButton /> : <RegisterButton url={training.registerUrl} />}
        >
          <DetailHeading
            leading={<DateTile date={training.startDate} size={56} />}
            title={training.title}
            byline={<Text color="muted">{training.provider}</Text>}
          />
          <ScheduleBanner training={training} />
          <TrainingFacts training={training} />
          {training.skills.length > 0 && <TrainingSkills training={training} />}
          <TextSection title="About the training" text={training.description} />
        </ScrollScreen>
      )}
    </QueryView>
  );
}

function ScheduleBanner({ training }: { training: TrainingDetail }): ReactElement | null {
  if (training.hasEnded) return <Banner tone="red" icon="lock-closed" message="This training has ended." />;
  if (!training.hasStarted) return null;
  return <Banner tone="amber" icon="time-outline" message="Already started. Ask the provider if you can still join." />;
}

function TrainingFacts({ training }: { training: TrainingDetail }): ReactElement {
  const isSingleDay = training.startDate === training.endDate;
  return (
    <FactCard>
      <Fact icon="calendar-outline" label={isSingleDay ? 'Date' : 'First day'} value={formatDate(training.startDate)} />
      {!isSingleDay && <Fact icon="flag-outline" label="Last day" value={formatDate(training.endDate)} />}
      <Fact
        icon={TRAINING_FORMAT_ICONS[training.format]}
        label="Format"
        value={TRAINING_FORMAT_LABELS[training.format]}
      />
      {training.region && <Fact icon="location-outline" label="Region" value={training.region.name} />}
      <Fact icon="cash-outline" label="Price" value={training.priceText || 'Not stated'} />
    </FactCard>
  );
}

function TrainingSkills({ training }: { training: TrainingDetail }): ReactElement {
  const { data: cv } = useCv();
  const hasSharedSkill = training.skills.some(({ id }) => cv?.skills.some((skill) => skill.id === id));
  return (
    <SkillsCard title="Skills covered" skills={training.skills}>
      {hasSharedSkill && (
        <Text variant="caption" color="muted">
          Ticked skills are already on your CV.
        </Text>
      )}
    </SkillsCard>
  );
}

function RegisterButton({ url }: { url: string }): ReactElement {
  const navigation = useAppNavigation();
  function openRegistration(): void {
    if (requireConnection('register')) navigation.navigate('TrainingRegistration', { url });
  }
  return (
    <>
      <Text variant="caption" color="muted" align="center" numberOfLines={2}>
        You register with the provider at {new URL(url).hostname}
      </Text>
      <Button label="Register" icon="open-outline" onPress={openRegistration} />
    </>
  );
}

function BrowseButton(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button
      variant="tonal"
      label="Find other trainings"
      onPress={() => navigation.popTo('Tabs', { screen: 'Trainings' })}
    />
  );
}
