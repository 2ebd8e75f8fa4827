import type { PhotoPickResult, PickedFile } from '@jobfinch/mobile/src/services';
import { convertPhoto } from '@jobfinch/mobile/src/services/photoConversion';

/** Storing "denied" under this key simulates a denied camera and gallery permission. */
const PHOTO_PERMISSION_KEY = 'jobfinch.preview.photoPermission';

export async function pickPhoto(): Promise<PhotoPickResult> {
  if (localStorage.getItem(PHOTO_PERMISSION_KEY) === 'denied') return { status: 'permissionDenied' };
  const original = await selectFile('image/*');
  if (!original) return { status: 'cancelled' };

  const { uri, name, type } = await convertPhoto(URL.createObjectURL(original), original.type);
  const content = await (await fetch(uri)).blob();
  return { status: 'picked', file: describeFile(new File([content], name, { type })) };
}

export async function pickDocument(): Promise<PickedFile | null> {
  const file = await selectFile('');
  return file && describeFile(file);
}

function selectFile(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

function describeFile(file: File): PickedFile {
  return { name: file.name, uri: URL.createObjectURL(file), byteCount: file.size, formDataValue: file };
}
