import type { CvLocation } from '@jobfinch/core/cv';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { serveCv, type CvServer } from '../../../testing/cvApp';
import { buildCv, CV_EXPERIENCE, EMPTY_CV } from '../../../testing/cvFactories';
import { enterText, pressControl } from '../../../testing/interactions';
import { api, renderApp } from '../../../testing/renderApp';

const LAST_YEAR = new Date().getFullYear() - 1;
const SAVED_JOB: CvLocation = { section: 'experience', entryId: CV_EXPERIENCE.id };

async function renderForm(location: CvLocation, cv = buildCv()): Promise<CvServer> {
  const server = serveCv(cv);
  api.onGet('/catalog/industries').reply(200, { items: [{ id: 'retail', name: 'Retail' }], nextPage: null });
  await renderApp({ route: { name: 'CvSection', params: { location } } });
  return server;
}

describe('personal info', () => {
  test('requires the name', async () => {
    await renderForm({ section: 'personal' }, EMPTY_CV);

    await pressControl('Done');

    expect(await screen.findByText('Enter your full name.')).toBeOnTheScreen();
  });

  test('the return key of the last field submits the form', async () => {
    await renderForm({ section: 'personal' }, EMPTY_CV);

    fireEvent(await screen.findByLabelText('City'), 'submitEditing');

    expect(await screen.findByText('Enter your full name.')).toBeOnTheScreen();
  });

  test('focuses the field that its location names', async () => {
    await renderForm({ section: 'personal', field: 'phone' });

    expect(await screen.findByLabelText('Phone')).toHaveProp('autoFocus', true);
  });

  test('saves non-Latin text, emoji and markup unchanged, without Done', async () => {
    const server = await renderForm({ section: 'personal' });

    await enterText('Full name', '李 "Li" & <b> 🌱');

    await waitFor(() => expect(server.cv.fullName).toBe('李 "Li" & <b> 🌱'));
  });
});

describe('experience', () => {
  test('adds a job', async () => {
    const server = await renderForm({ section: 'experience', entryId: 'new' }, EMPTY_CV);

    await enterText('Job title', 'Barista');
    await enterText('Company', 'Kiln Coffee');
    await pressControl('Industry: Optional');
    await pressControl('Retail', 'radio');
    for (const [label, month] of Object.entries({ Start: 'Mar', End: 'Dec' })) {
      await pressControl(`${label}: Choose`);
      await pressControl(String(LAST_YEAR), 'radio');
      await pressControl(`${month} ${LAST_YEAR}`, 'radio');
    }
    await pressControl('Done');

    const expected = { title: 'Barista', industryId: 'retail', start: `${LAST_YEAR}-03`, end: `${LAST_YEAR}-12` };
    await waitFor(() => expect(server.cv.experiences).toMatchObject([expected]));
  });

  test('switching "current" off again restores the end month', async () => {
    await renderForm(SAVED_JOB);
    const toggle = await screen.findByLabelText('I currently work here');

    await act(async () => fireEvent(toggle, 'valueChange', true));
    await act(async () => fireEvent(toggle, 'valueChange', false));

    expect(screen.getByRole('button', { name: 'End: Feb 2024' })).toBeEnabled();
  });

  test('a start after the end shows an error at once', async () => {
    await renderForm(SAVED_JOB);

    await pressControl('Start: Sep 2022');
    await pressControl('Next year');
    await pressControl('Next year');
    await pressControl('Mar 2024', 'radio');

    expect(await screen.findByText('The end can’t be before the start.')).toBeOnTheScreen();
  });

  test('Done names every missing field', async () => {
    await renderForm({ section: 'experience', entryId: 'new' });

    await pressControl('Done');

    expect(await screen.findAllByRole('alert')).toHaveLength(4);
  });
});

test.each([
  ['experience', 'Job title'],
  ['education', 'School, college or university'],
] as const)('a new %s entry focuses its first field', async (section, label) => {
  await renderForm({ section, entryId: 'new' });

  expect(await screen.findByLabelText(label)).toHaveProp('autoFocus', true);
});

test('a saved entry opens without the keyboard', async () => {
  await renderForm(SAVED_JOB);

  expect(await screen.findByLabelText('Job title')).toHaveProp('autoFocus', false);
});

test('a user without jobs adds education instead', async () => {
  const server = await renderForm({ section: 'experience', entryId: 'new' }, EMPTY_CV);

  await pressControl('Add education');
  await enterText('School, college or university', 'Leeds College');
  await pressControl('Start year: Choose');
  await pressControl(String(LAST_YEAR), 'radio');

  const expected = { institution: 'Leeds College', start: LAST_YEAR, end: null };
  await waitFor(() => expect(server.cv.educations).toMatchObject([expected]));
});

test('a language that is typed after its level is saved once', async () => {
  const server = await renderForm({ section: 'languages', entryId: 'new' });

  await pressControl('Advanced (C1)', 'radio');
  await enterText('Language', 'Ur');
  await enterText('Language', 'Urdu');

  await waitFor(() => expect(server.cv.languages).toEqual([{ name: 'Urdu', level: 'C1' }]));
});

describe('skills', () => {
  beforeEach(() => {
    api.onGet('/catalog/skills').reply(({ params }) => {
      return [200, { items: params.get('q') === 'r' ? [{ id: 'R', name: 'R' }] : [], nextPage: null }];
    });
  });

  test('adds a skill found by one letter', async () => {
    const server = await renderForm({ section: 'skills' });

    await enterText('Search skills', 'r');
    await pressControl('R', 'checkbox');

    await waitFor(() => expect(server.cv.skillIds).toContain('R'));
  });

  test('refuses a 51st skill', async () => {
    const skills = Array.from({ length: 50 }, (_, index) => ({ id: `${index}`, name: `Skill ${index}` }));
    await renderForm({ section: 'skills' }, buildCv({ skills }));

    await enterText('Search skills', 'r');
    await pressControl('R', 'checkbox');

    expect(await screen.findByText('A CV holds up to 50 skills')).toBeOnTheScreen();
  });

  test('offers to suggest a skill that the catalog lacks', async () => {
    await renderForm({ section: 'skills' });

    await enterText('Search skills', 'Falconry');
    await pressControl('Suggest this skill');

    expect(await screen.findByDisplayValue('Please add this skill: Falconry')).toBeOnTheScreen();
  });
});
