import { CompanyJobsScreen } from './CompanyJobsScreen';
import { HiddenItemsScreen } from './HiddenItemsScreen';
import { JobDetailScreen } from './JobDetailScreen';
import { Stack } from '../../navigation/stack';

export type JobsParamList = {
  JobDetail: { jobId: number; isApplying?: boolean; coverLetterId?: number };
  CompanyJobs: { companyId: number };
  HiddenItems: undefined;
};

export const jobsRoutes = (
  <Stack.Group>
    <Stack.Screen name="JobDetail" component={JobDetailScreen} />
    <Stack.Screen name="CompanyJobs" component={CompanyJobsScreen} options={{ title: 'Open jobs' }} />
    <Stack.Screen name="HiddenItems" component={HiddenItemsScreen} options={{ title: 'Hidden' }} />
  </Stack.Group>
);
