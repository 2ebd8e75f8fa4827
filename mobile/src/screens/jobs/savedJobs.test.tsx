import type { JobSummary } from '@jobfinch/core/api';
import { act, screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '../../testing/interactions';
import { buildJobDetail, buildJobSummary } from '../../testing/jobFactories';
import { setNetworkConnected } from '../../testing/networkMock';
import { api, renderApp } from '../../testing/renderApp';

describe('saving', () => {
  beforeEach(() => {
    api.onGet('/jobs').reply(200, { items: [buildJobSummary()], nextPage: null, correctedQuery: null });
  });

  it('marks the card before the server answers', async () => {
    let sendResponse: (() => void) | undefined;
    api.onPut('/saved/1').reply(() => new Promise((resolve) => (sendResponse = () => resolve([204]))));
    await renderApp();

    await pressControl('Save job');

    expect(await screen.findByRole('button', { name: 'Remove from saved' })).toBeOnTheScreen();
    await act(async () => sendResponse?.());
  });

  it('rolls the mark back when the server fails', async () => {
    api.onPut('/saved/1').reply(503);
    await renderApp();

    await pressControl('Save job');

    expect(await screen.findByText('Couldn’t save this job')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Save job' })).toBeOnTheScreen();
  });

  it('shows a guest the offline toast in place of Sign in', async () => {
    await renderApp({ account: null });
    await screen.findByText('Data Analyst');
    act(() => setNetworkConnected(false));

    await pressControl('Save job');

    expect(screen.getByText('Connect to save this job.')).toBeOnTheScreen();
  });

  it('marks the card after a save on Job detail', async () => {
    api.onGet('/jobs/1').reply(200, buildJobDetail());
    api.onPut('/saved/1').reply(204);
    await renderApp();
    await pressControl(/Data Analyst/);

    await pressControl('Save');
    await waitFor(() => expect(api.history.put).toHaveLength(1));
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'Remove from saved' })).toBeOnTheScreen();
  });
});

describe('the Saved list', () => {
  async function renderSavedJob(job: JobSummary): Promise<void> {
    api.onPut('/saved/1').reply(204);
    api.onDelete('/saved/1').reply(204);
    api
      .onGet('/saved')
      .reply(() => [200, { items: api.history.delete.length > api.history.put.length ? [] : [job], nextPage: null }]);
    await renderApp({ route: { name: 'Tabs', params: { screen: 'Activity', params: { segment: 'saved' } } } });
  }

  it('marks a closed job', async () => {
    await renderSavedJob(buildJobSummary({ isSaved: true, isOpen: false }));

    expect(await screen.findByText('Closed')).toBeOnTheScreen();
  });

  it('marks an applied job', async () => {
    await renderSavedJob(buildJobSummary({ isSaved: true, applicationId: 5 }));

    expect(await screen.findByText('Applied')).toBeOnTheScreen();
  });

  it('restores a removed job on Undo', async () => {
    await renderSavedJob(buildJobSummary({ isSaved: true }));
    await pressControl('Remove from saved');
    await screen.findByText('No saved jobs');

    await pressControl('Undo');

    expect(await screen.findByText('Data Analyst')).toBeOnTheScreen();
  });
});
