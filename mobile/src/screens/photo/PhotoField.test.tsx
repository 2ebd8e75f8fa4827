import { act, screen, waitFor } from '@testing-library/react-native';

import type { PickedFile } from '../../services';
import { buildCv } from '../../testing/cvFactories';
import type { FakeServices } from '../../testing/fakeServices';
import { pressControl } from '../../testing/interactions';
import { setNetworkConnected } from '../../testing/networkMock';
import { api, renderApp } from '../../testing/renderApp';

const PHOTO: PickedFile = {
  name: 'photo.jpeg',
  uri: 'file:///photo.jpeg',
  byteCount: 4,
  formDataValue: new Blob(['JPEG']),
};

async function openPhotoField(photoUrl: string | null = null): Promise<FakeServices> {
  api.onGet('/cv').reply(200, buildCv({ photoUrl, version: 1 }));
  const services = await renderApp({ route: { name: 'CvEditor', params: { item: 'photo' } } });
  services.pickPhoto.mockResolvedValue({ status: 'picked', file: PHOTO });
  return services;
}

test('a picked photo is uploaded as form data', async () => {
  api.onPut('/cv/photo').reply(200, buildCv({ photoUrl: '/images/new', version: 2 }));
  await openPhotoField();

  await pressControl('Gallery');

  expect(await screen.findByText('Your photo')).toBeOnTheScreen();
  expect(api.history.put[0]?.data).toBeInstanceOf(FormData);
});

test('an upload shows its progress', async () => {
  let finishUpload!: () => void;
  api.onPut('/cv/photo').reply(({ onUploadProgress }) => {
    onUploadProgress?.({ loaded: 4, bytes: 4, progress: 0.4, lengthComputable: true });
    return new Promise((resolve) => (finishUpload = () => resolve([200, buildCv()])));
  });
  await openPhotoField();

  await pressControl('Camera');

  expect(await screen.findByRole('progressbar', { name: 'Photo upload', value: { now: 40 } })).toBeOnTheScreen();
  await act(async () => finishUpload());
});

test('a refused upload names the cause', async () => {
  api.onPut('/cv/photo').reply(422, { code: 'unsupported_image' });
  await openPhotoField();

  await pressControl('Gallery');

  expect(await screen.findByText('Choose a JPEG or PNG photo.')).toBeOnTheScreen();
});

test('a photo that the phone cannot decode is explained', async () => {
  const services = await openPhotoField();
  services.pickPhoto.mockRejectedValue(new Error('Could not decode the image'));

  await pressControl('Gallery');

  expect(await screen.findByText('That photo can’t be opened. Choose another one.')).toBeOnTheScreen();
});

test('a denied permission is explained, with a link to the settings', async () => {
  const services = await openPhotoField();
  services.pickPhoto.mockResolvedValue({ status: 'permissionDenied' });

  await pressControl('Camera');
  await pressControl('Settings');

  expect(screen.getByText('To take a photo, allow Jobfinch to use your camera.')).toBeOnTheScreen();
  expect(services.openSettings).toHaveBeenCalled();
});

test('the picker does not open while offline', async () => {
  const services = await openPhotoField();
  await screen.findByText('Add a photo');
  act(() => setNetworkConnected(false));

  await pressControl('Gallery');

  expect(screen.getByText('Connect to change your photo.')).toBeOnTheScreen();
  expect(services.pickPhoto).not.toHaveBeenCalled();
});

test('a confirmed removal deletes the photo', async () => {
  api.onDelete('/cv/photo').reply(200, buildCv({ photoUrl: null, version: 2 }));
  await openPhotoField('/images/old');

  await pressControl('Remove photo');

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Remove photo' })).toBeNull());
});
