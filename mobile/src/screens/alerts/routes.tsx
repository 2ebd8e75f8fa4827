import { DigestJobsScreen } from './DigestJobsScreen';
import { Stack } from '../../navigation/stack';

export type AlertsParamList = {
  DigestJobs: { notificationId: number };
};

export const alertsRoutes = (
  <Stack.Group>
    <Stack.Screen name="DigestJobs" component={DigestJobsScreen} options={{ title: 'Daily digest' }} />
  </Stack.Group>
);
