import { getStateFromPath } from '@react-navigation/native';

import { linking } from './linking';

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
