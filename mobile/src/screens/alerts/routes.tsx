import { Stack } from '../../navigation/stack';

export type AlertsParamList = {
  DigestJobs: { notificationId: string };
};

export const alertsRoutes = <Stack.Group>{null}</Stack.Group>;
