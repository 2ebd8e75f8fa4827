import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { LettersParamList } from './routes';
import { navigationRef } from '../../navigation/navigationRef';
import { enterText, pressControl } from '../../testing/interactions';
import { buildLetter, createLetterReply } from '../../testing/letterFactories';
import { setNetworkConnected } from '../../testing/networkMock';
import { api, renderApp } from '../../testing/renderApp';

// The real editor needs a DOM, so the browser tests cover it.
jest.mock('./richText/RichTextEditor', () => {
  const { TextInput } = jest.requireActual('react-native');
  return function HtmlInput({ html, onChange }: { html: string; onChange: (html: string) => void }) {
    return <TextInput aria-label="Letter" value={html} onChangeText={onChange} />;
  };
});

async function openEditor(params: LettersParamList['CoverLetterEditor']): Promise<void> {
  api.onGet('/cover-letters').reply(200, { items: [buildLetter()], nextPage: null });
  await renderApp({ route: { name: 'CoverLetterEditor', params } });
}

async function typeBody(text: string): Promise<void> {
  await enterText('Letter', `<p>${text}</p>`);
}

beforeEach(() => {
  jest.mocked(useKeyboardState).mockReturnValue(0);
});

test('an edit is saved without a button', async () => {
  api.onPut('/cover-letters/7').reply(createLetterReply(7));
  await openEditor({ letterId: 7 });

  await typeBody('Hello');

  await screen.findByRole('status', { name: 'Saved' });
  expect(JSON.parse(api.history.put[0]?.data)).toEqual({ title: 'Analyst roles', body: '<p>Hello</p>', version: 1 });
});

test('an offline edit is written to storage', async () => {
  setNetworkConnected(false);
  await openEditor(undefined);

  await typeBody('Hello');

  expect(screen.getByRole('status', { name: 'Saved on this phone' })).toBeOnTheScreen();
  expect(await AsyncStorage.getItem('letterDrafts')).toContain('<p>Hello</p>');
});

test('an offline edit that storage refuses is reported as not saved', async () => {
  setNetworkConnected(false);
  await openEditor(undefined);
  const input = screen.getByLabelText('Letter');

  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));
  fireEvent.changeText(input, '<p>Hello</p>');

  expect(await screen.findByRole('status', { name: 'Not saved' })).toBeOnTheScreen();
});

test('a conflicting edit continues as a copy', async () => {
  api.onPut('/cover-letters/7').reply(409, { code: 'version_conflict' });
  api.onPost('/cover-letters').reply(createLetterReply(8));
  await openEditor({ letterId: 7 });

  await typeBody('Hello');

  await screen.findByText('Kept as a copy');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Analyst roles (copy)');
});

test('a letter over the limit states the excess', async () => {
  await openEditor({ returnToJobId: 5 });

  await typeBody('x'.repeat(5002));

  expect(screen.getByRole('alert', { name: 'Remove 2 characters to use this letter.' })).toBeOnTheScreen();
});

test('a letter over the limit cannot be attached', async () => {
  await openEditor({ returnToJobId: 5 });

  await typeBody('x'.repeat(5002));

  expect(screen.getByRole('button', { name: 'Use this letter' })).toBeDisabled();
});

test('attaching a new letter returns to the Apply sheet with its id', async () => {
  api.onPost('/cover-letters').reply(createLetterReply(8));
  await openEditor({ returnToJobId: 5, suggestedTitle: 'Baker at Crumbs' });
  await typeBody('Hello');

  await pressControl('Use this letter');

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()?.params).toEqual({ jobId: 5, isApplying: true, coverLetterId: 8 }),
  );
  expect(JSON.parse(api.history.post[0]?.data)).toMatchObject({ title: 'Baker at Crumbs', body: '<p>Hello</p>' });
});

describe('with the keyboard open', () => {
  beforeEach(async () => {
    jest.mocked(useKeyboardState).mockReturnValue(300);
    await openEditor(undefined);
  });

  test('the title is hidden', () => {
    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  test('the action stays reachable', () => {
    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });
});

test('without a session the editor accepts no text', async () => {
  await renderApp({ account: null, route: { name: 'CoverLetterEditor' } });

  expect(screen.getByText('Sign in to keep writing')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Letter')).toBeNull();
});

test('a letter that no longer exists is explained', async () => {
  await openEditor({ letterId: 99 });

  expect(await screen.findByText('This letter is gone')).toBeOnTheScreen();
});
