import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from './types';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['jobfinch://'],
  config: {
    // After a cold start from a link, Back leads to the tabs and does not leave the app.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Jobs: '', Companies: 'companies', Trainings: 'trainings', Activity: 'activity', Profile: 'profile' },
      },
      JobDetail: { path: 'jobs/:jobId', parse: { jobId: Number } },
      CompanyDetail: { path: 'companies/:companyId', parse: { companyId: Number } },
      TrainingDetail: { path: 'trainings/:trainingId', parse: { trainingId: Number } },
      ApplicationDetail: { path: 'applications/:applicationId', parse: { applicationId: Number } },
    },
  },
};
