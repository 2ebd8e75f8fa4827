import { renderCvHtml } from '@jobfinch/core/cvDocument';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { shareFile, shareLink, sharePdf } from './sharing';
import { buildCv } from '../testing/cvFactories';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

jest.mocked(printToFileAsync).mockImplementation(async (options) => {
  const file = new File(Paths.cache, 'printed.pdf');
  file.write(`PDF of ${options?.html}`);
  return { uri: file.uri, numberOfPages: 1 };
});

function getSharedFile(): File {
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

test('shareLink passes the URL in the field that the platform reads', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const url = 'https://jobfinch.test/jobs/1';

  await shareLink({ title: 'Baker', url });

  expect(shareSpy.mock.lastCall?.[0]).toMatchObject(Platform.OS === 'ios' ? { url } : { message: `Baker\n${url}` });
});

test('shareFile shares the content under the given name', async () => {
  await shareFile({ fileName: 'data.zip', mimeType: 'application/zip', content: new Uint8Array([80, 75]).buffer });

  expect(getSharedFile().name).toBe('data.zip');
  expect([...getSharedFile().bytesSync()]).toEqual([80, 75]);
});

test('sharePdf prints A4 pages', async () => {
  await sharePdf({ fileName: 'CV.pdf', html: 'first' });

  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ html: 'first', width: 595, height: 842 }));
});

test('sharePdf overrides the @page margin on iOS only', async () => {
  await sharePdf({ fileName: 'CV.pdf', html: renderCvHtml(buildCv(), 'modern') });

  const pageRules = jest.mocked(printToFileAsync).mock.lastCall?.[0]?.html?.match(/@page \{.*?\}/g);
  expect(pageRules?.at(-1)).toMatch(Platform.OS === 'ios' ? 'margin: auto' : /margin: \d+pt/);
});

test('sharePdf shares the printed file under a name with spaces and non-Latin letters', async () => {
  await sharePdf({ fileName: 'Олена Коваль CV.pdf', html: 'first' });

  expect(getSharedFile().name).toBe('Олена Коваль CV.pdf');
});

test('sharePdf replaces an earlier file of the same name', async () => {
  await sharePdf({ fileName: 'CV.pdf', html: 'first' });
  await sharePdf({ fileName: 'CV.pdf', html: 'second' });

  expect(getSharedFile().textSync()).toBe('PDF of second');
});
