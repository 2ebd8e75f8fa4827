import { screen, waitFor } from '@testing-library/react-native';

import { renderCvEditor, serveCv } from '../../testing/cvApp';
import { buildCv, CV_EXPERIENCE, EMPTY_CV } from '../../testing/cvFactories';
import { pressControl } from '../../testing/interactions';
import { api, renderApp } from '../../testing/renderApp';

test('lists the sections in the user’s order', async () => {
  serveCv(buildCv({ sectionOrder: ['skills', 'experience', 'about', 'languages', 'education'] }));
  await renderCvEditor();

  // On Android, the navigator's title is a heading too.
  const headings = screen.getAllByRole('heading', { name: /^(?!My CV$)/ }).map((heading) => heading.props.children);

  expect(headings).toEqual(['Skills', 'Experience', 'About', 'Languages', 'Education']);
});

test('an empty CV offers the import', async () => {
  serveCv(EMPTY_CV);
  await renderCvEditor();

  await pressControl('Import my CV');

  expect(await screen.findByRole('button', { name: 'Choose file' })).toBeOnTheScreen();
});

test('the next step opens its form', async () => {
  serveCv();
  await renderCvEditor();

  await pressControl('Next: write about yourself (+10)');

  expect(await screen.findByLabelText('About you')).toBeOnTheScreen();
});

test('the personal info card opens its form', async () => {
  serveCv();
  await renderCvEditor();

  await pressControl(/Edit personal info/);

  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Maya Lindqvist');
});

test('the skills card says how many skills are missing', async () => {
  serveCv();
  await renderCvEditor();

  await pressControl('Remove Python');

  expect(screen.getByText('Add 1 more skill.')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  api.onGet('/cv').reply(503);
  await renderApp({ route: { name: 'CvEditor' } });
  await screen.findByText('Couldn’t load your CV');
  serveCv();

  await pressControl('Retry');

  expect(await screen.findByText('Maya Lindqvist')).toBeOnTheScreen();
});

test('Undo returns a removed skill to its index', async () => {
  serveCv();
  await renderCvEditor();
  await pressControl('Remove Python');

  await pressControl('Undo');

  expect(screen.getByLabelText('Your skills')).toHaveTextContent(/SQL.*Python.*Excel/);
});

test('Undo restores an entry whose deletion has synced', async () => {
  const server = serveCv();
  await renderCvEditor();
  await pressControl('Finance Assistant');
  await pressControl('Delete');
  await waitFor(() => expect(server.cv.experiences).toEqual([]));

  await pressControl('Undo');

  await waitFor(() => expect(server.cv.experiences).toEqual([CV_EXPERIENCE]));
});

test('a section moves with the arrow buttons', async () => {
  const server = serveCv();
  await renderCvEditor();
  await pressControl('Reorder');

  await pressControl('Move Experience up');

  await waitFor(() => expect(server.cv.sectionOrder.slice(0, 2)).toEqual(['experience', 'about']));
});
