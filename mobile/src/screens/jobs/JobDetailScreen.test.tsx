import type { JobDetail } from '@jobfinch/core/api';
import { screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '../../navigation/navigationRef';
import type { FakeServices } from '../../testing/fakeServices';
import { pressControl } from '../../testing/interactions';
import { buildJobDetail, buildJobSummary } from '../../testing/jobFactories';
import { api, renderApp } from '../../testing/renderApp';

const ROUTE = { name: 'JobDetail', params: { jobId: 1 } } as const;

async function renderJob(overrides: Partial<JobDetail> = {}): Promise<FakeServices> {
  api.onGet('/jobs/1').reply(200, buildJobDetail(overrides));
  const services = await renderApp({ route: ROUTE });
  await screen.findByRole('heading', { name: 'Data Analyst' });
  return services;
}

it('omits the Requirements section when there are none', async () => {
  await renderJob({ requirements: '' });

  expect(screen.queryByText('Requirements')).toBeNull();
});

it('states how the employer answers', async () => {
  await renderJob({ responseRate: 0.92, medianResponseDays: 3 });

  expect(screen.getByText('Answers 92% of applicants, usually within 3 days')).toBeOnTheScreen();
});

it('states that a job has closed', async () => {
  await renderJob({ isOpen: false });

  expect(screen.getByText('This job has closed and no longer takes applications.')).toBeOnTheScreen();
});

it('lists similar jobs', async () => {
  api
    .onGet('/jobs/1/similar')
    .reply(200, { items: [buildJobSummary({ id: 2, title: 'BI Developer' })], nextPage: null });
  await renderJob();

  expect(await screen.findByText('BI Developer')).toBeOnTheScreen();
});

it('offers no Retry for an unknown job', async () => {
  api.onGet('/jobs/1').reply(404, { code: 'not_found' });
  await renderApp({ route: ROUTE });

  expect(await screen.findByText('Couldn’t find this job')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('leads back from an unknown job', async () => {
  api.onGet('/jobs/1').reply(404, { code: 'not_found' });
  await renderApp({ route: ROUTE });
  await screen.findByText('Couldn’t find this job');

  await pressControl('Go back');

  expect(navigationRef.getCurrentRoute()?.name).toBe('Jobs');
});

it('shows a long title in full', async () => {
  const title = 'Deputy Director of Regional Infrastructure Planning and Capital Programme Delivery';
  api.onGet('/jobs/1').reply(200, buildJobDetail({ title }));
  await renderApp({ route: ROUTE });

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

it('exposes a subheading of the description to screen readers', async () => {
  await renderJob({ description: 'What you will do:\n- Build reports' });

  expect(screen.getByRole('heading', { name: 'What you will do:' })).toBeOnTheScreen();
});

it('shares the public link', async () => {
  const services = await renderJob({ shareUrl: 'https://jobs.example.com/1' });

  await pressControl('Share this job');

  expect(services.shareLink).toHaveBeenCalledWith({
    title: 'Data Analyst at Northwave',
    url: 'https://jobs.example.com/1',
  });
});

it('reports the job through Contact us', async () => {
  await renderJob({ shareUrl: 'https://jobs.example.com/1' });

  await pressControl('More options');
  await pressControl('Report this job');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Contact',
    params: { topic: 'report_job', body: expect.stringContaining('https://jobs.example.com/1') },
  });
});

it.each([
  ['Hide this job', '/hidden/jobs/1'],
  ['Hide jobs from Northwave', '/hidden/companies/7'],
])('undoes "%s" after the screen has closed', async (optionName, path) => {
  api.onAny(path).reply(204);
  await renderJob();
  await pressControl('More options');
  await pressControl(optionName);
  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Jobs'));

  await pressControl('Undo');

  await waitFor(() => expect(api.history.delete.map((request) => request.url)).toEqual([path]));
});

it('shows a hidden company again from its banner', async () => {
  api.onDelete('/hidden/companies/7').reply(204);
  await renderJob({ isCompanyHidden: true });

  await pressControl('Show again');

  expect(await screen.findByText('Company shown again')).toBeOnTheScreen();
});
