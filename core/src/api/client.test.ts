import { AxiosError, type AxiosResponse } from 'axios';
import { beforeEach, expect, test, vi } from 'vitest';

import { axiosInstance, configureApi } from './client';
import { getAccount } from './generated';

let token: string | null;
const onUnauthorized = vi.fn();

function refuseRequests(beforeResponse = () => {}) {
  axiosInstance.defaults.adapter = async (config) => {
    beforeResponse();
    throw new AxiosError('Unauthorized', undefined, config, undefined, { status: 401 } as AxiosResponse);
  };
}

beforeEach(() => {
  token = 'first-token';
  onUnauthorized.mockClear();
  configureApi({ baseUrl: 'https://api.jobfinch.test', getToken: () => token, onUnauthorized });
});

test('a request times out after 15 seconds', async () => {
  refuseRequests();

  await expect(getAccount()).rejects.toMatchObject({ config: { timeout: 15_000 } });
});

test('a 401 for the current token is reported', async () => {
  refuseRequests();

  await getAccount({ throwOnError: false });

  expect(onUnauthorized).toHaveBeenCalledOnce();
});

test('a late 401 for a replaced token is ignored', async () => {
  refuseRequests(() => {
    token = 'second-token';
  });

  await getAccount({ throwOnError: false });

  expect(onUnauthorized).not.toHaveBeenCalled();
});
