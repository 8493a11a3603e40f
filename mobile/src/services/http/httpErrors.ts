import { errorResponseSchema, type ErrorResponse } from '@thrum/core/api';
import { isAxiosError } from 'axios';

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
