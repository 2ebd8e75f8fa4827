import { Stack } from '../../navigation/stack';

export type MatchesParamList = {
  JobMatches: undefined;
  TrainingMatches: undefined;
};

export const matchesRoutes = <Stack.Group>{null}</Stack.Group>;
