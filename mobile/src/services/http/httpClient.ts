import axios, { type AxiosInstance } from 'axios';
import { errorResponseSchema, type ErrorResponse } from '@thrum/core/api';
import { isAxiosError } from 'axios';

const REQUEST_TIMEOUT_MS = 20_000;

/** Each session has its own client, so a request can never carry another account's token. */
export function createHttpClient(apiUrl: string, token: string | null): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    headers: token === null ? {} : { Authorization: `Bearer ${token}` },
  });
}

/** Returns the HTTP status of a failed request, or null when no response arrived. */
export function getErrorStatus(error: unknown): number | null {
  return (isAxiosError(error) && error.response?.status) || null;
}

export function getErrorResponse(error: unknown): ErrorResponse | null {
  if (!isAxiosError(error)) return null;
  return errorResponseSchema.safeParse(error.response?.data).data ?? null;
}

/** Returns true for a network failure, a timeout, a 429 or a 5xx: a later retry can succeed. */
export function isTransientError(error: unknown): boolean {
  if (!isAxiosError(error)) return false;
  const status = getErrorStatus(error);
  return status === null || status === 429 || status >= 500;
}
