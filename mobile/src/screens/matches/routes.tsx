import { JobMatchesScreen } from './JobMatchesScreen';
import { TrainingMatchesScreen } from './TrainingMatchesScreen';
import { Stack } from '../../navigation/stack';

export type MatchesParamList = {
  JobMatches: undefined;
  TrainingMatches: undefined;
};

export const matchesRoutes = (
  <Stack.Group>
    <Stack.Screen name="JobMatches" component={JobMatchesScreen} options={{ title: 'Matching jobs' }} />
    <Stack.Screen name="TrainingMatches" component={TrainingMatchesScreen} options={{ title: 'Matching trainings' }} />
  </Stack.Group>
);
