import type { TrainingDetail } from '@jobfinch/core/api';
import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '../../navigation/navigationRef';
import { buildCv, CV_SKILLS } from '../../testing/cvFactories';
import { pressControl } from '../../testing/interactions';
import { setNetworkConnected } from '../../testing/networkMock';
import { api, renderApp } from '../../testing/renderApp';
import { buildTraining } from '../../testing/trainingFactories';

async function renderTraining(overrides: Partial<TrainingDetail> = {}): Promise<void> {
  api.onGet('/trainings/3').reply(200, buildTraining(overrides));
  await renderApp({ account: null, route: { name: 'TrainingDetail', params: { trainingId: 3 } } });
  await screen.findByRole('heading', { name: 'Power BI for Analysts' });
}

it('shows the training’s facts', async () => {
  await renderTraining();

  for (const text of ['Lumen Academy', '18 January 2099', '12 February 2099', 'Online', '£149', 'Power BI']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('explains the check mark on skills that the CV has', async () => {
  api.onGet('/cv').reply(200, buildCv());
  api.onGet('/trainings/3').reply(200, buildTraining({ skills: CV_SKILLS }));

  await renderApp({ route: { name: 'TrainingDetail', params: { trainingId: 3 } } });

  expect(await screen.findByText('Ticked skills are already on your CV.')).toBeOnTheScreen();
});

it('omits the check mark explanation for a guest', async () => {
  await renderTraining();

  expect(screen.queryByText(/^Ticked skills/)).toBeNull();
});

it('opens the registration page in the in-app browser', async () => {
  await renderTraining();

  await pressControl('Register');

  expect(await screen.findByLabelText('Registration page')).toHaveProp('source', { uri: buildTraining().registerUrl });
});

it('blocks Register while offline', async () => {
  await renderTraining();
  await act(async () => setNetworkConnected(false));

  await pressControl('Register');

  expect(await screen.findByText('Connect to register.')).toBeOnTheScreen();
});

it('warns that a training has started', async () => {
  await renderTraining({ hasStarted: true });

  expect(screen.getByText(/^Already started/)).toBeOnTheScreen();
});

it('offers no registration for an ended training', async () => {
  await renderTraining({ hasStarted: true, hasEnded: true });

  expect(screen.getByText('This training has ended.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Register' })).toBeNull();
});

it('leads from an ended training to the other trainings', async () => {
  await renderTraining({ hasStarted: true, hasEnded: true });

  await pressControl('Find other trainings');

  expect(navigationRef.getCurrentRoute()?.name).toBe('Trainings');
});
