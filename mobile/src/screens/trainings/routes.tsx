import { Stack } from '../../navigation/stack';

export type TrainingsParamList = {
  TrainingDetail: { trainingId: string };
};

export const trainingsRoutes = <Stack.Group>{null}</Stack.Group>;
