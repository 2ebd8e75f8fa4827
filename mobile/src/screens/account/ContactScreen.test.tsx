import { act, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '../../navigation/navigationRef';
import { enterText, pressControl } from '../../testing/interactions';
import { api, renderApp } from '../../testing/renderApp';

async function sendMessage(body: string) {
  await enterText('Message', body);
  await pressControl('Send');
}

test('a sent message is confirmed with the reply address', async () => {
  api.onPost('/support').reply(201, { id: 1 });
  await renderApp({ route: { name: 'Contact' } });

  await sendMessage('Please add welding skills.');

  expect(await screen.findByText('Thank you. We’ll reply to maya@example.com.')).toBeOnTheScreen();
});

test('a retry repeats the idempotency key', async () => {
  api.onPost('/support').networkError();
  await renderApp({ route: { name: 'Contact' } });
  await sendMessage('Please add welding skills.');

  await pressControl('Retry');

  await waitFor(() => expect(api.history.post).toHaveLength(2));
  const keys = new Set(api.history.post.map(({ headers }) => headers?.['Idempotency-Key']));
  expect([...keys]).toEqual([expect.any(String)]);
});

test('the server’s refusal of the address appears beside that field', async () => {
  api.onPost('/support').reply(422, { code: 'invalid_input', fieldErrors: { email: 'not a valid email address' } });
  await renderApp({ route: { name: 'Contact' } });

  await sendMessage('Please add welding skills.');

  expect(await screen.findByText('Enter an email address like name@example.com.')).toBeOnTheScreen();
});

test('the route fills in the topic and the message', async () => {
  await renderApp({ route: { name: 'Contact', params: { topic: 'report_job', body: 'Data Analyst' } } });

  expect(screen.getByRole('radio', { name: 'Report a job' })).toBeChecked();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Data Analyst');
});

test('an unsent message stays unless the user agrees to discard it', async () => {
  const services = await renderApp({ route: { name: 'Contact' } });
  services.confirmAction.mockResolvedValue(false);
  await enterText('Message', 'Half a');

  await act(async () => navigationRef.goBack());

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a');
});
