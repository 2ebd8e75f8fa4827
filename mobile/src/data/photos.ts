import { deleteCvPhoto, getImage, uploadCvPhoto } from '@jobfinch/core/api';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { PickedFile } from '../services';
import { storeServerCv } from './cv';
import { createUploadOptions } from './uploads';
import { useWriteMutation, type WriteMutation } from './useWriteMutation';
import { useIsSignedIn } from '../stores/session';

// A photo of 300 kB takes longer than the default 15 seconds on a weak mobile connection.
const UPLOAD_TIMEOUT_MS = 60_000;

export const PHOTO_ERROR_MESSAGES = {
  unsupported_image: 'Choose a JPEG or PNG photo.',
  corrupt_image: 'That photo can’t be opened. Choose another one.',
  image_too_large: 'Choose a photo under 5 MB.',
  too_many_pixels: 'That photo is too large. Choose a smaller one.',
};

export function useUploadPhoto(): WriteMutation<void, PickedFile> & { percent: number } {
  const [percent, setPercent] = useState(0);
  const mutation = useWriteMutation({
    action: 'upload your photo',
    errorMessages: PHOTO_ERROR_MESSAGES,
    mutationFn: async (file: PickedFile) => {
      setPercent(0);
      const response = await uploadCvPhoto({
        ...createUploadOptions(file),
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => setPercent(progress * 100),
      });
      await storeServerCv(response.data);
    },
  });
  return { ...mutation, percent };
}

export function useRemovePhoto(): WriteMutation<void> {
  return useWriteMutation({
    action: 'remove your photo',
    mutationFn: async () => storeServerCv((await deleteCvPhoto()).data),
  });
}

async function fetchDataUri(imageId: string): Promise<string> {
  const response = await getImage({ path: { imageId }, responseType: 'arraybuffer' });
  // The generated type describes the default `responseType`, a Blob.
  const bytes = new Uint8Array(response.data as unknown as ArrayBuffer);
  return `data:image/jpeg;base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))}`;
}

/** The photo at `path` as a data URI, for HTML: a WebView cannot send the token with an image request. */
export function usePhotoDataUri(path: string | null): UseQueryResult<string> {
  const imageId = path?.split('/').pop();
  return useQuery({
    queryKey: ['photoDataUri', imageId],
    queryFn: imageId ? () => fetchDataUri(imageId) : skipToken,
    enabled: useIsSignedIn(),
    // An image id never refers to other content.
    staleTime: Infinity,
  });
}
