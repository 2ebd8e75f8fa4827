import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { useServices } from '../services';
import { useSessionStore } from '../stores/session';

/** Turns an API image path, such as a CV's `photoUrl`, into an expo-image source with the session's token. */
export function useImageSource(path: string | null | undefined): ImageSource | null {
  const { apiUrl } = useServices();
  const token = useSessionStore((state) => state.token);
  return useMemo(
    () => (path && token ? { uri: apiUrl + path, headers: { Authorization: `Bearer ${token}` } } : null),
    [apiUrl, path, token],
  );
}
