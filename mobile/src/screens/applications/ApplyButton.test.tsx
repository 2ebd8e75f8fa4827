import type { Cv, JobDetail } from '@jobfinch/core/api';
import { act, screen, waitFor } from '@testing-library/react-native';

import { editCv } from '../../data/cv';
import { navigationRef } from '../../navigation/navigationRef';
import { editLetterDraft } from '../../stores/letterDrafts';
import { buildApplication } from '../../testing/applicationFactories';
import { buildCv, EMPTY_CV } from '../../testing/cvFactories';
import { pressControl } from '../../testing/interactions';
import { buildJobDetail, buildJobSummary } from '../../testing/jobFactories';
import { buildLetter, createLetterReply } from '../../testing/letterFactories';
import { setNetworkConnected } from '../../testing/networkMock';
import { api, renderApp } from '../../testing/renderApp';

const LETTER = buildLetter();

function renderJob({ cv = buildCv(), job }: { cv?: Cv; job?: Partial<JobDetail> } = {}) {
  api.onGet('/jobs/1').reply(200, buildJobDetail(job));
  api.onGet('/cv').reply(200, cv);
  api.onGet('/cover-letters').reply(200, { items: [LETTER], nextPage: null });
  api.onGet('/applications/5').reply(200, buildApplication());
  api.onPost('/applications').reply(201, buildApplication());
  return renderApp({ route: { name: 'JobDetail', params: { jobId: 1 } } });
}

async function openSheet() {
  const services = await renderJob();
  await pressControl('Apply');
  await screen.findByRole('radio', { name: LETTER.title });
  return services;
}

async function sendApplication() {
  await pressControl('Send');
  await screen.findByRole('heading', { name: 'Application sent' });
}

function getWrites() {
  return api.history.filter(({ method }) => method !== 'get');
}

it('sends the selected letter', async () => {
  await openSheet();
  await pressControl(LETTER.title, 'radio');

  await sendApplication();

  expect(getWrites().map(({ data }) => JSON.parse(data))).toEqual([{ jobId: 1, coverLetterId: LETTER.id }]);
});

it('saves pending CV edits before it sends', async () => {
  await openSheet();
  api.onPut('/cv').reply(200, buildCv({ version: 2, headline: 'Data analyst' }));
  await act(async () => editCv((cv) => ({ ...cv, headline: 'Data analyst' })));

  await sendApplication();

  expect(getWrites().map(({ url }) => url)).toEqual(['/cv', '/applications']);
});

it('saves pending letter edits before it sends', async () => {
  await openSheet();
  api.onPut('/cover-letters/7').reply(createLetterReply(7));
  await act(async () => editLetterDraft('draft-1', { body: '<p>Dear Northwave,</p>' }, LETTER));
  await pressControl(LETTER.title, 'radio');

  await sendApplication();

  expect(getWrites().map(({ url }) => url)).toEqual(['/cover-letters/7', '/applications']);
});

it('sends nothing when pending CV edits cannot be saved', async () => {
  await openSheet();
  api.onPut('/cv').networkError();
  await act(async () => editCv((cv) => ({ ...cv, headline: 'Data analyst' })));

  await pressControl('Send');

  await screen.findByText('Couldn’t send your application');
  expect(api.history.post).toEqual([]);
});

it('requests the push permission once the application is sent', async () => {
  const { push } = await openSheet();
  push.getPermission.mockResolvedValue('undetermined');
  expect(push.register).not.toHaveBeenCalled();

  await sendApplication();

  await waitFor(() => expect(push.register).toHaveBeenCalledTimes(1));
});

it('adds similar jobs to the confirmation', async () => {
  api.onGet('/jobs/1/similar').reply(200, { items: [buildJobSummary({ id: 2, title: 'BI Developer' })] });
  await openSheet();

  await sendApplication();

  // Job detail, behind the sheet, lists the job too.
  expect(screen.getAllByText('BI Developer')).toHaveLength(2);
});

it('shows the existing application after a 409', async () => {
  await openSheet();
  api.onPost('/applications').reply(409, { code: 'already_applied', application: buildApplication() });

  await pressControl('Send');

  await screen.findByText('You’ve already applied');
  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'ApplicationDetail', params: { applicationId: 5 } });
});

it('opens the application of an applied job', async () => {
  await renderJob({ job: { applicationId: 5 } });

  await pressControl('View application');

  expect(await screen.findByRole('heading', { name: 'Status' })).toBeOnTheScreen();
});

it('removes Apply when the job closes before Send', async () => {
  await openSheet();
  api.onGet('/jobs/1').reply(200, buildJobDetail({ isOpen: false }));
  api.onPost('/applications').reply(403, { code: 'job_closed' });

  await pressControl('Send');

  await screen.findByRole('button', { name: 'Find open jobs' });
  expect(screen.queryByRole('button', { name: /^(Apply|Send)$/ })).toBeNull();
});

it('blocks Send while offline', async () => {
  await openSheet();
  await act(async () => setNetworkConnected(false));

  await pressControl('Send');

  await screen.findByText('You’re offline');
  expect(getWrites()).toEqual([]);
});

it('can send without a letter when the letters fail to load', async () => {
  await renderJob();
  api.onGet('/cover-letters').reply(503);
  await pressControl('Apply');
  await screen.findByText('Couldn’t load your letters');

  await sendApplication();

  expect(JSON.parse(getWrites()[0]?.data)).toEqual({ jobId: 1, coverLetterId: null });
});

describe('with an empty CV', () => {
  beforeEach(async () => {
    await renderJob({ cv: EMPTY_CV });
    await pressControl('Apply');
    await screen.findByRole('heading', { name: 'CV 0% – needs 60%' });
  });

  it('offers no Send', () => {
    expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
  });

  it.each([
    [/^Add 3 skills/, { name: 'CvEditor', params: { item: 'skills', returnToJobId: 1 } }],
    [/^Edit my CV/, { name: 'CvEditor', params: { returnToJobId: 1 } }],
    [/^Import from LinkedIn/, { name: 'CvImport', params: { returnToJobId: 1 } }],
  ])('opens the screen of %s', async (buttonName, expectedRoute) => {
    await pressControl(buttonName);

    expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
  });
});
