import type { CompanyDetail } from '@jobfinch/core/api';
import { screen } from '@testing-library/react-native';

import { navigationRef } from '../../navigation/navigationRef';
import { buildCompany } from '../../testing/companyFactories';
import { pressControl } from '../../testing/interactions';
import { buildJobSummary } from '../../testing/jobFactories';
import { setNetworkConnected } from '../../testing/networkMock';
import { api, renderApp } from '../../testing/renderApp';

async function renderCompany(overrides: Partial<CompanyDetail> = {}): Promise<void> {
  const company = buildCompany(overrides);
  const jobs = company.openJobsCount > 0 ? [buildJobSummary()] : [];
  api.onGet('/companies/7').reply(() => [200, company]);
  api
    .onGet('/jobs')
    .reply(({ params }) => [200, { items: params.get('companyId') === '7' ? jobs : [], nextPage: null }]);
  api.onAny('/hidden/companies/7').reply(({ method }) => {
    company.isHidden = method === 'put';
    return [204];
  });
  await renderApp({ route: { name: 'CompanyDetail', params: { companyId: 7 } } });
  await screen.findByText(/^(Data Analyst|No open jobs right now)$/);
}

it.each(['28 days of holiday', '“People use my reports.”', 'Data Analyst'])('shows %s', async (text) => {
  await renderCompany();

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it('shows how often and how fast the company answers', async () => {
  await renderCompany();

  expect(screen.getByLabelText('Answered: 92%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Typical reply: 3 days')).toBeOnTheScreen();
});

it('shows a response rate of zero', async () => {
  await renderCompany({ responseRate: 0, medianResponseDays: null });

  expect(screen.getByLabelText('Answered: 0%')).toBeOnTheScreen();
});

it('explains a missing response rate', async () => {
  await renderCompany({ responseRate: null, medianResponseDays: null });

  expect(screen.getByText(/Too few applications/)).toBeOnTheScreen();
});

it('omits the sections that the company left empty', async () => {
  await renderCompany({ about: '', benefits: [], testimonials: [] });

  expect(screen.queryByRole('heading', { name: /About|Benefits|What people say/ })).toBeNull();
});

it('suggests following a company without open jobs', async () => {
  await renderCompany({ openJobsCount: 0 });

  expect(await screen.findByText('Follow to hear about the next one.')).toBeOnTheScreen();
});

it('leads to the hidden items when the user hid every open job', async () => {
  api.onGet('/companies/7').reply(200, buildCompany({ openJobsCount: 1 }));
  api.onGet('/jobs').reply(200, { items: [], nextPage: null });
  await renderApp({ route: { name: 'CompanyDetail', params: { companyId: 7 } } });

  await pressControl(/You hid every open job here/);

  expect(navigationRef.getCurrentRoute()?.name).toBe('HiddenItems');
});

it('loads the jobs on Retry after an error', async () => {
  api.onGet('/companies/7').reply(200, buildCompany());
  api.onGet('/jobs').reply(500);
  await renderApp({ route: { name: 'CompanyDetail', params: { companyId: 7 } } });
  await screen.findByText('Couldn’t load these jobs.');
  api.onGet('/jobs').reply(200, { items: [buildJobSummary()], nextPage: null });

  await pressControl('Retry');

  expect(await screen.findByText('Data Analyst')).toBeOnTheScreen();
});

it('shows an offline message when the connection drops before the jobs load', async () => {
  api.onGet('/companies/7').reply(() => {
    setNetworkConnected(false);
    return [200, buildCompany()];
  });

  await renderApp({ route: { name: 'CompanyDetail', params: { companyId: 7 } } });

  expect(await screen.findByText('Connect to see these jobs.')).toBeOnTheScreen();
});

it('shows further testimonials on request', async () => {
  await renderCompany({
    testimonials: ['Nurse', 'Porter', 'Midwife'].map((authorRole) => ({ quote: 'Good.', authorRole })),
  });
  expect(screen.queryByText('Midwife')).toBeNull();

  await pressControl('Read all 3');

  expect(screen.getByText('Midwife')).toBeOnTheScreen();
});

it('opens all of the company’s jobs', async () => {
  await renderCompany();

  await pressControl('See all 12');

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'CompanyJobs', params: { companyId: 7 } });
});

it('hides the company', async () => {
  await renderCompany();

  await pressControl('Hide this company');

  expect(await screen.findByText('Hidden from your lists, matches and alerts.')).toBeOnTheScreen();
});

it('unhides the company', async () => {
  await renderCompany({ isHidden: true });

  await pressControl('Show again');

  expect(await screen.findByRole('button', { name: 'Hide this company' })).toBeOnTheScreen();
});
