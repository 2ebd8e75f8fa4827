import { convertPhoto } from './photoConversion';

const mockImage = { width: 0, height: 0, saveAsync: jest.fn(async () => ({ uri: 'file:///converted' })) };
const mockContext = {
  crop: jest.fn().mockReturnThis(),
  resize: jest.fn().mockReturnThis(),
  renderAsync: async () => mockImage,
};

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: () => mockContext },
}));

beforeEach(() => Object.assign(mockImage, { width: 4032, height: 3024 }));

test('crops a landscape photo to its centred square', async () => {
  await convertPhoto('file:///original', 'image/jpeg');

  expect(mockContext.crop).toHaveBeenCalledWith({ originX: 504, originY: 0, width: 3024, height: 3024 });
});

test('reduces a 12-megapixel photo to 1024 pixels', async () => {
  await convertPhoto('file:///original', 'image/jpeg');

  expect(mockContext.resize).toHaveBeenCalledWith({ width: 1024, height: 1024 });
});

test('does not enlarge a small photo', async () => {
  Object.assign(mockImage, { width: 300, height: 301 });

  await convertPhoto('file:///original', 'image/jpeg');

  expect(mockContext.resize).toHaveBeenCalledWith({ width: 300, height: 300 });
});

test.each([
  ['image/heic', 'jpeg'],
  [undefined, 'jpeg'],
  ['image/png', 'png'],
])('saves %s as %s', async (mimeType, format) => {
  const photo = await convertPhoto('file:///original', mimeType);

  expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format }));
  expect(photo).toEqual({ uri: 'file:///converted', name: `photo.${format}`, type: `image/${format}` });
});
