import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { flushCvDraft } from '../../data/cv';
import { queryClient } from '../../data/queryClient';
import { endSession } from '../../data/session';
import { discardCvDraft } from '../../stores/cvDraft';
import { killApp, renderCvEditor, serveCv, type CvServer } from '../../testing/cvApp';
import { EMPTY_CV } from '../../testing/cvFactories';
import { enterText, pressControl } from '../../testing/interactions';
import { setNetworkConnected } from '../../testing/networkMock';
import { TEST_ACCOUNT } from '../../testing/renderApp';

const ABOUT = 'I turn figures into decisions.';
const OTHER_ACCOUNT = { ...TEST_ACCOUNT, id: 'user-2' };

let server: CvServer;

beforeEach(() => {
  server = serveCv();
});

async function writeAbout(text = ABOUT): Promise<void> {
  await pressControl('Edit About');
  await enterText('About you', text);
  await pressControl('Done');
}

async function writeAboutOffline(): Promise<void> {
  await act(async () => setNetworkConnected(false));
  await writeAbout();
  await screen.findByRole('status', { name: 'Saved on this phone' });
}

test('the status goes from Saving to Saved', async () => {
  await renderCvEditor();

  await pressControl('Remove Python');

  expect(screen.getByRole('status', { name: 'Saving' })).toBeOnTheScreen();
  expect(await screen.findByRole('status', { name: 'Saved' })).toBeOnTheScreen();
});

test('a sync invalidates matches and skill gaps', async () => {
  const queryKey = [{ _id: 'unobservedQuery', tags: ['matching'] }];
  await renderCvEditor();
  queryClient.setQueryData(queryKey, []);

  await writeAbout();

  await waitFor(() => expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true));
});

test('an offline edit survives a restart and syncs on reconnection', async () => {
  await renderCvEditor();
  await writeAboutOffline();
  await killApp();
  await renderCvEditor();

  await act(async () => setNetworkConnected(true));

  await waitFor(() => expect(server.cv.about).toBe(ABOUT));
});

test('a failed sync is retried without a tap', async () => {
  server.refuseInput = () => [503, {}];
  await renderCvEditor();
  await writeAbout();
  await screen.findByRole('status', { name: 'Saved on this phone' });

  server.refuseInput = undefined;

  await waitFor(() => expect(server.cv.about).toBe(ABOUT));
});

test('deleting an entry also deletes its invalid input', async () => {
  await renderCvEditor();
  await pressControl('Finance Assistant');
  await enterText('Job title', '');

  await pressControl('Delete');

  expect(await screen.findByRole('status', { name: 'Saved' })).toBeOnTheScreen();
});

test('a deliberate sign-out leaves no CV on the phone', async () => {
  const services = await renderCvEditor();
  await writeAboutOffline();

  await act(async () => {
    discardCvDraft(TEST_ACCOUNT.id);
    await endSession(services);
  });

  expect(await AsyncStorage.getItem('cvDrafts')).not.toContain('Maya');
});

describe('text in an invalid entry, after the app is killed', () => {
  beforeEach(async () => {
    await renderCvEditor();
    await pressControl('Add experience');
    await enterText('Description', 'Ran the night shift');
    await killApp();
  });

  test.each(['Finish editing experience', 'Add experience'])('is restored by "%s"', async (buttonName) => {
    await renderCvEditor();

    await pressControl(buttonName);

    expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Ran the night shift');
  });

  test('can be discarded', async () => {
    await renderCvEditor();

    await pressControl('Discard unfinished experience');

    expect(screen.queryByText('Ran the night shift')).toBeNull();
  });

  test('is restored by Undo after it was discarded', async () => {
    await renderCvEditor();
    await pressControl('Discard unfinished experience');

    await pressControl('Undo');

    expect(screen.getByText('Ran the night shift')).toBeOnTheScreen();
  });

  test('is not shown to another account', async () => {
    await renderCvEditor({ account: OTHER_ACCOUNT });

    expect(screen.queryByText('Ran the night shift')).toBeNull();
  });
});

describe('an edit that gets a 401', () => {
  beforeEach(async () => {
    server.refuseInput = () => [401, { code: 'unauthorized' }];
    await renderCvEditor();
    await writeAbout();
    await screen.findByRole('button', { name: 'Email me a code' });
    server.refuseInput = undefined;
    await killApp();
  });

  test('syncs in the same account’s next session', async () => {
    await renderCvEditor();

    await waitFor(() => expect(server.cv.about).toBe(ABOUT));
  });

  test('never reaches another account', async () => {
    server.cv = EMPTY_CV;
    await renderCvEditor({ account: OTHER_ACCOUNT });

    await act(flushCvDraft);

    expect([screen.queryByText(ABOUT), server.cv]).toEqual([null, EMPTY_CV]);
  });
});

describe('a draft that the server refuses', () => {
  beforeEach(async () => {
    const body = { code: 'invalid_input', fieldErrors: { about: 'Remove the link' } };
    server.refuseInput = ({ about }) => (about?.includes('http') ? [422, body] : undefined);
    await renderCvEditor();
    await writeAbout('See https://example.com');
  });

  test('shows the error beside its field', async () => {
    await pressControl('Remove the link');

    expect(await screen.findByRole('alert', { name: 'Remove the link' })).toBeOnTheScreen();
  });

  test('syncs once it is corrected', async () => {
    await pressControl('Remove the link');

    await enterText('About you', ABOUT);

    await waitFor(() => expect(server.cv.about).toBe(ABOUT));
  });

  test('can be discarded', async () => {
    await pressControl('Discard');

    expect(await screen.findByRole('status', { name: 'Saved' })).toBeOnTheScreen();
  });
});
