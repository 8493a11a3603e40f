import { useState } from 'react';
import { getErrorStatus, isTransientError } from '@/services/http/httpErrors';
import { UnsentChangesError } from '@/services/sync/errors';

/** Returns the text for users after an account or clinic request failed. */
function describeRequestError(error: unknown): string {
  if (error instanceof UnsentChangesError) {
    return 'Some changes have not reached the clinic yet. Send or discard them from Patients first.';
  }
  const status = getErrorStatus(error);
  if (status === 429) return 'Too many attempts. Wait a few minutes, then try again.';
  if (status === 403) return 'Your role in this clinic doesn’t allow that.';
  if (isTransientError(error))
    return 'Couldn’t reach the server. Check your connection, then try again.';
  return 'Something went wrong. Please try again.';
}

interface RequestState {
  isRunning: boolean;
  /** Text for users about the last failure. */
  errorMessage: string | null;
  runRequest(request: () => Promise<unknown>): Promise<void>;
}

/** Tracks an operation that needs the server. It works before an account and its store exist. */
export function useRequest(): RequestState {
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runRequest(request: () => Promise<unknown>): Promise<void> {
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await request();
    } catch (error) {
      setErrorMessage(describeRequestError(error));
    }
    setIsRunning(false);
  }

  return { isRunning, errorMessage, runRequest };
}
