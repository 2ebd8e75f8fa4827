import type { Cv } from '@jobfinch/core/api';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCv, EMPTY_CV } from '../../testing/cvFactories';
import type { FakeServices } from '../../testing/fakeServices';
import { setNetworkConnected } from '../../testing/networkMock';
import { api, renderApp } from '../../testing/renderApp';

async function openPreview(cv: Cv = buildCv({ fullName: 'Maya Lindqvist' })): Promise<FakeServices> {
  api.onGet('/cv').reply(200, cv);
  return renderApp({ route: { name: 'CvPreview' } });
}

async function pressShare(): Promise<void> {
  const button = await screen.findByRole('button', { name: 'Share as PDF', busy: false });
  await act(async () => fireEvent.press(button));
}

function getPreviewHtml(): string {
  return screen.getByLabelText('CV document').props.source.html;
}

test('selecting a template changes the document', async () => {
  await openPreview();
  const classicOption = await screen.findByRole('radio', { name: 'Classic' });
  const modernHtml = getPreviewHtml();

  fireEvent.press(classicOption);

  expect(getPreviewHtml()).not.toBe(modernHtml);
});

test('the PDF is the previewed document, named after the user', async () => {
  const services = await openPreview();

  await pressShare();

  expect(services.sharePdf).toHaveBeenCalledWith({ fileName: 'Maya Lindqvist CV.pdf', html: getPreviewHtml() });
});

test('the PDF embeds the photo', async () => {
  api.onGet('/images/abc').reply(200, new Uint8Array([255, 216, 255]).buffer);
  const services = await openPreview(buildCv({ photoUrl: '/images/abc' }));

  await pressShare();

  expect(services.sharePdf.mock.lastCall?.[0].html).toContain('data:image/jpeg;base64,/9j/');
});

test('a PDF that would lack the photo needs confirmation', async () => {
  api.onGet('/images/abc').reply(503);
  const services = await openPreview(buildCv({ photoUrl: '/images/abc' }));
  services.confirmAction.mockResolvedValue(false);

  await pressShare();

  expect(services.sharePdf).not.toHaveBeenCalled();
});

test('a failure to print is reported', async () => {
  const services = await openPreview();
  services.sharePdf.mockRejectedValue(new Error('No space left on device'));

  await pressShare();

  expect(await screen.findByText('Couldn’t create the PDF')).toBeOnTheScreen();
});

test('the offline preview, which includes local edits, is not marked as outdated', async () => {
  await openPreview();
  await screen.findByLabelText('CV document');

  await act(async () => setNetworkConnected(false));

  expect(screen.queryByText(/Showing your CV from/)).toBeNull();
});

test('an empty CV shows the prompt to create one', async () => {
  await openPreview(EMPTY_CV);

  expect(await screen.findByRole('heading', { name: 'Create your CV' })).toBeOnTheScreen();
});

test('a document that failed to load returns after Retry', async () => {
  await openPreview();
  fireEvent(await screen.findByLabelText('CV document'), 'error');

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByLabelText('CV document')).toBeOnTheScreen();
});
