import { getStateFromPath } from '@react-navigation/native';
import { Linking } from 'react-native';

import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { renderApp } from '../testing/renderApp';

it.each([
  ['jobs/42', 'JobDetail', { jobId: 42 }],
  ['jobs/abc', 'JobDetail', { jobId: 0 }],
  ['companies/7', 'CompanyDetail', { companyId: 7 }],
  ['trainings/3', 'TrainingDetail', { trainingId: 3 }],
  ['applications/5', 'ApplicationDetail', { applicationId: 5 }],
])('opens %s above the tabs', (path, name, params) => {
  expect(getStateFromPath(path, linking.config)?.routes).toMatchObject([{ name: 'Tabs' }, { name, params }]);
});

// Android delivers the redirect of a Google sign-in to the navigator as well as to the auth session.
it('opens no screen for the OAuth redirect', () => {
  expect(getStateFromPath('oauth?code=abc', linking.config)).toBeUndefined();
});

it('opens a launch link that the system reports after more than 150 ms', async () => {
  jest
    .mocked(Linking.getInitialURL)
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(() => resolve('jobfinch://jobs/42'), 300)));

  await renderApp();

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'JobDetail', params: { jobId: 42 } });
});
