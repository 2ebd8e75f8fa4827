import { create as createAxios, isAxiosError } from 'axios';

import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

export const axiosInstance = createAxios({ timeout: REQUEST_TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });

/** Points the generated client at `baseUrl`. `onUnauthorized` runs when the server refuses the current token. */
export function configureApi({
  baseUrl,
  getToken,
  onUnauthorized,
}: {
  baseUrl: string;
  getToken: () => string | null;
  onUnauthorized: () => void;
}): void {
  client.setConfig({
    axios: axiosInstance,
    baseURL: baseUrl,
    auth: ({ scheme }) => (scheme === 'bearer' ? (getToken() ?? undefined) : undefined),
  });
  axiosInstance.interceptors.response.clear();
  axiosInstance.interceptors.response.use(undefined, (error: unknown) => {
    // A late 401 for an earlier token must not end the session that replaced it.
    if (isAxiosError(error) && error.response?.status === 401) {
      if (error.config?.headers.Authorization === `Bearer ${getToken()}`) onUnauthorized();
    }
    throw error;
  });
}
