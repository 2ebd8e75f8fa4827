import { screen } from '@testing-library/react-native';

import { buildCompany } from '../../testing/companyFactories';
import { enterText, pressControl } from '../../testing/interactions';
import { api, renderApp } from '../../testing/renderApp';

const COMPANIES = [
  buildCompany({ isFollowed: true }),
  buildCompany({ id: 8, name: 'Oakfield Bank', openJobsCount: 0 }),
];

async function renderCompanies(): Promise<void> {
  await renderApp({ account: null, route: { name: 'Tabs', params: { screen: 'Companies' } } });
  await screen.findByText('Northwave');
}

beforeEach(() => {
  api
    .onGet('/companies')
    .reply(({ params }) => [
      200,
      { items: COMPANIES.filter(({ name }) => name.includes(params.get('q'))), nextPage: null },
    ]);
});

it('shows each company’s industry, open jobs and follow state', async () => {
  await renderCompanies();

  expect(screen.getByRole('button', { name: /Northwave/ })).toHaveTextContent(
    /Telecommunications12 open jobs.*Following/,
  );
  expect(screen.getByRole('button', { name: /Oakfield Bank/ })).toHaveTextContent(/No open jobs/);
});

it('returns to every company from a search without results', async () => {
  await renderCompanies();
  await enterText('Search companies', 'glassworks');
  await screen.findByText('Nothing matches “glassworks”.');

  await pressControl('Clear filters');

  expect(await screen.findByText('Oakfield Bank')).toBeOnTheScreen();
});

it('opens a company', async () => {
  api.onGet('/companies/7').reply(200, buildCompany());
  await renderCompanies();

  await pressControl(/Northwave/);

  expect(await screen.findByText('We run fibre networks.')).toBeOnTheScreen();
});
