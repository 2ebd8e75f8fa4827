import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickedFile } from './types';

export async function pickDocument(): Promise<PickedFile | null> {
  // There is no type filter: Android providers report ZIP and JSON files under inconsistent MIME types.
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;

  // Android rejects a multipart file part without a content type.
  const type = asset.mimeType ?? 'application/octet-stream';
  const { name, uri } = asset;
  return { name, uri, byteCount: new File(uri).size, formDataValue: { uri, name, type } };
}
