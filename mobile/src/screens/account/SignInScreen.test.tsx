import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setPendingAction } from '../../stores/pendingAction';
import { pressControl } from '../../testing/interactions';
import { api, renderApp, TEST_ACCOUNT } from '../../testing/renderApp';

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => 'uuid',
  digestStringAsync: async () => 'a+b/c=',
}));

const SIGN_IN_RESULT = { token: 'new-token', user: TEST_ACCOUNT };
const resumeAction = jest.fn();

function openSignIn() {
  api.onPost('/auth/register').reply(202);
  setPendingAction({ action: 'apply', resume: resumeAction });
  return renderApp({ account: null, route: { name: 'SignIn' } });
}

function submitEmail(email = TEST_ACCOUNT.email) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Email me a code' }));
}

async function enterCode(text = '123456') {
  fireEvent.changeText(await screen.findByLabelText('Code'), text);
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

  submitEmail('maya');

  expect(await screen.findByText('Enter an email address like name@example.com.')).toBeOnTheScreen();
});

test('a pasted code is submitted without the text around it', async () => {
  api.onPost('/auth/verify', { email: TEST_ACCOUNT.email, code: '123456' }).reply(200, SIGN_IN_RESULT);
  const services = await openSignIn();

  submitEmail();
  await enterCode('123 456 is your Jobfinch code');

  await waitFor(() => expect(services.tokenStorage.writeToken).toHaveBeenCalledWith('new-token'));
});

test('the pending action resumes once after sign-in', async () => {
  api.onPost('/auth/verify').reply(200, SIGN_IN_RESULT);
  await openSignIn();

  submitEmail();
  await enterCode();

  await waitFor(() => expect(resumeAction).toHaveBeenCalledTimes(1));
});

test('a refused code shows the reason beside the field', async () => {
  api.onPost('/auth/verify').reply(422, { code: 'code_expired', fieldErrors: { code: 'This code no longer works.' } });
  await openSignIn();

  submitEmail();
  await enterCode();

  expect(await screen.findByText('This code no longer works.')).toBeOnTheScreen();
});

test('the Google button is hidden when Google is not configured', async () => {
  api.onGet('/auth/providers').reply(200, { google: false, googleStartUrl: null });

  await openSignIn();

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

test('an account whose deletion is pending resumes only after it is kept', async () => {
  const user = { ...TEST_ACCOUNT, deletionRequestedAt: '2027-01-01T12:00:00Z', purgeAt: '2027-01-29T12:00:00Z' };
  api.onPost('/auth/verify').reply(200, { ...SIGN_IN_RESULT, user });
  api.onPost('/me/restore').reply(200, TEST_ACCOUNT);
  await openSignIn();
  submitEmail();
  await enterCode();

  const keepButton = await screen.findByRole('button', { name: 'Keep my account' });
  expect(resumeAction).not.toHaveBeenCalled();
  fireEvent.press(keepButton);

  await waitFor(() => expect(resumeAction).toHaveBeenCalled());
});
