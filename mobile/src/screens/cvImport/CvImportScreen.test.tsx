import type { CvImportProposal } from '@jobfinch/core/api';
import { act, screen, waitFor } from '@testing-library/react-native';

import { flushCvDraft } from '../../data/cv';
import { serveCv, type CvServer } from '../../testing/cvApp';
import { buildCv, CV_EXPERIENCE, EMPTY_CV } from '../../testing/cvFactories';
import { pressControl } from '../../testing/interactions';
import { api, renderApp } from '../../testing/renderApp';

const PROPOSAL: CvImportProposal = {
  ...EMPTY_CV,
  headline: 'Ward nurse',
  about: 'Calm under pressure',
  experiences: [{ ...CV_EXPERIENCE, id: 'imported', title: 'Staff Nurse', end: '2025-01' }],
  skills: [{ id: 'triage', name: 'Triage' }],
  notes: [{ kind: 'unknown_skill', text: 'Falconry' }],
};

let server: CvServer;

beforeEach(() => {
  server = serveCv();
  api.onPost('/cv/import').reply(200, PROPOSAL);
});

async function chooseFile(byteCount = 1000): Promise<void> {
  const services = await renderApp({ route: { name: 'CvImport' } });
  const file = { name: 'export.zip', uri: 'file:///export.zip' };
  jest
    .mocked(services.pickDocument)
    .mockResolvedValue({ ...file, byteCount, formDataValue: { ...file, type: 'application/zip' } });
  await pressControl('Choose file');
}

test('nothing is saved during the review', async () => {
  await chooseFile();
  await screen.findByRole('checkbox', { name: 'Staff Nurse' });

  await act(flushCvDraft);

  expect(server.cv).toEqual(buildCv());
});

test('imported entries join the existing ones', async () => {
  await chooseFile();

  await pressControl('Add to my CV');

  await waitFor(() => expect(server.cv.experiences).toMatchObject([{ title: 'Staff Nurse' }, CV_EXPERIENCE]));
});

test('existing text is kept by default', async () => {
  await chooseFile();

  await pressControl('Add to my CV');

  await waitFor(() => expect(server.cv).toMatchObject({ version: 2, headline: 'Reporting analyst' }));
});

test('an empty field is filled by default', async () => {
  await chooseFile();

  await pressControl('Add to my CV');

  await waitFor(() => expect(server.cv.about).toBe('Calm under pressure'));
});

test('existing text is replaced if its item is checked', async () => {
  await chooseFile();

  await pressControl('Headline', 'checkbox');
  await pressControl('Add to my CV');

  await waitFor(() => expect(server.cv.headline).toBe('Ward nurse'));
});

test('an unchecked item is left out', async () => {
  await chooseFile();

  await pressControl('Triage', 'checkbox');
  await pressControl('Add to my CV');

  await waitFor(() => expect(server.cv).toMatchObject({ version: 2, skillIds: buildCv().skillIds }));
});

test('the review lists what was not recognized', async () => {
  await chooseFile();

  expect(await screen.findByText('Falconry')).toBeOnTheScreen();
});

test('"Choose another file" reviews that file without a further tap', async () => {
  await chooseFile();
  await screen.findByRole('checkbox', { name: 'Staff Nurse' });
  api.onPost('/cv/import').reply(200, { ...PROPOSAL, skills: [{ id: 'phlebotomy', name: 'Phlebotomy' }] });

  await pressControl('Choose another file');

  expect(await screen.findByRole('checkbox', { name: 'Phlebotomy' })).toBeOnTheScreen();
});

test('a file with nothing new says so', async () => {
  api.onPost('/cv/import').reply(200, { ...EMPTY_CV, fullName: 'Maya Lindqvist', notes: [] });

  await chooseFile();

  expect(await screen.findByRole('heading', { name: 'Nothing new to add' })).toBeOnTheScreen();
});

test('a refused file shows its cause', async () => {
  api.onPost('/cv/import').reply(422, { code: 'import_unsupported', fieldErrors: { file: 'This file is a PDF.' } });

  await chooseFile();

  expect(await screen.findByText('This file is a PDF.')).toBeOnTheScreen();
});

test('an oversized file is refused before it is uploaded', async () => {
  await chooseFile(21 * 1024 * 1024);

  expect(await screen.findByText('This file is over the 20 MB limit.')).toBeOnTheScreen();
  expect(api.history.post).toEqual([]);
});
