import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '../../navigation/navigationRef';
import { useLetterDraftStore } from '../../stores/letterDrafts';
import type { FakeServices } from '../../testing/fakeServices';
import { enterText, pressControl } from '../../testing/interactions';
import { buildLetter, createLetterReply } from '../../testing/letterFactories';
import { setNetworkConnected } from '../../testing/networkMock';
import { api, renderApp, TEST_ACCOUNT } from '../../testing/renderApp';

async function openList(letters = [buildLetter()]): Promise<FakeServices> {
  api.onGet('/cover-letters').reply(200, { items: letters, nextPage: null });
  return renderApp({ route: { name: 'CoverLetters' } });
}

async function chooseOption(name: string): Promise<void> {
  await pressControl('Options for Analyst roles');
  await pressControl(name);
}

async function expectCardStatus(title: string, status: RegExp): Promise<void> {
  await waitFor(() => expect(screen.getByRole('button', { name: title })).toHaveTextContent(status));
}

function storeNewDraft(userId: string): void {
  const content = { title: 'Unsent', body: '<p>Private</p>' };
  const target = { letterId: null, clientId: 'client-1' };
  useLetterDraftStore.setState({
    drafts: [{ key: 'key-1', userId, content, target, unconfirmedContent: null, isDirty: true }],
  });
}

test('lists the letters of every page, most recently edited first', async () => {
  api.onGet('/cover-letters').replyOnce(200, { items: [buildLetter()], nextPage: 'next' });
  await openList([buildLetter({ id: 3, title: 'Retail', updatedAt: '2027-01-06T09:00:00Z' })]);

  const buttons = await screen.findAllByRole('button', { name: /^Options for/ });

  expect(buttons).toHaveLength(2);
  expect(buttons[0]).toHaveAccessibleName('Options for Retail');
});

test('the empty state opens the editor', async () => {
  await openList([]);
  await screen.findByText('No cover letters yet');

  await pressControl('Write a new letter');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
});

test('a double tap on Done in the editor returns to the list', async () => {
  await openList();
  await pressControl('Analyst roles');
  const doneButton = await screen.findByRole('button', { name: 'Done' });

  await act(async () => {
    fireEvent.press(doneButton);
    fireEvent.press(doneButton);
  });

  expect(navigationRef.getCurrentRoute()?.name).toBe('CoverLetters');
});

test('a card holds only the start of a long letter', async () => {
  await openList([buildLetter({ body: `<p>${'x'.repeat(5000)}</p>` })]);

  expect(await screen.findByText(`${'x'.repeat(199)}…`)).toBeOnTheScreen();
});

test('renaming keeps the body', async () => {
  api.onPut('/cover-letters/7').reply(createLetterReply(7));
  await openList();
  await chooseOption('Rename');

  await enterText('Title', 'Data roles');
  await pressControl('Save');

  await expectCardStatus('Data roles', /Edited/);
  expect(JSON.parse(api.history.put[0]?.data)).toEqual({ title: 'Data roles', body: '<p>Dear team,</p>', version: 1 });
});

test('a title over 60 characters is not saved', async () => {
  await openList();
  await chooseOption('Rename');

  await enterText('Title', 'x'.repeat(61));
  await pressControl('Save');

  expect(screen.getByRole('alert', { name: 'Use at most 60 characters.' })).toBeOnTheScreen();
});

test('duplicating adds a copy', async () => {
  api.onPost('/cover-letters').reply(createLetterReply(8));
  await openList();

  await chooseOption('Duplicate');

  await expectCardStatus('Analyst roles (copy)', /Edited/);
});

test('a confirmed deletion removes the letter', async () => {
  api.onDelete('/cover-letters/7').reply(204);
  await openList();

  await chooseOption('Delete');

  expect(await screen.findByText('No cover letters yet')).toBeOnTheScreen();
});

test('a cancelled deletion sends nothing', async () => {
  const services = await openList();
  services.confirmAction.mockResolvedValue(false);

  await chooseOption('Delete');

  expect(api.history.delete).toHaveLength(0);
});

test('a stored draft is sent when the connection returns', async () => {
  api.onPost('/cover-letters').reply(createLetterReply(8));
  storeNewDraft(TEST_ACCOUNT.id);
  setNetworkConnected(false);
  await openList([]);
  await expectCardStatus('Unsent', /Saved on this phone/);

  await act(async () => setNetworkConnected(true));

  await waitFor(() => expect(api.history.post.map(({ url }) => url)).toEqual(['/cover-letters']));
});

test('the draft of another account is neither shown nor sent', async () => {
  api.onPost('/cover-letters').reply(createLetterReply(8));
  storeNewDraft('user-2');
  await openList();

  await chooseOption('Duplicate');
  await expectCardStatus('Analyst roles (copy)', /Edited/);

  expect(screen.queryByText('Unsent')).toBeNull();
  expect(api.history.post).toHaveLength(1);
});
