import type { PickedFile } from '../services';

/**
 * Returns the options of a generated SDK call that uploads `file` in the multipart field `file`.
 * The default serializer JSON-encodes every value that is not a `Blob`, including React Native's file descriptor.
 */
export function createUploadOptions(file: PickedFile): { body: { file: Blob }; bodySerializer: () => FormData } {
  const body = { file: file.formDataValue as Blob };
  const formData = new FormData();
  formData.append('file', body.file);
  return { body, bodySerializer: () => formData };
}
