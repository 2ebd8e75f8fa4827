import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { pickDocument } from './documentPicker';

jest.mock('expo-document-picker');

const file = new File(Paths.cache, 'copy.zip');
const asset = { uri: file.uri, name: 'export.zip', lastModified: 0 };

beforeEach(() => file.write(new Uint8Array(300)));

test('returns the file with its size and a descriptor for FormData', async () => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ ...asset, mimeType: 'application/zip' }] });

  expect(await pickDocument()).toEqual({
    name: 'export.zip',
    uri: file.uri,
    byteCount: 300,
    formDataValue: { uri: file.uri, name: 'export.zip', type: 'application/zip' },
  });
});

test('supplies a content type when the provider reports none', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect((await pickDocument())?.formDataValue.type).toBe('application/octet-stream');
});

test('returns null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickDocument()).toBeNull();
});
