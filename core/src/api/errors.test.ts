import { AxiosError, type AxiosResponse } from 'axios';
import { expect, test } from 'vitest';

import { getErrorCode, getErrorMessage, getFieldErrors, isTransientError } from './errors';

function createResponseError(status: number, data: unknown, headers = {}) {
  return new AxiosError('Request failed', undefined, undefined, undefined, { status, data, headers } as AxiosResponse);
}

test.each([
  ['a timeout', new AxiosError('timeout', AxiosError.ETIMEDOUT), true],
  ['a network error', new AxiosError('Network Error', AxiosError.ERR_NETWORK), true],
  ['a proxy’s error page', createResponseError(502, '<html>Bad Gateway</html>'), true],
  ['a refusal', createResponseError(422, { code: 'invalid_input' }), false],
  ['a programming error', new TypeError('undefined is not a function'), false],
])('isTransientError classifies %s', (_name, error, expected) => {
  expect(isTransientError(error)).toBe(expected);
});

test('an unknown code never shows the technical message', () => {
  const error = createResponseError(409, { code: 'new_code', message: 'version 3 is stale' });

  expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
});

test('a feature’s message replaces the common one', () => {
  const error = createResponseError(404, { code: 'not_found' });

  expect(getErrorMessage(error, { not_found: 'This job is gone.' })).toBe('This job is gone.');
});

test.each([
  ['20', 'a minute'],
  ['601', '11 minutes'],
  ['7200', '2 hours'],
])('Retry-After %s reads as %s', (seconds, expected) => {
  const error = createResponseError(429, { code: 'rate_limited' }, { 'retry-after': seconds });

  expect(getErrorMessage(error)).toBe(`Too many attempts. Try again in ${expected}.`);
});

test('an error without a response has no field errors', () => {
  expect(getFieldErrors(new AxiosError('Network Error'))).toEqual({});
});

test('getErrorCode recognizes a timeout that Android reports as a network error', () => {
  const request = { responseType: '', responseText: 'timeout' };

  expect(getErrorCode(new AxiosError('Network Error', AxiosError.ERR_NETWORK, undefined, request))).toBe('timeout');
});
