import type { JobPage } from '@jobfinch/core/api';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { navigationRef } from '../../navigation/navigationRef';
import { EMPTY_FILTERS, updateJobSearch } from '../../stores/jobSearch';
import { enterText, pressControl } from '../../testing/interactions';
import { buildJobSummary } from '../../testing/jobFactories';
import { setNetworkConnected } from '../../testing/networkMock';
import { api, renderApp } from '../../testing/renderApp';

function buildPage(titles: string[], overrides: Partial<JobPage> = {}): JobPage {
  const items = titles.map((title, index) => buildJobSummary({ id: index + 1, title }));
  return { items, nextPage: null, correctedQuery: null, ...overrides };
}

function getLastListParams(): URLSearchParams {
  return api.history.get.findLast((request) => request.url === '/jobs')?.params;
}

async function renderJobs(): Promise<void> {
  api.onGet('/jobs').reply(200, buildPage(['Data Analyst']));
  await renderApp({ account: null });
  await screen.findByText('Data Analyst');
}

beforeEach(() => {
  api.onGet('/jobs/count').reply(({ params }) => [200, { count: params.has('type') ? 86 : 1284 }]);
  api.onGet('/catalog/regions').reply(200, { items: [{ id: 'leeds', name: 'Leeds' }], nextPage: null });
  api.onGet('/catalog/industries').reply(200, { items: [], nextPage: null });
});

describe('the list', () => {
  it('shows the result count', async () => {
    await renderJobs();

    expect(await screen.findByRole('heading', { name: '1,284 open jobs' })).toBeOnTheScreen();
  });

  it('shows the list title while the first page loads', async () => {
    api.onGet('/jobs').reply(() => new Promise(() => undefined));

    await renderApp({ account: null });

    expect(await screen.findByText('Open jobs')).toBeOnTheScreen();
  });

  it('loads after Retry when the first request fails', async () => {
    api
      .onGet('/jobs')
      .replyOnce(503)
      .onGet('/jobs')
      .reply(200, buildPage(['Data Analyst']));
    await renderApp({ account: null });

    await pressControl('Retry');

    expect(await screen.findByText('Data Analyst')).toBeOnTheScreen();
  });

  it('appends the page of the nextPage cursor', async () => {
    const lastPage = buildPage([], { items: [buildJobSummary({ id: 2, title: 'Welder' })] });
    api
      .onGet('/jobs')
      .reply(({ params }) => [
        200,
        params.get('page') === 'cursor' ? lastPage : buildPage(['Nurse'], { nextPage: 'cursor' }),
      ]);
    await renderApp({ account: null });

    expect(await screen.findByText('Welder')).toBeOnTheScreen();
    expect(screen.getByText('Nurse')).toBeOnTheScreen();
  });

  it('keeps its jobs under a banner when offline', async () => {
    await renderJobs();

    act(() => setNetworkConnected(false));

    expect(screen.getByText(/^Offline\. Showing jobs from/)).toBeOnTheScreen();
    expect(screen.getByText('Data Analyst')).toBeOnTheScreen();
  });

  it('requests the selected sort', async () => {
    await renderJobs();

    await pressControl('Sort: Newest first');
    await pressControl('Closing soon', 'radio');

    await waitFor(() => expect(getLastListParams().get('sort')).toBe('closing_soon'));
  });
});

describe('search', () => {
  it.each(['C++', 'C#', '100%', 'R&D café'])('sends %s unchanged', async (text) => {
    await renderJobs();

    await enterText('Search jobs', text);

    await waitFor(() => expect(getLastListParams().get('q')).toBe(text));
  });

  it('ignores a slow response to an earlier query', async () => {
    await renderJobs();
    let sendSlowResponse: (() => void) | undefined;
    api
      .onGet('/jobs')
      .reply(({ params }) =>
        params.get('q') === 'welder'
          ? [200, buildPage(['Welder'])]
          : new Promise((resolve) => (sendSlowResponse = () => resolve([200, buildPage(['Nurse'])]))),
      );
    await enterText('Search jobs', 'nurse');
    await waitFor(() => expect(sendSlowResponse).toBeDefined());
    await enterText('Search jobs', 'welder');
    await screen.findByText('Welder');

    await act(async () => sendSlowResponse?.());

    expect(screen.queryByText('Nurse')).toBeNull();
  });

  it('shows a spinner over the earlier results while a search loads', async () => {
    await renderJobs();
    api.onGet('/jobs').reply(() => new Promise(() => undefined));

    await enterText('Search jobs', 'welder');

    expect(await screen.findByRole('progressbar', { name: 'Loading jobs' })).toBeOnTheScreen();
  });

  it('does not present the earlier count above new results', async () => {
    await renderJobs();
    await screen.findByText('1,284 open jobs');
    api.onGet('/jobs').reply(200, buildPage(['Welder']));
    api.onGet('/jobs/count').reply(() => new Promise(() => undefined));

    await enterText('Search jobs', 'welder');
    await screen.findByText('Welder');

    expect(screen.queryByText('1,284 open jobs')).toBeNull();
  });

  it('does not present earlier results as the answer to an offline search', async () => {
    await renderJobs();
    act(() => setNetworkConnected(false));

    await enterText('Search jobs', 'welder');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    expect(screen.queryByText('Data Analyst')).toBeNull();
  });

  it('searches for a selected suggestion', async () => {
    api.onGet('/jobs/suggestions').reply(200, { items: [{ text: 'Power BI', kind: 'skill' }], nextPage: null });
    await renderJobs();

    await enterText('Search jobs', 'pow');
    await pressControl('Power BI, Skill', 'menuitem');

    await waitFor(() => expect(getLastListParams().get('q')).toBe('Power BI'));
  });

  it('lists each recent search once, the latest first', async () => {
    await renderJobs();
    for (const text of ['nurse', 'welder', 'Nurse']) {
      await enterText('Search jobs', text);
      fireEvent(screen.getByLabelText('Search jobs'), 'submitEditing');
    }

    await pressControl('Clear search');

    const entries = await screen.findAllByRole('menuitem');
    expect(entries.map((entry) => entry.props.accessibilityLabel)).toEqual(['Nurse', 'welder']);
  });

  it('fills a job alert with the corrected query and the filters', async () => {
    api.onGet('/jobs').reply(200, buildPage(['Python Developer'], { correctedQuery: 'python' }));
    updateJobSearch({ text: 'pyhton', filters: { ...EMPTY_FILTERS, regionIds: ['leeds'] } });
    await renderApp();

    await pressControl('Create a job alert');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'SubscriptionEditor',
      params: { prefill: { keywords: 'python', regionIds: ['leeds'] } },
    });
  });
});

describe('filters', () => {
  describe('a collapsed group', () => {
    function getListedRegions(): string[] {
      const group = screen.getAllByLabelText('Region').find((element) => element.props.role === 'group')!;
      return within(group)
        .getAllByRole('checkbox')
        .map((chip) => chip.props.accessibilityLabel);
    }

    beforeEach(() => {
      const names = ['Belfast', 'Bristol', 'Cardiff', 'Edinburgh', 'Glasgow', 'Leeds', 'Manchester', 'York'];
      const items = names.map((name) => ({ id: name.toLowerCase(), name }));
      api.onGet('/catalog/regions').reply(200, { items, nextPage: null });
    });

    it('starts with the region of the loaded jobs', async () => {
      await renderJobs();

      await pressControl('Filters');

      await waitFor(() => expect(getListedRegions()[0]).toBe('Manchester'));
    });

    it('moves to the top when it is expanded', async () => {
      await renderJobs();
      await pressControl('Filters');

      await pressControl('All 8 regions');

      expect(screen.getAllByRole('heading', { name: /^(Job type|Region)$/ })[0]).toHaveTextContent('Region');
    });

    it('ignores the jobs of another search', async () => {
      await renderJobs();
      api
        .onGet('/jobs')
        .reply(200, buildPage([], { items: [buildJobSummary({ id: 2, title: 'Welder', regionId: 'york' })] }));
      await enterText('Search jobs', 'welder');
      await screen.findByText('Welder');

      await pressControl('Filters');

      expect(getListedRegions()).toEqual(['York', 'Belfast', 'Bristol', 'Cardiff', 'Edinburgh', 'Glasgow']);
    });
  });

  it('does not offer to collapse the group whose chip opened the sheet', async () => {
    const towns = Array.from({ length: 8 }, (_, index) => ({ id: `town-${index}`, name: `Town ${index}` }));
    api.onGet('/catalog/regions').reply(200, { items: towns, nextPage: null });
    await renderJobs();

    await pressControl('Region');
    await screen.findByRole('checkbox', { name: 'Town 7' });

    expect(screen.queryByText('Show fewer')).toBeNull();
  });

  it('shows the count of a selection before it is applied', async () => {
    await renderJobs();

    await pressControl('Filters');
    await pressControl('Remote', 'checkbox');

    expect(await screen.findByRole('button', { name: 'Apply · 86 jobs' })).toBeOnTheScreen();
    expect(getLastListParams().has('type')).toBe(false);
  });

  it('finds an entry on a later page of a large catalog', async () => {
    const towns = Array.from({ length: 100 }, (_, index) => ({ id: `town-${index}`, name: `Town ${index}` }));
    const lastPage = { items: [{ id: 'ynys-mon', name: 'Ynys Môn' }], nextPage: null };
    api
      .onGet('/catalog/regions')
      .reply(({ params }) => [200, params.has('page') ? lastPage : { items: towns, nextPage: 'cursor' }]);
    await renderJobs();

    await pressControl('Region');
    await enterText('Search regions', 'mon');

    expect(screen.getByRole('checkbox', { name: 'Ynys Môn' })).toBeOnTheScreen();
  });

  it('keeps the search text when "Clear filters" removes the filters', async () => {
    api.onGet('/jobs').reply(({ params }) => [200, buildPage(params.has('type') ? [] : ['Glassblower'])]);
    updateJobSearch({ text: 'glass', filters: { ...EMPTY_FILTERS, types: ['remote'] } });
    await renderApp({ account: null });

    await pressControl('Clear filters');

    expect(await screen.findByText('Glassblower')).toBeOnTheScreen();
    expect(getLastListParams().get('q')).toBe('glass');
  });
});
