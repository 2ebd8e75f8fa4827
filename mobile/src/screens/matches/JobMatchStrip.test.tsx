import type { JobMatch } from '@jobfinch/core/api';
import { screen } from '@testing-library/react-native';

import { navigationRef } from '../../navigation/navigationRef';
import { CV_SKILLS } from '../../testing/cvFactories';
import { pressControl } from '../../testing/interactions';
import { buildJobSummary } from '../../testing/jobFactories';
import { api, renderApp } from '../../testing/renderApp';

const MATCH: JobMatch = {
  ...buildJobSummary({ id: 2, title: 'BI Developer' }),
  score: 12,
  reasons: {
    sharedSkills: CV_SKILLS,
    skillCount: 5,
    industry: { id: 'retail', name: 'Retail' },
    subscriptions: [{ id: 1, name: 'Data roles', isFollowList: false }],
  },
};

function mockMatches(items: JobMatch[], hasCriteria = true): void {
  api.onGet('/matches/jobs').reply(200, { items, nextPage: null, hasCriteria });
}

beforeEach(() => {
  api.onGet('/jobs').reply(200, { items: [buildJobSummary()], nextPage: null, correctedQuery: null });
  mockMatches([MATCH]);
});

describe('the strip', () => {
  it('shows a match with its first reason', async () => {
    await renderApp();

    expect(await screen.findByRole('button', { name: /BI Developer/ })).toHaveTextContent(/3 of 5 skills match$/);
  });

  it('is absent for a guest', async () => {
    await renderApp({ account: null });
    await screen.findByText('Data Analyst');

    expect(screen.queryByText('Matching for you')).toBeNull();
  });

  it('does not delay the job list', async () => {
    api.onGet('/matches/jobs').reply(() => new Promise(() => undefined));

    await renderApp();

    expect(await screen.findByText('Data Analyst')).toBeOnTheScreen();
  });

  it('loads after Retry', async () => {
    api.onGet('/matches/jobs').reply(503);
    await renderApp();
    await screen.findByText('Couldn’t load your matches.');
    mockMatches([MATCH]);

    await pressControl('Retry');

    expect(await screen.findByText('BI Developer')).toBeOnTheScreen();
  });

  it('leads a user with nothing to match on to the CV’s skills', async () => {
    mockMatches([], false);
    await renderApp();

    await pressControl(/Add skills or experience to your CV/);

    expect(navigationRef.getRootState()?.routes[1]).toMatchObject({ name: 'CvEditor' });
  });
});

describe('the full list', () => {
  it('shows every reason', async () => {
    await renderApp();

    await pressControl('See all matching jobs');

    expect(await screen.findByRole('button', { name: /BI Developer/ })).toHaveTextContent(
      /3 of 5 skills match.*Your “Data roles” alert.*Your Retail experience/,
    );
  });

  it('says when no job matches', async () => {
    mockMatches([]);

    await renderApp({ route: { name: 'JobMatches' } });

    expect(await screen.findByRole('heading', { name: 'No matches right now' })).toBeOnTheScreen();
  });

  it('offers Sign in after the session has ended', async () => {
    await renderApp({ account: null, route: { name: 'JobMatches' } });

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
