import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { clearCachedFiles, prepareSharedFile } from './cachedFiles';

jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));

test('deletes a shared file', async () => {
  const file = prepareSharedFile('CV.pdf');
  file.create();

  await clearCachedFiles();

  expect(file.exists).toBe(false);
});

test.each(['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'])('deletes the output of %s', async (name) => {
  const file = new File(Paths.cache, name, 'output');
  file.create({ intermediates: true });

  await clearCachedFiles();

  expect(file.exists).toBe(false);
});

test('keeps cache files that hold no personal data', async () => {
  const font = new File(Paths.cache, 'Inter.ttf');
  font.create();

  await clearCachedFiles();

  expect(font.exists).toBe(true);
});

test('clears the image cache', async () => {
  await clearCachedFiles();

  expect(Image.clearDiskCache).toHaveBeenCalled();
});
