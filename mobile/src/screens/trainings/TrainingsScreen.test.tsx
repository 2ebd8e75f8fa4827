import { screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '../../navigation/navigationRef';
import { CV_SKILLS } from '../../testing/cvFactories';
import { enterText, pressControl } from '../../testing/interactions';
import { api, renderApp, TEST_ACCOUNT } from '../../testing/renderApp';
import { buildTraining } from '../../testing/trainingFactories';

const FIRST_AID = buildTraining({
  id: 4,
  title: 'First Aid',
  format: 'classroom',
  region: { id: 'leeds', name: 'Leeds' },
});
const MATCHES = ['Advanced SQL', 'Excel Models', 'Python Reports'].map((title, index) => ({
  ...buildTraining({ id: 10 + index, title }),
  score: 2,
  reasons: { sharedSkills: CV_SKILLS.filter(({ name }) => title.includes(name)), skillCount: 2, subscriptions: [] },
}));
const SUGGESTION = { skill: { id: 'tableau', name: 'Tableau' }, jobCount: 14, training: buildTraining() };

async function renderTrainings({ isGuest = false } = {}): Promise<void> {
  await renderApp({ account: isGuest ? null : TEST_ACCOUNT, route: { name: 'Tabs', params: { screen: 'Trainings' } } });
  await screen.findByText('First Aid');
}

beforeEach(() => {
  api.onGet('/trainings').reply(({ params }) => [200, { items: params.get('q') ? [] : [FIRST_AID], nextPage: null }]);
  api.onGet('/matches/trainings').reply(200, { items: MATCHES, nextPage: null, hasCriteria: true });
  api.onGet('/matches/skills').reply(200, { items: [SUGGESTION], nextPage: null });
});

it('shows a training’s provider, dates, format, region and price', async () => {
  await renderTrainings({ isGuest: true });

  expect(screen.getByRole('button', { name: /First Aid/ })).toHaveTextContent(
    /Lumen Academy · 18 Jan.*12 Feb.*Classroom · Leeds£149/,
  );
});

it('requests no matches for a guest', async () => {
  await renderTrainings({ isGuest: true });

  expect(api.history.get.filter(({ url }) => url?.startsWith('/matches'))).toEqual([]);
});

it('sends the search together with the format', async () => {
  await renderTrainings({ isGuest: true });

  await pressControl('Online', 'tab');
  await enterText('Search trainings', 'C++');

  await screen.findByText('No online training matches “C++”.');
  expect(Object.fromEntries(api.history.get.at(-1)?.params)).toEqual({ q: 'C++', format: 'online' });
});

it('omits the matches while a format is selected, because they ignore it', async () => {
  await renderTrainings();
  await screen.findByText('Advanced SQL');

  await pressControl('Classroom', 'tab');

  await waitFor(() => expect(screen.queryByText('Advanced SQL')).toBeNull());
});

it('lists the remaining matches, with their reasons, under See all', async () => {
  await renderTrainings();

  await pressControl('See all matching trainings');

  expect(await screen.findByRole('button', { name: /Python Reports/ })).toHaveTextContent(/You have Python/);
});

it('opens the training of a skill worth learning', async () => {
  await renderTrainings();

  await pressControl(/14 jobs/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'TrainingDetail', params: { trainingId: 3 } });
});
