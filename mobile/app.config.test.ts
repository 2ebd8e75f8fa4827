import type { ConfigContext } from 'expo/config';

import createConfig from './app.config';

const CONTEXT = { config: { name: 'Jobfinch' } } as ConfigContext;
const ORIGINAL_ENVIRONMENT = { ...process.env };

afterEach(() => Object.assign(process.env, ORIGINAL_ENVIRONMENT));

test.each(['', 'http://api.jobfinch.test', 'https://'])('a release build refuses the API URL "%s"', (apiUrl) => {
  Object.assign(process.env, { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl });

  expect(() => createConfig(CONTEXT)).toThrow('EXPO_PUBLIC_API_URL must be an https URL');
});

test.each([
  ['production', 'https://api.jobfinch.test'],
  ['development', 'http://192.168.1.20:8000'],
])('a %s build accepts %s', (mode, apiUrl) => {
  Object.assign(process.env, { NODE_ENV: mode, EXPO_PUBLIC_API_URL: apiUrl });

  expect(createConfig(CONTEXT).name).toBe('Jobfinch');
});
