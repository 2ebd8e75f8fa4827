import type { ReactElement } from 'react';

import { MatchList } from './MatchList';
import { renderTrainingMatch } from './TrainingMatchSection';
import { useTrainingMatches } from '../../data/matches';

export function TrainingMatchesScreen(): ReactElement {
  return (
    <MatchList
      kind="trainings"
      query={useTrainingMatches()}
      explanation="Ranked by the skills in your CV and job alerts."
      renderMatch={renderTrainingMatch}
    />
  );
}
