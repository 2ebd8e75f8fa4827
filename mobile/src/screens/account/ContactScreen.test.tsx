import { act, fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '../../navigation/navigationRef';
import { api, renderApp } from '../../testing/renderApp';

function sendMessage(body: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), body);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

test('a sent message is confirmed with the reply address', async () => {
  api.onPost('/support').reply(201, { id: 1 });
  await renderApp({ route: { name: 'Contact' } });

  sendMessage('Please add welding skills.');

  expect(await screen.findByText('Thank you. We’ll reply to maya@example.com.')).toBeOnTheScreen();
});

test('the server’s refusal of the address appears beside that field', async () => {
  api.onPost('/support').reply(422, { code: 'invalid_input', fieldErrors: { email: 'not a valid email address' } });
  await renderApp({ route: { name: 'Contact' } });

  sendMessage('Please add welding skills.');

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
  fireEvent.changeText(screen.getByLabelText('Message'), 'Half a');

  await act(async () => navigationRef.goBack());

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a');
});
