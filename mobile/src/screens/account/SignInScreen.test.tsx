import { getAuthProvidersQueryKey } from '@jobfinch/core/api';
import { screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '../../data/queryClient';
import { setPendingAction } from '../../stores/pendingAction';
import { enterText, pressControl } from '../../testing/interactions';
import { api, renderApp, TEST_ACCOUNT } from '../../testing/renderApp';

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => 'uuid',
  digestStringAsync: async () => 'a+b/c=',
}));

const SIGN_IN_RESULT = { token: 'new-token', user: TEST_ACCOUNT };
const EXPIRED_CODE_ERROR = { code: 'code_expired', fieldErrors: { code: 'This code no longer works.' } };
const resumeAction = jest.fn();

function openSignIn() {
  api.onPost('/auth/register').reply(202);
  setPendingAction({ action: 'apply', resume: resumeAction });
  return renderApp({ account: null, route: { name: 'SignIn' } });
}

async function submitEmail(email = TEST_ACCOUNT.email) {
  await enterText('Email', email);
  await pressControl('Email me a code');
}

async function submitEmailAndCode(code = '123456') {
  await submitEmail();
  await enterText('Code', code);
}

async function continueWithGoogle(resultUrl: string | null) {
  api.onGet('/auth/providers').reply(200, { google: true, googleStartUrl: 'https://api.jobfinch.test/start' });
  const services = await openSignIn();
  services.authBrowser.openSession.mockResolvedValue(resultUrl);
  await pressControl('Continue with Google');
  await waitFor(() => expect(services.authBrowser.openSession).toHaveBeenCalled());
  return services;
}

test('a malformed address gets an error beside the field', async () => {
  await openSignIn();

  await submitEmail('maya');

  expect(await screen.findByText('Enter an email address like name@example.com.')).toBeOnTheScreen();
});

test('a pasted code is submitted without the text around it', async () => {
  api.onPost('/auth/verify', { email: TEST_ACCOUNT.email, code: '123456' }).reply(200, SIGN_IN_RESULT);
  const services = await openSignIn();

  await submitEmailAndCode('123 456 is your Jobfinch code');

  await waitFor(() => expect(services.tokenStorage.writeToken).toHaveBeenCalledWith('new-token'));
});

test('the pending action resumes once after sign-in', async () => {
  api.onPost('/auth/verify').reply(200, SIGN_IN_RESULT);
  await openSignIn();

  await submitEmailAndCode();

  await waitFor(() => expect(resumeAction).toHaveBeenCalledTimes(1));
});

test('a wrong code shows the reason beside the field', async () => {
  api.onPost('/auth/verify').reply(422, { code: 'code_incorrect', fieldErrors: { code: 'That code isn’t right.' } });
  await openSignIn();

  await submitEmailAndCode();

  expect(await screen.findByText('That code isn’t right.')).toBeOnTheScreen();
});

test('an expired code can be replaced without the countdown', async () => {
  api.onPost('/auth/verify').reply(422, EXPIRED_CODE_ERROR);
  api.onPost('/auth/code').reply(202);
  await openSignIn();
  await submitEmailAndCode();

  await pressControl('Send a new code');

  await screen.findByText('New code sent');
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
});

test('a retry after a lost response explains why the code no longer works', async () => {
  api.onPost('/auth/verify').networkErrorOnce().onPost('/auth/verify').replyOnce(422, EXPIRED_CODE_ERROR);
  await openSignIn();
  await submitEmailAndCode();

  await pressControl('Retry');

  expect(await screen.findByText(/^The connection dropped/)).toBeOnTheScreen();
});

test('the Google button is hidden when Google is not configured', async () => {
  api.onGet('/auth/providers').reply(200, { google: false, googleStartUrl: null });

  await openSignIn();

  await waitFor(() => expect(queryClient.getQueryData(getAuthProvidersQueryKey())).toBeDefined());
  expect(screen.queryByRole('button', { name: 'Continue with Google' })).toBeNull();
});

test('Google sign-in starts with a base64url code challenge', async () => {
  const services = await continueWithGoogle(null);

  expect(services.authBrowser.openSession).toHaveBeenCalledWith(expect.stringMatching(/codeChallenge=a-b_c$/));
});

test('a failed Google sign-in keeps the pending action', async () => {
  await continueWithGoogle('jobfinch://oauth?error=failed');

  expect(await screen.findByText('Couldn’t sign in with Google')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Sign in to apply' })).toBeOnTheScreen();
});

test('an expired Google sign-in returns from the code to the Google button', async () => {
  const unconfirmed = { email: TEST_ACCOUNT.email };
  api.onPost('/auth/google').replyOnce(409, { code: 'email_code_required', unconfirmed });
  api.onPost('/auth/google').replyOnce(422, { code: 'google_code_invalid' });
  await continueWithGoogle('jobfinch://oauth?code=abc');

  await enterText('Code', '123456');

  expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
});

test('an account whose deletion is pending resumes only after it is kept', async () => {
  const user = { ...TEST_ACCOUNT, deletionRequestedAt: '2027-01-01T12:00:00Z', purgeAt: '2027-01-29T12:00:00Z' };
  api.onPost('/auth/verify').reply(200, { ...SIGN_IN_RESULT, user });
  api.onPost('/me/restore').reply(200, TEST_ACCOUNT);
  await openSignIn();
  await submitEmailAndCode();

  await screen.findByRole('button', { name: 'Keep my account' });
  expect(resumeAction).not.toHaveBeenCalled();
  await pressControl('Keep my account');

  await waitFor(() => expect(resumeAction).toHaveBeenCalled());
});
