import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '../../data/queryClient';
import { useSaveToggle } from '../../hooks/useSaveToggle';
import { enterText } from '../../testing/interactions';
import { buildJobSummary } from '../../testing/jobFactories';
import { api, renderApp } from '../../testing/renderApp';

// A card calls this hook once on each render, so the calls record which cards rendered.
jest.mock('../../hooks/useSaveToggle', () => ({
  useSaveToggle: jest.fn(jest.requireActual('../../hooks/useSaveToggle').useSaveToggle),
}));

function getRenderedJobIds(): number[] {
  return [...new Set(jest.mocked(useSaveToggle).mock.calls.map(([job]) => job.id))];
}

async function renderJobs(jobCount: number): Promise<void> {
  const items = Array.from({ length: jobCount }, (_, index) =>
    buildJobSummary({ id: index + 1, title: `Job ${index + 1}` }),
  );
  api.onGet('/jobs').reply(200, { items, nextPage: null, correctedQuery: null });
  await renderApp();
  await screen.findByText('Job 3');
  jest.mocked(useSaveToggle).mockClear();
}

it('re-renders no card on a keystroke', async () => {
  await renderJobs(3);

  await enterText('Search jobs', 'nurse');

  expect(getRenderedJobIds()).toEqual([]);
});

it('re-renders only the saved card on a save', async () => {
  api.onPut('/saved/2').reply(204);
  await renderJobs(3);

  fireEvent.press(screen.getAllByRole('button', { name: 'Save job' })[1]!);
  await screen.findByRole('button', { name: 'Remove from saved' });
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));

  expect(getRenderedJobIds()).toEqual([2]);
});

it('mounts a bounded number of 2,000 rows', async () => {
  await renderJobs(2000);

  expect(screen.getAllByRole('button', { name: 'Save job' }).length).toBeLessThan(30);
});
