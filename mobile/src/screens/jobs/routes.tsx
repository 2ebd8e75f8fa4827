import { Stack } from '../../navigation/stack';

export type JobsParamList = {
  JobDetail: { jobId: number; isApplying?: boolean; coverLetterId?: number };
  CompanyJobs: { companyId: number };
  HiddenItems: undefined;
};

export const jobsRoutes = <Stack.Group>{null}</Stack.Group>;
