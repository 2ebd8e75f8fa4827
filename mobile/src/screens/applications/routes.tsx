import { Stack } from '../../navigation/stack';

export type ApplicationsParamList = {
  ApplicationDetail: { applicationId: number };
};

export const applicationsRoutes = <Stack.Group>{null}</Stack.Group>;
