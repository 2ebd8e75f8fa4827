import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';

import type { RootStackParamList } from './types';

/** A malformed id becomes 0, which no record has, so the screen shows its not-found state. */
function parseId(text: string): number {
  return Number.isSafeInteger(Number(text)) ? Number(text) : 0;
}

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['jobfinch://'],
  // The default drops the link if the native call takes over 150 ms, as it can on a slow cold start.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    // After a cold start from a link, Back leads to the tabs and does not leave the app.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Jobs: '', Companies: 'companies', Trainings: 'trainings', Activity: 'activity', Profile: 'profile' },
      },
      JobDetail: { path: 'jobs/:jobId', parse: { jobId: parseId } },
      CompanyDetail: { path: 'companies/:companyId', parse: { companyId: parseId } },
      TrainingDetail: { path: 'trainings/:trainingId', parse: { trainingId: parseId } },
      ApplicationDetail: { path: 'applications/:applicationId', parse: { applicationId: parseId } },
    },
  },
};
