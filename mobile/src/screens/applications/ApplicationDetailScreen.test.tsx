import type { ApplicationDetail } from '@jobfinch/core/api';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildSubscription, mockSubscriptions } from '../../testing/alertFactories';
import { buildApplication } from '../../testing/applicationFactories';
import { enterText, pressControl } from '../../testing/interactions';
import { buildJobSummary } from '../../testing/jobFactories';
import { api, renderApp } from '../../testing/renderApp';

const ROUTE = { name: 'ApplicationDetail', params: { applicationId: 5 } } as const;
const MESSAGE = { id: 1, body: 'Are you free?', replyToEmail: 'sam@example.com', createdAt: '2027-01-07T10:00:00Z' };

function buildWithStatus(status: 'in_review' | 'withdrawn') {
  const history = [...buildApplication().history, { status, at: MESSAGE.createdAt }];
  return buildApplication({ status, history, canWithdraw: false });
}

async function renderApplication(overrides: Partial<ApplicationDetail> = {}) {
  api.onGet('/applications/5').reply(200, buildApplication(overrides));
  const services = await renderApp({ route: ROUTE });
  await screen.findByRole('heading', { name: 'Status' });
  return services;
}

it('lists the history with the current status first', async () => {
  await renderApplication(buildWithStatus('in_review'));

  const [first, second] = screen.getAllByRole('group', { name: /\d\d:\d\d$/ });
  expect(first).toHaveTextContent(/^In review/);
  expect(second).toHaveTextContent(/^Submitted/);
});

it('compares the wait of an unanswered application', async () => {
  await renderApplication({ responseStats: { responseRate: 0.92, medianResponseDays: 3 } });

  expect(screen.getByText(/^Northwave answers 92% of applicants/)).toBeOnTheScreen();
});

it('omits the wait once the employer has answered', async () => {
  await renderApplication({ answeredAt: MESSAGE.createdAt });

  expect(screen.queryByText(/Northwave answers/)).toBeNull();
});

it('states that the job has closed', async () => {
  await renderApplication({ job: buildJobSummary({ isOpen: false }) });

  expect(screen.getByText('This job has closed')).toBeOnTheScreen();
});

it('shows the snapshot of a deleted letter', async () => {
  await renderApplication({ coverLetterTitle: 'Data roles', coverLetterSnapshot: '<p>Dear team,</p>' });

  await pressControl('Cover letter you sent');

  expect(await screen.findByText('Dear team,')).toBeOnTheScreen();
});

it('asks a guest to sign in', async () => {
  await renderApp({ route: ROUTE, account: null });

  expect(screen.getByText('Use the account that sent it.')).toBeOnTheScreen();
});

describe('messages', () => {
  it('opens a reply in the email app', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderApplication({ messages: [MESSAGE] });

    await pressControl('Reply by email');

    expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/^mailto:sam@example\.com\?/));
  });

  it('gives the address when no email app opens', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler for mailto'));
    await renderApplication({ messages: [MESSAGE] });

    await pressControl('Reply by email');

    expect(await screen.findByText('You can write to sam@example.com.')).toBeOnTheScreen();
  });

  it('offers no reply without an address', async () => {
    await renderApplication({ messages: [{ ...MESSAGE, replyToEmail: null }] });

    expect(screen.queryByRole('button', { name: 'Reply by email' })).toBeNull();
  });
});

describe('withdrawal', () => {
  it('adds Withdrawn to the timeline', async () => {
    api.onPost('/applications/5/withdraw').reply(200, buildWithStatus('withdrawn'));
    await renderApplication();

    await pressControl('Withdraw application');

    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  });

  it('sends nothing when the confirmation is cancelled', async () => {
    const { confirmAction } = await renderApplication();
    confirmAction.mockResolvedValue(false);

    await pressControl('Withdraw application');

    await waitFor(() => expect(confirmAction).toHaveBeenCalled());
    expect(api.history.post).toEqual([]);
  });

  it('shows the new status when the employer acted first', async () => {
    const conflict = { code: 'not_withdrawable', application: buildWithStatus('in_review') };
    api.onPost('/applications/5/withdraw').reply(409, conflict);
    await renderApplication();

    await pressControl('Withdraw application');

    await screen.findByText('In review');
    expect(screen.queryByRole('button', { name: 'Withdraw application' })).toBeNull();
  });
});

describe('private note', () => {
  async function typeNote(text: string) {
    await renderApplication();
    await pressControl(/^Add a private note/);
    await enterText('Note', text);
  }

  it('names the employer in the editor', async () => {
    await typeNote('Call Sam');

    expect(screen.getByText('Northwave')).toBeOnTheScreen();
  });

  it('shows the saved note', async () => {
    api.onPut('/applications/5/note', { note: 'Call Sam' }).reply(200, buildApplication({ note: 'Call Sam' }));
    await typeNote('Call Sam');

    await pressControl('Save note');

    await screen.findByText('Call Sam');
    expect(screen.queryByText(/^Draft/)).toBeNull();
  });

  it('keeps the text after a failed save', async () => {
    api.onPut('/applications/5/note').networkError();
    await typeNote('Call Sam');

    await pressControl('Save note');

    await screen.findByText('Couldn’t save your note');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Call Sam');
  });

  it('drops a discarded draft', async () => {
    await typeNote('Call Sam');

    await pressControl('Discard');

    expect(await screen.findByText('Add a private note')).toBeOnTheScreen();
  });

  it('refuses a note over the limit', async () => {
    await typeNote('x'.repeat(2001));

    expect(screen.getByRole('alert')).toHaveTextContent('Use at most 2,000 characters.');
    expect(screen.getByRole('button', { name: 'Save note' })).toBeDisabled();
  });
});

it('leads a hired applicant to their active job alerts', async () => {
  mockSubscriptions([buildSubscription()]);
  await renderApplication({ status: 'hired', isInProgress: false });

  await pressControl(/Finished looking/);

  expect(await screen.findByRole('switch', { name: 'Alerts for Data roles' })).toBeOnTheScreen();
});

it('offers similar jobs after a rejection', async () => {
  api.onGet('/jobs/1/similar').reply(200, { items: [buildJobSummary({ id: 2, title: 'BI Analyst' })], nextPage: null });

  await renderApplication({ status: 'rejected', isInProgress: false });

  expect(await screen.findByText('BI Analyst')).toBeOnTheScreen();
});
