import { isAxiosError, type AxiosError } from 'axios';

import { i18n } from '@/locales';

export interface ApiError {
  /** The HTTP status, or null when the API did not respond. */
  status: number | null;
  /** The server's error code, `timeout`, `unreachable` or `unexpected`. */
  code: string;
  /** Fit to show to the user. */
  message: string;
  /** Messages by request field name. */
  fields: Record<string, string>;
}

export const SERVER_TIME_HEADER = 'x-server-time';

export function isTimeout(error: AxiosError): boolean {
  return error.code === 'ETIMEDOUT';
}

/** A 5xx response without the API's time header comes from a proxy that cannot reach the API. */
export function isUnreachable({ code, response }: AxiosError): boolean {
  return response ? response.status >= 500 && !response.headers[SERVER_TIME_HEADER] : code === 'ERR_NETWORK';
}

function createClientError(code: 'timeout' | 'unreachable' | 'unexpected', status: number | null = null): ApiError {
  return { status, code, message: i18n.t(`errors.${code}`), fields: {} };
}

export function createApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ApiError> | undefined>(error)) {
    return createClientError('unexpected');
  }
  if (isTimeout(error)) {
    return createClientError('timeout');
  }
  if (isUnreachable(error)) {
    return createClientError('unreachable');
  }
  const status = error.response?.status ?? null;
  const { code, message, fields } = error.response?.data ?? {};
  return code && message ? { status, code, message, fields: fields ?? {} } : createClientError('unexpected', status);
}

/** Narrows a hook's `error` or an `unwrap()` rejection, which may also be a serialized exception. */
export function getApiError(error: unknown): ApiError {
  const isApiError = typeof error === 'object' && error !== null && 'fields' in error;
  return isApiError ? (error as ApiError) : createClientError('unexpected');
}

export function getErrorMessage(error: unknown): string {
  return getApiError(error).message;
}
