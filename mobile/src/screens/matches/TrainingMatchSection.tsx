import type { TrainingMatch } from '@jobfinch/core/api';
import type { ReactElement } from 'react';

import { MatchSection } from './MatchSection';
import { ReasonBadges } from './ReasonBadges';
import { useTrainingMatches } from '../../data/matches';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { TrainingCard } from '../trainings/TrainingCard';

const PREVIEW_MATCH_COUNT = 2;

export function renderTrainingMatch(match: TrainingMatch): ReactElement {
  return <TrainingCard key={match.id} training={match} badges={<ReasonBadges reasons={match.reasons} />} />;
}

export function TrainingMatchSection(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <MatchSection kind="trainings" query={useTrainingMatches()} onSeeAll={() => navigation.navigate('TrainingMatches')}>
      {(matches) => matches.slice(0, PREVIEW_MATCH_COUNT).map(renderTrainingMatch)}
    </MatchSection>
  );
}
