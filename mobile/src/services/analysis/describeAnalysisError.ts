import { ANALYSIS_TIMEOUT_MS } from '@thrum/core/api';
import { AxiosError, isAxiosError } from 'axios';
import { getErrorStatus } from '../http/httpClient';
import { AudioUnavailableError } from '../sync/errors';

const OFFLINE_MESSAGE = 'You’re offline. Reconnect, then retry.';
const UNREACHABLE_MESSAGE = 'Couldn’t reach the server. Check your connection, then retry.';

function describeStatus(status: number): string {
  if (status === 401) return 'You were signed out before the analysis finished.';
  if (status === 429 || status === 503) return 'The server is busy. Wait a moment, then retry.';
  if (status >= 500) return 'The server had a problem. Please retry.';
  return 'The server refused this recording. Retry, or record the site again.';
}

/** Returns Analysis.errorMessage, which users see, for a failed request. */
export function describeAnalysisError(error: unknown, isConnected: boolean): string {
  const connectionMessage = isConnected ? UNREACHABLE_MESSAGE : OFFLINE_MESSAGE;
  if (error instanceof AudioUnavailableError) return error.userMessage;
  if (!isAxiosError(error)) return 'Something went wrong. Please retry.';
  if (error.code === AxiosError.ETIMEDOUT) {
    const timeoutSec = Math.round((error.config?.timeout ?? ANALYSIS_TIMEOUT_MS) / 1000);
    return `The server didn’t answer within ${timeoutSec} seconds.`;
  }
  const status = getErrorStatus(error);
  return status === null ? connectionMessage : describeStatus(status);
}
