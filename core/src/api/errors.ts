import { AxiosError, isAxiosError } from 'axios';

import type { ErrorResponse } from './generated';

/** The user's words for error codes. */
export type ErrorMessages = Partial<Record<string, string>>;

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';

const COMMON_MESSAGES: ErrorMessages = {
  timeout: 'This is taking too long. Check your connection and try again.',
  unreachable: 'We can’t reach Jobfinch. Check your connection and try again.',
  service_unavailable: 'Jobfinch is having trouble right now. Try again in a moment.',
  unauthorized: 'Sign in to continue.',
  not_found: 'It’s no longer available.',
  too_large: 'That’s too large to send.',
  invalid_input: 'Some details aren’t right. Check them and try again.',
};

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

function isTimeout({ code, request }: AxiosError): boolean {
  // React Native on Android reports OkHttp's call timeout as a network error, with its message as the response text.
  return code === AxiosError.ETIMEDOUT || (request?.responseType === '' && request.responseText === 'timeout');
}

/** Returns the server's error `code`, or `timeout`, `unreachable` or `unknown` if it sent none. */
export function getErrorCode(error: unknown): string {
  if (!isAxiosError<ErrorResponse | undefined>(error)) return 'unknown';
  if (!error.response) return isTimeout(error) ? 'timeout' : 'unreachable';
  // A proxy answers 5xx with its own page, which has no code.
  if (error.response.status >= 500) return 'service_unavailable';
  return error.response.data?.code ?? 'unknown';
}

/** Returns the response body of `error` if its code is `code`, such as a 409 that carries the current record. */
export function getErrorBody<Body extends ErrorResponse>(error: unknown, code: string): Body | undefined {
  return isAxiosError<Body>(error) && getErrorCode(error) === code ? error.response?.data : undefined;
}

/** Returns the text for each refused field path of a 422 response. */
export function getFieldErrors(error: unknown): Record<string, string> {
  return (isAxiosError<ErrorResponse | undefined>(error) && error.response?.data?.fieldErrors) || {};
}

export function hasFieldErrors(error: unknown): boolean {
  return Object.keys(getFieldErrors(error)).length > 0;
}

/** Returns whether the same request can succeed later without a change. */
export function isTransientError(error: unknown): boolean {
  return ['timeout', 'unreachable', 'service_unavailable'].includes(getErrorCode(error));
}

function formatRetryDelay(retryAfterSeconds: number): string {
  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  if (minuteCount > 60) return `${Math.ceil(minuteCount / 60)} hours`;
  return minuteCount > 1 ? `${minuteCount} minutes` : 'a minute';
}

/** Returns the user's words for `error`. `messages` adds the codes of one feature. */
export function getErrorMessage(error: unknown, messages: ErrorMessages = {}): string {
  if (isAxiosError(error) && error.response?.status === 429) {
    return `Too many attempts. Try again in ${formatRetryDelay(Number(error.response.headers['retry-after']))}.`;
  }
  const code = getErrorCode(error);
  return messages[code] ?? COMMON_MESSAGES[code] ?? DEFAULT_MESSAGE;
}
