import { Stack } from '../../navigation/stack';

export type JobsParamList = {
  JobDetail: { jobId: string; isApplying?: boolean; coverLetterId?: string };
  CompanyJobs: { companyId: string };
  HiddenItems: undefined;
};

export const jobsRoutes = <Stack.Group>{null}</Stack.Group>;
