import { Stack } from '../../navigation/stack';

export type ApplicationsParamList = {
  ApplicationDetail: { applicationId: string };
};

export const applicationsRoutes = <Stack.Group>{null}</Stack.Group>;
