import { Agent } from 'node:http';

import { type AxiosError, type AxiosInstance, create } from 'axios';

import { getLoopbackUrl, type StackConfig } from '../stack/config';

const REQUEST_TIMEOUT_MS = 60_000;
const MAX_PAGE_SIZE = 100;

/** Returns a client for a loopback server. Its errors name the request and quote the response body. */
export function createHttpClient(baseURL: string, headers: Record<string, string> = {}): AxiosInstance {
  // Without keep-alive, no request races with the server closing an idle connection.
  const httpAgent = new Agent({ keepAlive: false });
  const client = create({ baseURL, headers, httpAgent, proxy: false, timeout: REQUEST_TIMEOUT_MS });
  client.interceptors.response.use(undefined, (error: AxiosError) => {
    const { config, response } = error;
    const outcome = response
      ? `returned ${response.status}: ${JSON.stringify(response.data)}`
      : `failed: ${error.code}`;
    error.message = `${config?.method?.toUpperCase()} ${client.getUri(config)} ${outcome}`;
    throw error;
  });
  return client;
}

export function createApiClient(config: StackConfig, headers: Record<string, string> = {}): AxiosInstance {
  return createHttpClient(getLoopbackUrl(config.ports.api), headers);
}

/** Follows `nextPage` to the end of a list. */
export async function fetchAllItems<Item>(api: AxiosInstance, url: string, params: object = {}): Promise<Item[]> {
  const items: Item[] = [];
  let page: string | null = null;
  do {
    const { data }: { data: { items: Item[]; nextPage: string | null } } = await api.get(url, {
      params: { ...params, page, pageSize: MAX_PAGE_SIZE },
    });
    items.push(...data.items);
    page = data.nextPage;
  } while (page);
  return items;
}
