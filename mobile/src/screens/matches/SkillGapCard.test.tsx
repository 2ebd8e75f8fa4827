import { screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '../../navigation/navigationRef';
import { buildCv, CV_SKILLS } from '../../testing/cvFactories';
import { pressControl } from '../../testing/interactions';
import { buildJobDetail } from '../../testing/jobFactories';
import { api, renderApp, TEST_ACCOUNT } from '../../testing/renderApp';
import { buildTraining } from '../../testing/trainingFactories';

const POWER_BI = { id: 'power-bi', name: 'Power BI' };

async function renderJob({ skills = [...CV_SKILLS, POWER_BI], isGuest = false } = {}): Promise<void> {
  api.onGet('/jobs/1').reply(200, buildJobDetail({ skills }));
  await renderApp({ account: isGuest ? null : TEST_ACCOUNT, route: { name: 'JobDetail', params: { jobId: 1 } } });
}

beforeEach(() => {
  api.onGet('/cv').reply(200, buildCv());
  // Saving fails, so what the card shows comes from the local draft.
  api.onPut('/cv').reply(503);
  api
    .onGet('/matches/jobs/1/skill-gap')
    .reply(200, { sharedSkills: CV_SKILLS, missingSkills: [{ skill: POWER_BI, training: buildTraining() }] });
});

it('marks the skills that the CV has', async () => {
  await renderJob();

  expect(await screen.findByRole('heading', { name: 'You have 3 of 4 skills' })).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/, on your CV$/)).toHaveLength(3);
});

it('shows a guest the plain skills', async () => {
  await renderJob({ isGuest: true });

  expect(await screen.findByText('Power BI')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Power BI/ })).toBeNull();
});

it('saves a skill to the CV in one tap', async () => {
  await renderJob();

  await pressControl('Add Power BI to your CV');

  await waitFor(() => expect(JSON.parse(api.history.put[0]?.data).skillIds).toContain('power-bi'));
});

it('counts an added skill and drops its training while the server is unavailable', async () => {
  await renderJob();
  await screen.findByText('Learn Power BI');

  await pressControl('Add Power BI to your CV');

  expect(await screen.findByRole('heading', { name: 'You have every skill for this job' })).toBeOnTheScreen();
  expect(screen.queryByText('Learn Power BI')).toBeNull();
});

it('removes the skill again on Undo', async () => {
  await renderJob();
  await pressControl('Add Power BI to your CV');

  await pressControl('Undo');

  expect(await screen.findByRole('heading', { name: 'You have 3 of 4 skills' })).toBeOnTheScreen();
});

it('opens the training for a missing skill', async () => {
  await renderJob();

  await pressControl(/Learn Power BI/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'TrainingDetail', params: { trainingId: 3 } });
});

it('collapses a long list of missing skills', async () => {
  await renderJob({ skills: Array.from({ length: 12 }, (_, index) => ({ id: `${index}`, name: `Skill ${index}` })) });

  await pressControl('8 more');

  expect(screen.getAllByRole('button', { name: /^Add Skill/ })).toHaveLength(12);
});
