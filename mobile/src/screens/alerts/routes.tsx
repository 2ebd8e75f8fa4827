import { Stack } from '../../navigation/stack';

export type AlertsParamList = {
  DigestJobs: { notificationId: number };
};

export const alertsRoutes = <Stack.Group>{null}</Stack.Group>;
