import { Stack } from '../../navigation/stack';

export type TrainingsParamList = {
  TrainingDetail: { trainingId: number };
};

export const trainingsRoutes = <Stack.Group>{null}</Stack.Group>;
